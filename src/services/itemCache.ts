import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { RequestError } from '@/utils/requestError';

import type { Item, ListedPost } from './generated/schema';
import { queryKeys } from './queryKeys';
import type { Page } from './usePagedQuery';

type ItemCounts = Partial<Pick<Item, 'voteCount' | 'hasVoted' | 'commentCount'>>;

export function getCachedItem(queryClient: QueryClient, itemId: string): Item | undefined {
  return queryClient.getQueryData<Item>(queryKeys.item(itemId));
}

export function listCachedItems(queryClient: QueryClient): Item[] {
  const [keyPrefix] = queryKeys.item('');
  return queryClient
    .getQueriesData<Item>({ queryKey: [keyPrefix] })
    .flatMap(([, item]) => item ?? []);
}

/** Responses can overtake each other. An item's version and expiry only ever grow. */
export function getNewestItem(queryClient: QueryClient, item: Item): Item {
  const cachedItem = getCachedItem(queryClient, item.id);
  const isOutdated =
    cachedItem &&
    (item.version < cachedItem.version ||
      Date.parse(item.expiresAt) < Date.parse(cachedItem.expiresAt));

  return isOutdated ? cachedItem : item;
}

/** Rewrites the rows of every cached page of the paged lists under `queryKey`. */
export function updateCachedRows<Row>(
  queryClient: QueryClient,
  queryKey: string[],
  updateRows: (rows: Row[], pageIndex: number) => Row[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Row>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: updateRows(page.items, index) })),
      },
  );
}

/** Applies a confirmed vote or comment to the item and to its Discover card. */
export function updateItemCounts(
  queryClient: QueryClient,
  itemId: string,
  counts: ItemCounts,
): void {
  // A refresh that started earlier would bring the old counts back.
  void queryClient.cancelQueries({ queryKey: queryKeys.item(itemId) });
  queryClient.setQueryData<Item>(queryKeys.item(itemId), (item) => item && { ...item, ...counts });
  updateCachedRows<ListedPost>(queryClient, queryKeys.listedPosts, (posts) =>
    posts.map((post) => (post.id === itemId ? { ...post, ...counts } : post)),
  );
}

/** Drops all cached content of an item. Screens that show it get a `not_found` error. */
export function evictItem(queryClient: QueryClient, itemId: string): void {
  const query = queryClient.getQueryCache().find({ queryKey: queryKeys.item(itemId) });
  // A failed query keeps its last data, and a removed one stays on the screens that observe it.
  void query?.cancel({ silent: true });
  query?.setState({
    data: undefined,
    error: new RequestError('not_found'),
    status: 'error',
    fetchStatus: 'idle',
  });
  queryClient.removeQueries({ queryKey: queryKeys.comments(itemId) });
  updateCachedRows<ListedPost>(queryClient, queryKeys.listedPosts, (posts) =>
    posts.filter(({ id }) => id !== itemId),
  );
}
