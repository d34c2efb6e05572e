import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/tokens';
import type { SegmentType } from '@/store/editableSegment';

export const SEGMENT_APPEARANCE: Record<SegmentType, { icon: IconName; color: ColorName }> = {
  text: { icon: 'notes', color: 'accent' },
  table: { icon: 'table-rows', color: 'board' },
  photo: { icon: 'image', color: 'accent' },
  video: { icon: 'videocam', color: 'board' },
  youtube: { icon: 'smart-display', color: 'accent' },
  pdf: { icon: 'picture-as-pdf', color: 'accent' },
};
