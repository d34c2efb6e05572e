import type { PublishItemRequest, SegmentInput } from '@/services/generated/schema';
import type { Draft } from '@/store/draftsSlice';
import { normalizePhrase } from '@/utils/phrase';

export function createPublishRequest(draft: Draft, segments: SegmentInput[]): PublishItemRequest {
  const { kind, commentsEnabled, lifetime, listing } = draft;

  return {
    kind,
    // The field wraps, so it accepts pasted line breaks.
    title: draft.title.trim().replace(/\s*[\r\n]\s*/g, ' '),
    phrase: normalizePhrase(draft.phrase),
    segments,
    commentsEnabled,
    ...lifetime,
    // A draft keeps its listing choice while it is a Board, in case it becomes a Post again.
    ...(kind === 'post' && listing && { listing }),
  };
}
