import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

export function createFakeClock(start: string) {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    setTime(timestamp: string) {
      time = Date.parse(timestamp);
    },
    advanceTime(duration: Duration) {
      time += milliseconds(duration);
    },
  };
}
