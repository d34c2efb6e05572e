/** Formats a position in a video as "0:42" or "1:02:03". */
export function formatPlaybackTime(totalSec: number): string {
  const roundedSec = Math.round(totalSec);
  const hours = Math.floor(roundedSec / 3600);
  const minutes = String(Math.floor(roundedSec / 60) % 60);
  const seconds = String(roundedSec % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
