import fc from 'fast-check';

import { mergeSegments } from '@/features/board-editor/mergeSegments';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };

/** Parses "a b:new" into the text segments a (text "a") and b (text "new"). */
function parseSegments(notation) {
  return notation.split(' ').map((token) => {
    const [id, text = id] = token.split(':');
    return { id, type: 'text', text };
  });
}

function buildTable(...values) {
  return [{ id: 'a', type: 'table', rows: values.map((value) => ['', value]) }];
}

function mergeVersions(versions) {
  let copyCount = 0;
  return mergeSegments(versions, () => `copy${++copyCount}`).segments;
}

function listTexts(segments) {
  return segments.map(({ text }) => text);
}

test.each([
  ['keeps edits to different segments', 'a b', 'a:L b', 'a b:R', 'L R'],
  ['keeps the additions of both phones at their positions', 'a b', 'a x b', 'a b y', 'a x b y'],
  ['applies the deletions of both phones', 'a b c', 'b c', 'a b', 'b'],
  ['keeps a local edit of a segment deleted remotely', 'a b', 'a b:L', 'a', 'a L'],
  ['keeps a remote edit of a segment deleted locally', 'a b', 'a', 'a b:R', 'a R'],
  ['keeps both versions of a segment that both edited', 'a b', 'a:L b', 'a:R b', 'R L b'],
  ['keeps one copy of an identical edit', 'a', 'a:same', 'a:same', 'same'],
  ['applies a local reordering to a remote edit', 'a b c', 'c a b', 'a:R b c', 'c R b'],
  ['applies a local edit to a remote reordering', 'a b c', 'a:L b c', 'c b a', 'c b L'],
  ['keeps the remote version when the deletions would empty the Board', 'a b', 'a', 'b', 'b'],
])('%s', (_title, base, local, remote, expectedTexts) => {
  const [baseSegments, localSegments, remoteSegments] = [base, local, remote].map(parseSegments);

  const segments = mergeVersions({
    base: baseSegments,
    local: localSegments,
    remote: remoteSegments,
  });

  expect(listTexts(segments).join(' ')).toBe(expectedTexts);
});

test('does not take its own unconfirmed save for the edit of another phone', () => {
  const [base, sent, local, remote] = ['a b', 'a:first b x', 'a:second b', 'a:first b:R x'].map(
    parseSegments,
  );

  const segments = mergeVersions({ base, sent, local, remote });

  expect(listTexts(segments)).toEqual(['second', 'R']);
});

test('keeps one table when the phones edited different rows of it', () => {
  const segments = mergeVersions({
    base: buildTable('1', '2'),
    local: buildTable('L', '2'),
    remote: buildTable('1', 'R'),
  });

  expect(segments).toEqual(buildTable('L', 'R'));
});

test('keeps the reversal of a row whose unconfirmed save reached the server', () => {
  const segments = mergeVersions({
    base: buildTable('1', '2'),
    sent: buildTable('L', '2'),
    local: buildTable('1', '2'),
    remote: buildTable('L', 'R'),
  });

  expect(segments).toEqual(buildTable('1', 'R'));
});

describe('for any two edits of one Board', () => {
  const base = parseSegments('a b c d e');

  function createEditArbitrary(phone) {
    const candidates = [...base, ...parseSegments(`${phone}1 ${phone}2`)];
    return fc
      .tuple(fc.shuffledSubarray(candidates, { minLength: 1 }), fc.subarray(candidates))
      .map(([kept, edited]) =>
        kept.map((segment) =>
          edited.includes(segment) ? { ...segment, text: `${segment.id} by ${phone}` } : segment,
        ),
      );
  }

  function checkProperty(predicate) {
    const property = fc.property(
      createEditArbitrary('local'),
      createEditArbitrary('remote'),
      predicate,
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('everything that either phone wrote is kept', () => {
    checkProperty((local, remote) => {
      const writtenTexts = listTexts(
        [...local, ...remote].filter((segment) => !base.includes(segment)),
      );

      const segments = mergeVersions({ base, local, remote });

      expect(listTexts(segments)).toEqual(expect.arrayContaining(writtenTexts));
    });
  });

  test('an original segment stays exactly when neither phone touched it', () => {
    checkProperty((local, remote) => {
      const untouched = base.filter(
        (segment) => local.includes(segment) && remote.includes(segment),
      );
      fc.pre(untouched.length > 0);

      const segments = mergeVersions({ base, local, remote });

      expect(base.filter((segment) => segments.includes(segment))).toEqual(untouched);
    });
  });

  test('segment ids stay unique', () => {
    checkProperty((local, remote) => {
      const segments = mergeVersions({ base, local, remote });

      expect(new Set(segments.map(({ id }) => id)).size).toBe(segments.length);
    });
  });

  test('an unchanged remote version yields the local one', () => {
    checkProperty((local) => {
      expect(mergeVersions({ base, local, remote: base })).toEqual(local);
    });
  });

  test('an unchanged local version yields the remote one', () => {
    checkProperty((_local, remote) => {
      expect(mergeVersions({ base, local: base, remote })).toEqual(remote);
    });
  });
});
