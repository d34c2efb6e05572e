import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from '@/platform/crashReporting';

const DSN = 'http://public@localhost/1';

const fetchMock = jest.fn();
global.fetch = fetchMock;
// Sentry calls the previous handler, and React Native's rethrows.
ErrorUtils.setGlobalHandler(() => {});

beforeEach(() => fetchMock.mockResolvedValue({ status: 200, headers: new Map() }));
afterEach(() => Sentry.close());

async function getSentEnvelopes() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, { body }]) => String(body));
}

test('sends nothing without a DSN', async () => {
  startCrashReporting(undefined)(new Error('failed'));

  expect(await getSentEnvelopes()).toEqual([]);
});

test("sends the error's type and stack", async () => {
  function publishDraft() {
    return new RangeError('failed');
  }

  startCrashReporting(DSN)(publishDraft());

  const [envelope] = await getSentEnvelopes();
  expect(envelope).toContain('"type":"RangeError"');
  expect(envelope).toContain('"function":"publishDraft"');
});

test('sends an uncaught error by itself', async () => {
  startCrashReporting(DSN);

  await ErrorUtils.getGlobalHandler()(new SyntaxError('failed'), false);

  expect((await getSentEnvelopes())[0]).toContain('"type":"SyntaxError"');
});

test.each([
  ['message', (secret) => new Error(`No item for ${secret}`)],
  ['multi-line message', (secret) => new Error(`Invalid text\n${secret}@https://example.com/a`)],
  ['cause', (secret) => new Error('failed', { cause: new Error(secret) })],
  ['properties', (secret) => Object.assign(new Error('failed'), { request: { data: secret } })],
  ['thrown string', (secret) => secret],
  ['thrown object', (secret) => ({ [secret]: secret })],
])("leaves out user data in an error's %s", async (_location, createError) => {
  startCrashReporting(DSN)(createError('blue river seven'));

  const envelopes = await getSentEnvelopes();

  expect(envelopes).toEqual([expect.not.stringContaining('blue river seven')]);
});

test('leaves out breadcrumbs and the user', async () => {
  const reportError = startCrashReporting(DSN);
  Sentry.addBreadcrumb({ message: 'ann@example.com' });
  Sentry.setUser({ email: 'ann@example.com' });

  reportError(new Error('failed'));

  expect(await getSentEnvelopes()).toEqual([expect.not.stringContaining('ann@example.com')]);
});

test('drops a report that was made offline', async () => {
  const reportError = startCrashReporting(DSN);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  reportError(new RangeError('while offline'));
  await Sentry.flush();
  fetchMock.mockClear();

  reportError(new SyntaxError('while online'));

  expect(await getSentEnvelopes()).toEqual([expect.stringContaining('"type":"SyntaxError"')]);
});
