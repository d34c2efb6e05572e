import type { EditableSegment } from './editableSegment';

function getContent(segment: EditableSegment): unknown {
  switch (segment.type) {
    case 'text':
      return segment.text;
    case 'table':
      return segment.rows;
    case 'youtube':
      return [segment.youtubeId, segment.startSec];
    default:
      // A segment never changes its file, so the id equates a local file with its published media.
      return null;
  }
}

/** Compares what the user entered, and ignores what the server adds, such as a video's title. */
export function isSameSegment(first?: EditableSegment, second?: EditableSegment): boolean {
  if (!first || !second) return false;
  return (
    first.id === second.id &&
    JSON.stringify(getContent(first)) === JSON.stringify(getContent(second))
  );
}

export function areSameSegments(first: EditableSegment[], second: EditableSegment[]): boolean {
  return (
    first.length === second.length &&
    first.every((segment, index) => isSameSegment(segment, second[index]))
  );
}
