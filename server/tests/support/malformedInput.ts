import fc from 'fast-check';

const EXTREME_STRINGS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u200b', '.', '\r\nX-Injected: 1', '%', '%00', '😀'],
  ...["'; drop table items; --", '<script>', '__proto__', '../../storage-id', '\\u0000'],
  ...['a'.repeat(300), '汉'.repeat(1000), 'ﷺ'.repeat(500), '-1', '1e999', '9'.repeat(30)],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2030-02-30T00:00:00Z'],
  '00000000-0000-0000-0000-000000000000',
  '9999999999999_00000000-0000-4000-8000-000000000000',
];
const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];
const EXTREME_STRUCTURES = [undefined, null, true, [], {}, [[]], [null], Array(1000).fill({})];
const MALFORMED_BODIES = [
  ...['', '{', 'null', '[]', '"text"', '{"a":1e999}', '{"__proto__":{"role":"admin"}}'],
  '['.repeat(100_000),
  `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`,
  JSON.stringify({ text: 'a'.repeat(20_000) }),
];

const HEADER_VALUES = {
  'Content-Type': ['text/plain', 'application/json; charset=utf-7', 'multipart/form-data', ';'],
  'Content-Encoding': ['gzip', 'br', 'unknown'],
  Authorization: ['Bearer', 'Bearer a.b.c', 'Basic YTpi'],
  'X-Device-Id': ['', 'device', 'FFFFFFFF-FFFF-4FFF-8FFF-FFFFFFFFFFFF'],
  'Idempotency-Key': ['', 'key', 'FFFFFFFF-FFFF-4FFF-8FFF-FFFFFFFFFFFF'],
  'X-Item-Token': ['', 'é'.repeat(32)],
  'X-Forwarded-For': ['', ',', '::', 'fe80::1%eth0', '999.1.1.1', 'a'.repeat(4000)],
  Range: ['bytes=0-0', 'bytes=-', 'bytes=9999999-', 'bytes=0-1,3-4', 'lines=1'],
  'If-Match': ['"other"'],
};

const stringArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EXTREME_STRINGS), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const valueArbitrary = fc.oneof(
  { arbitrary: stringArbitrary, weight: 4 },
  { arbitrary: fc.constantFrom(...EXTREME_NUMBERS), weight: 2 },
  { arbitrary: fc.constantFrom(...EXTREME_STRUCTURES), weight: 2 },
  { arbitrary: fc.jsonValue(), weight: 1 },
);
const urlTextArbitrary = stringArbitrary.map((text) => text.toWellFormed());

/** Lists the path of `value` and of everything nested in it. */
function listPaths(value, path = []) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value?.[key], remainingPath, replacement);
  return copy;
}

/** Generates one change to a request of `operation`: the path of a value, and its replacement. */
export function createMutationArbitrary(operation, sampleParts) {
  const getParameterPaths = (location, part) =>
    (operation.parameters ?? [])
      .filter((parameter) => parameter.in === location)
      .map(({ name }) => [part, name]);
  const bodyPaths = sampleParts.body ? listPaths(sampleParts.body, ['body']) : [];

  const targets = [
    [bodyPaths, valueArbitrary, 12],
    [getParameterPaths('query', 'query'), urlTextArbitrary, 6],
    // An empty segment or a dot would address another route.
    [getParameterPaths('path', 'params'), urlTextArbitrary.map((text) => `${text}-`), 2],
    [[['rawBody']], fc.constantFrom(...MALFORMED_BODIES), 2],
  ];
  const headerArbitrary = fc.constantFrom(
    ...Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
      values.map((value) => ({ path: ['headers', name], value })),
    ),
  );
  return fc.oneof(
    { arbitrary: headerArbitrary, weight: 4 },
    ...targets
      .filter(([paths]) => paths.length > 0)
      .map(([paths, value, weight]) => ({
        arbitrary: fc.record({ path: fc.constantFrom(...paths), value }),
        weight,
      })),
  );
}

export function applyMutation(parts, { path, value }) {
  return replaceAtPath(parts, path, value);
}
