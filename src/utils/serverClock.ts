// The Date header is truncated to seconds and arrives late, so a smaller offset is noise.
const MIN_OFFSET_MS = 3000;

let offsetMs = 0;

/** Records how far the phone's clock is from the `Date` header of a server response. */
export function synchronizeServerClock(dateHeader: string): void {
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  offsetMs = Math.abs(measuredOffsetMs) >= MIN_OFFSET_MS ? measuredOffsetMs : 0;
}

/** Returns the server's current time in milliseconds since the epoch. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

export function getRemainingMs(expiresAt: string): number {
  return Math.max(0, Date.parse(expiresAt) - getServerTime());
}
