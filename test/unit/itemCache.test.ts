import { QueryClient } from '@tanstack/react-query';

import { evictItem, getCachedItem, getNewestItem } from '@/services/itemCache';
import { queryKeys } from '@/services/queryKeys';
import { getRetryDelay } from '@/services/useItemChanges';

import { buildItem } from '../factories';

const board = buildItem({ title: 'Cached', version: 2, expiresAt: '2030-01-02T00:00:00.000Z' });

function createCache() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKeys.item(board.id), board);
  return queryClient;
}

test.each([
  [{ version: 1 }, 'Cached'],
  [{ expiresAt: '2030-01-01T00:00:00.000Z' }, 'Cached'],
  [{ version: 3 }, 'Received'],
  [{ voteCount: 5 }, 'Received'],
])('of a cached item and a response with %j, keeps the %s one', (difference, expectedTitle) => {
  const receivedItem = { ...board, title: 'Received', ...difference };

  expect(getNewestItem(createCache(), receivedItem).title).toBe(expectedTitle);
});

test('a response in flight does not bring back an evicted item', async () => {
  const queryClient = createCache();
  const refresh = queryClient.prefetchQuery({
    queryKey: queryKeys.item(board.id),
    queryFn: async () => board,
  });

  evictItem(queryClient, board.id);
  await refresh;

  expect(getCachedItem(queryClient, board.id)).toBeUndefined();
});

test.each([
  [0, 500, 1000],
  [3, 4000, 8000],
  [50, 7500, 15_000],
])('after %i earlier failures, reconnects in %i to %i ms', (failureCount, minMs, maxMs) => {
  const delayMs = getRetryDelay(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minMs);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
