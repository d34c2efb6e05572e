import { getYoutubeThumbnailUrl } from '@/features/segments/editor/youtubeLink';
import type { DraftFiles } from '@/platform/dependencies';
import type { Media, Segment } from '@/services/generated/schema';
import type { EditableSegment, FileSegment } from '@/store/editableSegment';

function createLocalMedia({ id, file }: FileSegment, draftFiles: DraftFiles): Media {
  return {
    id,
    url: draftFiles.getUri(file.path),
    mime: file.mime ?? 'application/octet-stream',
    bytes: file.bytes,
    width: file.width ?? null,
    height: file.height ?? null,
    durationSec: file.durationSec ?? null,
    pageName: file.name,
    previewUrl: null,
    thumbhash: null,
  };
}

/** Shapes a draft's segments as the server would return them, with media read from the phone. */
export function createPreviewSegments(
  segments: EditableSegment[],
  draftFiles: DraftFiles,
): Segment[] {
  return segments.map((segment, position): Segment => {
    switch (segment.type) {
      case 'text':
      case 'table':
        return { ...segment, position };
      case 'youtube': {
        const { title, ...video } = segment;
        const thumbUrl = getYoutubeThumbnailUrl(video.youtubeId);
        return { ...video, position, youtubeTitle: title, thumbUrl };
      }
      default: {
        const media = 'file' in segment ? createLocalMedia(segment, draftFiles) : segment.media;
        return { id: segment.id, position, type: segment.type, mediaId: media.id, media };
      }
    }
  });
}
