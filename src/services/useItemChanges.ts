import { useQuery } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';

import { useAppDispatch, useCurrentUser } from '@/store/hooks';
import { itemBecameUnavailable } from '@/store/itemActions';
import { hasErrorCode } from '@/utils/requestError';

import { useApiClient } from './ApiClientContext';
import type { Item } from './generated/schema';
import { getItem, waitForItemChange } from './items';
import { queryKeys } from './queryKeys';
import { useCacheItem } from './useItems';

const POLL_INTERVAL_MS = 250;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Doubles with each failure. The random part spreads the Viewers that lost one server together. */
export function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Long-polls for edits, extension and deletion of the item, until the caller unmounts. */
export function useItemChanges({ id, version, expiresAt }: Item): { isReconnecting: boolean } {
  const api = useApiClient();
  const dispatch = useAppDispatch();
  const cacheItem = useCacheItem();
  const userId = useCurrentUser()?.id;
  const networkType = useNetworkState().type;

  const { failureCount } = useQuery({
    // A new key aborts the waiting request, which belongs to another account or a dead connection.
    queryKey: [...queryKeys.itemChanges(id), { version, expiresAt, userId, networkType }],
    queryFn: async ({ client, queryKey, signal }) => {
      // A plain request answers at once, where a long poll would not show that the server is back.
      const isRetry = Boolean(client.getQueryState(queryKey)?.fetchFailureCount);
      try {
        const item = await (isRetry
          ? getItem(api, id)
          : waitForItemChange(api, { id, version, expiresAt }, signal));
        if (item) cacheItem(item);
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
        dispatch(itemBecameUnavailable(id));
      }
      return null;
    },
    refetchInterval: POLL_INTERVAL_MS,
    retry: true,
    retryDelay: getRetryDelay,
    gcTime: 0,
  });

  return { isReconnecting: failureCount > 0 };
}
