import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import { listListedPosts, type DiscoverFilter } from './discover';
import type { ListedPost } from './generated/schema';
import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useListedPostsQuery(filter: DiscoverFilter): UseInfiniteQueryResult<ListedPost[]> {
  const api = useApiClient();
  return usePagedQuery([...queryKeys.listedPosts, filter], (cursor) =>
    listListedPosts(api, filter, cursor),
  );
}
