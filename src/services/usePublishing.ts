import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { draftChanged, draftDeleted, selectDraft, type PublishAttempt } from '@/store/draftsSlice';
import { useAppStore } from '@/store/hooks';
import { itemDeleted, ownPhraseLearned } from '@/store/itemActions';
import { mediaBecameUnavailable } from '@/store/uploadedMediaSlice';
import { hasErrorCode, type RequestErrorCode } from '@/utils/requestError';

import { useApiClient } from './ApiClientContext';
import type { Item, PublishItemRequest } from './generated/schema';
import { ignoreNotFound } from './ignoreNotFound';
import { deleteItem } from './items';
import { findAttemptedItem, publishItem } from './publishing';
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

/** An item that an earlier attempt published, although its response never arrived. */
export interface EarlierItem {
  item: Item;
  phrase: string;
}

export interface PublishOptions {
  /** The user's decision about the `earlierItem` of the previous result. */
  earlierItemChoice?: { itemId: string; action: 'delete' | 'keep' };
  /** The request follows a `media_unavailable` refusal without another tap. */
  isResumption?: boolean;
}

interface PublishVariables extends PublishOptions {
  request: PublishItemRequest;
}

/** With `earlierItem`, nothing has been published or deleted. */
type PublishResult = { item: Item; earlierItem?: never } | { earlierItem: EarlierItem };

/** Publishes the user's draft exactly once, however many responses are lost. */
export function usePublishDraftMutation(
  userId: string,
  onPublished: (item: Item) => void,
): UseMutationResult<PublishResult, Error, PublishVariables> {
  const api = useApiClient();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const cacheItem = useCacheItem();

  function storeAttempt(publishAttempt: PublishAttempt | null): void {
    store.dispatch(draftChanged({ userId, changes: { publishAttempt } }));
  }

  async function publishDraft({
    request,
    earlierItemChoice,
  }: PublishVariables): Promise<PublishResult> {
    const previousAttempt = selectDraft(store.getState(), userId)?.publishAttempt;
    if (previousAttempt && JSON.stringify(previousAttempt.request) === JSON.stringify(request)) {
      return { item: await publishItem(api, previousAttempt) };
    }

    if (earlierItemChoice?.action === 'delete') {
      await deleteItem(api, earlierItemChoice.itemId).catch(ignoreNotFound);
      store.dispatch(itemDeleted(earlierItemChoice.itemId));
    } else if (previousAttempt && !earlierItemChoice) {
      // The user may have shared or edited that item since, so only they can decide its deletion.
      const item = await findAttemptedItem(api, previousAttempt, userId);
      if (item) return { earlierItem: { item, phrase: previousAttempt.request.phrase } };
    }

    const attempt = { idempotencyKey: randomUUID(), request };
    storeAttempt(attempt);
    return { item: await publishItem(api, attempt) };
  }

  return useMutation({
    mutationFn: publishDraft,
    onSuccess: (result, { request }) => {
      const { item, phrase } = result.earlierItem ?? { ...result, phrase: request.phrase };
      store.dispatch(ownPhraseLearned({ item, phrase }));
      cacheItem(item);
      void queryClient.invalidateQueries({ queryKey: queryKeys.ownedItems });
      if (result.earlierItem) return;
      store.dispatch(draftDeleted(userId));
      onPublished(item);
    },
    onError: (error) => {
      if (!hasErrorCode(error, ...DEFINITE_REFUSAL_CODES)) return;
      storeAttempt(null);
      if (error.details.mediaIds) store.dispatch(mediaBecameUnavailable(error.details.mediaIds));
    },
  });
}
