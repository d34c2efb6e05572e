import type { Media, Segment, SegmentInput } from '@/services/generated/schema';

export type SegmentType = Segment['type'];
export type MediaType = 'photo' | 'video' | 'pdf';
export type TableRow = [string, string];

/** A picked file in the app's document directory. `path` also identifies its upload. */
export interface DraftFile {
  path: string;
  name: string;
  bytes: number;
  mime?: string;
  width?: number;
  height?: number;
  durationSec?: number;
}

export type FileSegment = { id: string; type: MediaType; file: DraftFile };

/** A complete segment of a draft or a Board edit. Stored on the phone: see `createStore`. */
export type EditableSegment =
  | { id: string; type: 'text'; text: string }
  | { id: string; type: 'table'; rows: TableRow[] }
  | {
      id: string;
      type: 'youtube';
      youtubeId: string;
      startSec: number | null;
      title: string | null;
    }
  | { id: string; type: MediaType; media: Media }
  | FileSegment;

/** The media id of each finished upload, by the path of its file. */
export type MediaIdsByPath = Record<string, string>;

export function toEditableSegment(segment: Segment): EditableSegment {
  const { id } = segment;
  switch (segment.type) {
    case 'text':
      return { id, type: 'text', text: segment.text };
    case 'table':
      return { id, type: 'table', rows: segment.rows };
    case 'youtube': {
      const { youtubeId, startSec, youtubeTitle } = segment;
      return { id, type: 'youtube', youtubeId, startSec, title: youtubeTitle };
    }
    default:
      return { id, type: segment.type, media: segment.media };
  }
}

function toSegmentInput(segment: EditableSegment, mediaIds: MediaIdsByPath): SegmentInput | null {
  const { id } = segment;
  switch (segment.type) {
    case 'text':
    case 'table':
      return segment;
    case 'youtube':
      return { id, type: 'youtube', youtubeId: segment.youtubeId, startSec: segment.startSec };
    default: {
      const mediaId = 'media' in segment ? segment.media.id : mediaIds[segment.file.path];
      return mediaId ? { id, type: segment.type, mediaId } : null;
    }
  }
}

/** Returns null while a file of `segments` has not been uploaded. */
export function toSegmentInputs(
  segments: EditableSegment[],
  mediaIds: MediaIdsByPath,
): SegmentInput[] | null {
  const inputs = segments.map((segment) => toSegmentInput(segment, mediaIds));
  return inputs.every((input) => input !== null) ? inputs : null;
}

export function listFiles(segments: EditableSegment[]): DraftFile[] {
  return segments.flatMap((segment) => ('file' in segment ? segment.file : []));
}
