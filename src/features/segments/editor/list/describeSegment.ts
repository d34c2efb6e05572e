import type { TFunction } from 'i18next';

import type { EditableSegment } from '@/store/editableSegment';
import { formatBytes } from '@/utils/formatBytes';
import { formatPlaybackTime } from '@/utils/formatPlaybackTime';

import { createYoutubeLink } from '../youtubeLink';

// Longer than one line on any phone, and short enough for a screen reader label.
const EXCERPT_LENGTH = 80;

export interface SegmentDescription {
  title: string;
  summary: string;
}

function createExcerpt(text: string): string {
  return Array.from(text.replace(/\s+/g, ' ').trim()).slice(0, EXCERPT_LENGTH).join('');
}

export function describeSegment(t: TFunction, segment: EditableSegment): SegmentDescription {
  const title = t(`segmentEditor.type.${segment.type}`);

  switch (segment.type) {
    case 'text':
      return { title, summary: createExcerpt(segment.text) };
    case 'table': {
      const labels = createExcerpt(
        segment.rows
          .map(([label, value]) => label || value)
          .join(t('segmentEditor.table.labelSeparator')),
      );
      return {
        title,
        summary: t('segmentEditor.table.summary', { count: segment.rows.length, labels }),
      };
    }
    case 'youtube':
      return {
        title,
        summary: segment.title ?? createYoutubeLink(segment).replace('https://', ''),
      };
    default: {
      const { bytes, durationSec } = 'file' in segment ? segment.file : segment.media;
      const name = 'file' in segment ? segment.file.name : segment.media.pageName;
      const size = formatBytes(bytes);
      if (segment.type === 'pdf') return { title: name ?? title, summary: `${title} · ${size}` };
      return {
        title,
        summary: durationSec ? `${formatPlaybackTime(Math.max(1, durationSec))} · ${size}` : size,
      };
    }
  }
}
