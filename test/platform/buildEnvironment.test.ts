import { parseBuildEnvironment } from '@/platform/buildEnvironment';

const RELEASE = {
  NODE_ENV: 'production',
  API_URL: 'https://api.example.com',
  CONTACT_EMAIL: 'support@example.com',
};

test.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
  'refuses a release build whose API_URL is %p',
  (apiUrl) => {
    expect(() => parseBuildEnvironment({ ...RELEASE, API_URL: apiUrl })).toThrow(/https.*API_URL/s);
  },
);

test('refuses a release build without a contact address', () => {
  expect(() => parseBuildEnvironment({ ...RELEASE, CONTACT_EMAIL: '' })).toThrow('CONTACT_EMAIL');
});

test('accepts an HTTP API_URL in a development build', () => {
  const { settings } = parseBuildEnvironment({ API_URL: 'http://localhost:4000' });

  expect(settings.apiUrl).toBe('http://localhost:4000');
});

test('removes whitespace and a trailing slash from API_URL', () => {
  const { settings } = parseBuildEnvironment({ ...RELEASE, API_URL: ' https://example.com/api/ ' });

  expect(settings.apiUrl).toBe('https://example.com/api');
});

test('treats a blank optional variable as unset', () => {
  const { settings } = parseBuildEnvironment({ ...RELEASE, SENTRY_DSN: ' ' });

  expect(settings.sentryDsn).toBeUndefined();
});
