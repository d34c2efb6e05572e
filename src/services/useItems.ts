import {
  useMutation,
  useQuery,
  useQueryClient,
  type Query,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { itemBecameUnavailable, itemDeleted, itemReceived } from '@/store/itemActions';
import { phraseOpened } from '@/store/recentPhrasesSlice';
import { hasErrorCode } from '@/utils/requestError';

import { useApiClient } from './ApiClientContext';
import type { Item } from './generated/schema';
import { ignoreNotFound } from './ignoreNotFound';
import { getNewestItem } from './itemCache';
import { deleteItem, getItem, lookUpItem } from './items';
import { queryKeys } from './queryKeys';

// Long enough that a Viewer opened by a lookup does not request the same item again.
const ITEM_STALE_TIME_MS = 2000;

function getRefetchMode(query: Query<Item>): 'always' | false {
  return hasErrorCode(query.state.error, 'not_found') ? false : 'always';
}

/** After a 404 the query has a `not_found` error and no data. */
export function useItemQuery(itemId: string): UseQueryResult<Item> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  return useQuery({
    queryKey: queryKeys.item(itemId),
    queryFn: async () => {
      try {
        const item = getNewestItem(queryClient, await getItem(api, itemId));
        dispatch(itemReceived(item));
        return item;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) dispatch(itemBecameUnavailable(itemId));
        throw error;
      }
    },
    staleTime: ITEM_STALE_TIME_MS,
    refetchOnWindowFocus: getRefetchMode,
    refetchOnReconnect: getRefetchMode,
  });
}

/** Returns a function that hands an item from any response to every screen that shows it. */
export function useCacheItem(): (item: Item) => void {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  return useCallback(
    (receivedItem) => {
      const item = getNewestItem(queryClient, receivedItem);
      queryClient.setQueryData(queryKeys.item(item.id), item);
      dispatch(itemReceived(item));
    },
    [queryClient, dispatch],
  );
}

/** Opens a normalized phrase: caches its item and adds it to the recent phrases. */
export function useLookupMutation(): UseMutationResult<Item, Error, string> {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const cacheItem = useCacheItem();

  return useMutation({
    mutationFn: (phrase) => lookUpItem(api, phrase),
    onSuccess: (item, phrase) => {
      const { id: itemId, itemToken, title, kind, expiresAt, version: seenVersion } = item;
      const entry = {
        itemId,
        authorId: item.author.id,
        phrase,
        title,
        kind,
        expiresAt,
        seenVersion,
      };
      if (itemToken) {
        dispatch(phraseOpened({ ...entry, itemToken, openedAt: new Date().toISOString() }));
      }
      cacheItem(item);
    },
    // The mutation cache would otherwise hold the phrase and a copy of the item.
    gcTime: 0,
  });
}

export function useDeleteItemMutation(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();

  return useMutation({
    mutationFn: (itemId) => deleteItem(api, itemId).catch(ignoreNotFound),
    onSuccess: (_result, itemId) => {
      dispatch(itemDeleted(itemId));
      void queryClient.invalidateQueries({ queryKey: queryKeys.ownedItems });
      void queryClient.invalidateQueries({ queryKey: queryKeys.listedPosts });
    },
  });
}
