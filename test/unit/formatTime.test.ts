import { createI18n } from '@/i18n/createI18n';
import { formatDateTime, formatDuration, formatTimeAgo, formatTimeLeft } from '@/i18n/formatTime';
import { synchronizeServerClock } from '@/utils/serverClock';

const english = createI18n('en');
const chinese = createI18n('zh');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2030-03-01T12:00:00Z') });
  synchronizeServerClock('Fri, 01 Mar 2030 12:00:00 GMT');
});
afterEach(() => jest.useRealTimers());

test.each([
  [45, '45 s'],
  [42 * 60, '42 min'],
  [59 * 60 + 45, '1h'],
  [3 * 3600 + 5 * 60, '3h 5m'],
  [72 * 3600 - 2, '3d'],
  [52 * 3600, '2d 4h'],
])('formats %i seconds as %s', (durationSec, expected) => {
  expect(formatDuration(english.t, durationSec * 1000)).toBe(expected);
});

test('counts down in Chinese', () => {
  expect(formatTimeLeft(chinese.t, '2030-03-03T16:00:00Z')).toBe('剩 2 天 4 小时');
});

test('counts down by the server’s clock when the phone’s is wrong', () => {
  synchronizeServerClock('Fri, 01 Mar 2030 15:00:00 GMT');

  expect(formatTimeLeft(english.t, '2030-03-01T16:00:00Z')).toBe('1h left');
});

test('shows an item as expired at its expiry', () => {
  expect(formatTimeLeft(english.t, '2030-03-01T12:00:00Z')).toBe('Expired');
});

test.each([
  ['2030-03-01T11:59:30Z', 'just now'],
  ['2030-03-01T09:10:00Z', '2h ago'],
  ['2030-02-27T01:00:00Z', '2d ago'],
])('formats the age of %s as %s', (timestamp, expected) => {
  expect(formatTimeAgo(english.t, timestamp)).toBe(expected);
});

test.each([
  [english, 'Monday 4 Mar at 09:41'],
  [chinese, '3月4日 星期一 09:41'],
])('formats a local date in language %#', (i18n, expected) => {
  expect(formatDateTime(i18n, new Date(2030, 2, 4, 9, 41), 'long')).toBe(expected);
});
