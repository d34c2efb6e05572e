import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import type { UploadSummary } from '@/features/segments/uploads/useUploadSummary';
import type { Item } from '@/services/generated/schema';
import {
  usePublishDraftMutation,
  type EarlierItem,
  type PublishOptions,
} from '@/services/usePublishing';
import type { Draft } from '@/store/draftsSlice';
import { toSegmentInputs } from '@/store/editableSegment';
import { useAppSelector } from '@/store/hooks';
import { selectMediaIdsByPath } from '@/store/uploadedMediaSlice';
import { playSelectionHaptic } from '@/utils/haptics';
import { hasErrorCode } from '@/utils/requestError';

import { createPublishRequest } from './createPublishRequest';

interface PublishFlow {
  /** `reuploading`: the server has lost files, and the publish continues once they are uploaded. */
  status: 'idle' | 'sending' | 'reuploading';
  error: Error | null;
  earlierItem: EarlierItem | undefined;
  startPublish: (options?: PublishOptions) => void;
  cancel: () => void;
}

function showShareScreen({ id }: Item): void {
  if (router.canDismiss()) router.dismissAll();
  router.push({ pathname: '/items/[id]/share', params: { id, published: '1' } });
}

/** Takes one tap on Publish to the Share screen, or to a failure or a question. */
export function usePublishFlow(userId: string, draft: Draft, uploads: UploadSummary): PublishFlow {
  const mediaIds = useAppSelector(selectMediaIdsByPath);
  const { mutate, reset, data, error, variables, isPending } = usePublishDraftMutation(
    userId,
    showShareScreen,
  );
  // One resumption for each tap, so that a server that keeps refusing the files causes no loop.
  const isReuploading = hasErrorCode(error, 'media_unavailable') && !variables?.isResumption;
  const { pendingCount, failedCount } = uploads;

  // Publishing deletes the draft, and with it any edit made on step 2 meanwhile.
  usePreventRemove(isPending, playSelectionHaptic);

  function startPublish(options?: PublishOptions): void {
    const segments = toSegmentInputs(draft.segments, mediaIds);
    if (!segments) return;
    Keyboard.dismiss();
    mutate({ request: createPublishRequest(draft, segments), ...options });
  }

  const resumePublish = useEffectEvent(() => startPublish({ isResumption: true }));

  useEffect(() => {
    if (!isReuploading) return;
    // After a failure, offline included, only another tap publishes.
    if (failedCount > 0) reset();
    else if (pendingCount === 0) resumePublish();
  }, [isReuploading, failedCount, pendingCount, reset]);

  if (isReuploading) {
    return {
      status: 'reuploading',
      error: null,
      earlierItem: undefined,
      startPublish,
      cancel: reset,
    };
  }
  const status = isPending ? 'sending' : 'idle';
  return { status, error, earlierItem: data?.earlierItem, startPublish, cancel: reset };
}
