import { randomUUID } from 'node:crypto';

import type { Segment, SegmentInput } from '@/services/generated/schema';

import { FakeApiError } from './handlers';
import type { FakeState } from './state';

function getServerFields(state: FakeState, input: SegmentInput) {
  if (input.type === 'youtube') {
    const thumbUrl = `https://i.ytimg.com/vi/${input.youtubeId}/hqdefault.jpg`;
    return { startSec: input.startSec ?? null, youtubeTitle: null, thumbUrl };
  }
  if (!('mediaId' in input)) return {};

  const media = state.media.find(({ id }) => id === input.mediaId);
  if (!media) throw new FakeApiError(409, 'media_unavailable', { mediaIds: [input.mediaId] });
  return { media };
}

export function buildSegments(state: FakeState, inputs: SegmentInput[]): Segment[] {
  return inputs.map((input, position) => ({
    id: randomUUID(),
    position,
    ...input,
    ...getServerFields(state, input),
  }));
}
