import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useAppStore } from '@/store/hooks';

import { useApiClient } from './ApiClientContext';
import type { Listing, ListingRequest, OwnedItem } from './generated/schema';
import { loadOwnedItems } from './loadOwnedItems';
import { requestListing, withdrawListing } from './ownedItems';
import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

/** `ownerId` is the signed-in user's id. */
export function useOwnedItemsQuery(ownerId: string): UseInfiniteQueryResult<OwnedItem[]> {
  const api = useApiClient();
  const store = useAppStore();

  return usePagedQuery([...queryKeys.ownedItems, ownerId], (cursor) =>
    loadOwnedItems({ api, store, ownerId }, cursor),
  );
}

function useListingMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    // A refusal can mean that the listing changed elsewhere, so it refreshes the lists too.
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.listedPosts });
      return queryClient.invalidateQueries({ queryKey: queryKeys.ownedItems });
    },
  });
}

export function useRequestListingMutation(
  itemId: string,
): UseMutationResult<Listing, Error, ListingRequest> {
  const api = useApiClient();
  return useListingMutation((request) => requestListing(api, itemId, request));
}

export function useWithdrawListingMutation(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useListingMutation((itemId) => withdrawListing(api, itemId));
}
