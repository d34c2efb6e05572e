import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { draftChanged, draftDeleted, selectDraft, type PublishAttempt } from '@/store/draftsSlice';
import { useAppStore } from '@/store/hooks';
import { itemDeleted, ownPhraseLearned } from '@/store/itemActions';
import { mediaBecameUnavailable } from '@/store/uploadedMediaSlice';
import { hasErrorCode, type RequestErrorCode } from '@/utils/requestError';

import { useApiClient } from './ApiClientContext';
import type { Item, PublishItemRequest } from './generated/schema';
import { publishItem, revertPublishAttempt } from './publishing';
import { queryKeys } from './queryKeys';
import { useCacheItem } from './useItems';

/** The server sends these only after it has found no item for the idempotency key. */
const DEFINITE_REFUSAL_CODES: RequestErrorCode[] = [
  'invalid_request',
  'invalid_phrase',
  'invalid_expiry',
  'phrase_taken',
  'media_unavailable',
];

/** Publishes the user's draft exactly once, however many responses are lost. */
export function usePublishDraftMutation(
  userId: string,
  onPublished: (item: Item) => void,
): UseMutationResult<Item, Error, PublishItemRequest> {
  const api = useApiClient();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const cacheItem = useCacheItem();

  function storeAttempt(publishAttempt: PublishAttempt | null): void {
    store.dispatch(draftChanged({ userId, changes: { publishAttempt } }));
  }

  async function prepareAttempt(request: PublishItemRequest): Promise<PublishAttempt> {
    const previousAttempt = selectDraft(store.getState(), userId)?.publishAttempt;
    if (previousAttempt) {
      if (JSON.stringify(previousAttempt.request) === JSON.stringify(request)) {
        return previousAttempt;
      }
      // The draft was edited since. The old key would return the old content, and a new key alone
      // would leave that content live.
      const deletedItemId = await revertPublishAttempt(api, previousAttempt);
      if (deletedItemId) store.dispatch(itemDeleted(deletedItemId));
    }

    const attempt = { idempotencyKey: randomUUID(), request };
    storeAttempt(attempt);
    return attempt;
  }

  return useMutation({
    mutationFn: async (request) => publishItem(api, await prepareAttempt(request)),
    onSuccess: (item, { phrase }) => {
      store.dispatch(ownPhraseLearned({ item, phrase }));
      cacheItem(item);
      void queryClient.invalidateQueries({ queryKey: queryKeys.ownedItems });
      onPublished(item);
      store.dispatch(draftDeleted(userId));
    },
    onError: (error) => {
      if (!hasErrorCode(error, ...DEFINITE_REFUSAL_CODES)) return;
      storeAttempt(null);
      if (error.details.mediaIds) store.dispatch(mediaBecameUnavailable(error.details.mediaIds));
    },
  });
}
