import {
  useMutation,
  useMutationState,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { selectBoardEdit, sentSegmentsChanged } from '@/store/boardEditsSlice';
import type { AppStore } from '@/store/createStore';
import { useAppStore } from '@/store/hooks';
import { selectBoardSave } from '@/store/selectBoardSave';
import { mediaBecameUnavailable } from '@/store/uploadedMediaSlice';
import { previewExtension } from '@/utils/boardLifetime';
import { hasErrorCode } from '@/utils/requestError';

import type { ApiClient } from './apiClient';
import { useApiClient } from './ApiClientContext';
import { extendBoard, replaceSegments } from './boards';
import type { ExtendBoardRequest, Item } from './generated/schema';
import { getItem } from './items';
import { queryKeys } from './queryKeys';
import { useCacheItem } from './useItems';

interface SaveContext {
  api: ApiClient;
  store: AppStore;
  /** Also rebases the Board's edit, or marks it as conflicting: see `boardEditsSlice`. */
  cacheItem: (item: Item) => void;
}

function getSaveMutationKey(itemId: string): string[] {
  return ['boardSave', itemId];
}

async function saveBoardEdit(
  { api, store, cacheItem }: SaveContext,
  itemId: string,
): Promise<void> {
  if (selectBoardEdit(store.getState(), itemId)?.sentSegments) {
    cacheItem(await getItem(api, itemId));
    // After a change on another phone the outcome stays unknown, and the merge needs what was sent.
    if (selectBoardEdit(store.getState(), itemId)?.remote) return;
    store.dispatch(sentSegmentsChanged({ itemId, segments: null }));
  }

  const save = selectBoardSave(store.getState(), itemId);
  if (!save) return;

  store.dispatch(sentSegmentsChanged({ itemId, segments: save.segments }));
  try {
    cacheItem(await replaceSegments(api, itemId, save.request));
  } catch (error) {
    if (!hasErrorCode(error, 'version_conflict')) throw error;
    cacheItem(await getItem(api, itemId));
  }
}

/** Sends what is due of the Board's stored edit. Calls for one Board run one after another. */
export function useSaveBoardMutation(itemId: string): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const store = useAppStore();
  const queryClient = useQueryClient();
  const cacheItem = useCacheItem();

  return useMutation({
    mutationKey: getSaveMutationKey(itemId),
    scope: { id: itemId },
    meta: { isBackground: true },
    mutationFn: () => saveBoardEdit({ api, store, cacheItem }, itemId),
    onError: (error) => {
      if (hasErrorCode(error, 'media_unavailable')) {
        store.dispatch(mediaBecameUnavailable(error.details.mediaIds ?? []));
      }
      if (hasErrorCode(error, 'not_found')) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.ownedItems });
        void queryClient.invalidateQueries({ queryKey: queryKeys.item(itemId) });
      }
    },
  });
}

/** Reports on the Board's saves, whichever component started them. */
export function useBoardSaveState(itemId: string): { isSaving: boolean; error: Error | null } {
  const saves = useMutationState({ filters: { mutationKey: getSaveMutationKey(itemId) } });

  return {
    isSaving: saves.at(-1)?.status === 'pending',
    error: saves.filter(({ status }) => status !== 'pending').at(-1)?.error ?? null,
  };
}

export function useExtendBoardMutation(
  board: Item,
): UseMutationResult<Item, Error, ExtendBoardRequest['hours']> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const cacheItem = useCacheItem();

  return useMutation({
    mutationFn: async (hours) => {
      try {
        return await extendBoard(api, board.id, { hours, expectedExpiresAt: board.expiresAt });
      } catch (error) {
        if (!hasErrorCode(error, 'expiry_conflict', 'extension_limit_reached')) throw error;

        const latest = await getItem(api, board.id);
        const { expiresAt } = previewExtension(board, hours);
        // An earlier attempt whose response was lost has already produced the requested time.
        if (Date.parse(latest.expiresAt) === expiresAt.getTime()) return latest;
        cacheItem(latest);
        throw error;
      }
    },
    onSuccess: cacheItem,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.ownedItems }),
  });
}
