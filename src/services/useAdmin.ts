import {
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  dismissReports,
  listPendingListings,
  listReportGroups,
  removeComment,
  removeItem,
  reviewListing,
  suspendUser,
  type ListingReview,
} from './admin';
import type { ApiClient } from './apiClient';
import { useApiClient } from './ApiClientContext';
import type { PendingListing, ReportGroup } from './generated/schema';
import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export type ModerationMutation<Variables> = UseMutationResult<unknown, Error, Variables>;

export function usePendingListingsQuery(): UseInfiniteQueryResult<PendingListing[]> {
  const api = useApiClient();
  return usePagedQuery(queryKeys.pendingListings, (cursor) => listPendingListings(api, cursor));
}

export function useReportGroupsQuery(): UseInfiniteQueryResult<ReportGroup[]> {
  const api = useApiClient();
  return usePagedQuery(queryKeys.reportGroups, (cursor) => listReportGroups(api, cursor));
}

function useModerationMutation<Variables>(
  sendDecision: (api: ApiClient, variables: Variables) => Promise<unknown>,
): ModerationMutation<Variables> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => sendDecision(api, variables),
    // A refusal refreshes the lists too: it usually means that another admin decided first.
    onSettled: () => {
      for (const queryKey of [
        queryKeys.pendingListings,
        queryKeys.reportGroups,
        queryKeys.listedPosts,
      ]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useReviewListingMutation(): ModerationMutation<ListingReview> {
  return useModerationMutation(reviewListing);
}

export function useDismissReportsMutation(): ModerationMutation<string> {
  return useModerationMutation(dismissReports);
}

export function useRemoveItemMutation(): ModerationMutation<string> {
  return useModerationMutation(removeItem);
}

export function useRemoveCommentMutation(): ModerationMutation<string> {
  return useModerationMutation(removeComment);
}

export function useSuspendUserMutation(): ModerationMutation<string> {
  return useModerationMutation(suspendUser);
}
