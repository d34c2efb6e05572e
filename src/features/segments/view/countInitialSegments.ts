import type { Segment } from '@/services/generated/schema';

const CHARACTERS_PER_LINE = 40;
// More than a tall phone shows.
const SCREEN_LINE_COUNT = 50;

function estimateLineCount(segment: Segment): number {
  if (segment.type === 'text') return Math.ceil(segment.text.length / CHARACTERS_PER_LINE);
  return segment.type === 'table' ? 2 * segment.rows.length : 3;
}

/** Returns how many segments fill the first screen, so that it does not wait for long tables. */
export function countInitialSegments(segments: Segment[]): number {
  let lineCount = 0;

  for (const [index, segment] of segments.entries()) {
    lineCount += estimateLineCount(segment);
    if (lineCount >= SCREEN_LINE_COUNT) return index + 1;
  }
  return segments.length;
}
