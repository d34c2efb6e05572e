import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApiClient } from './ApiClientContext';
import type { Comment, CreatedReport, CreateReportRequest, VoteState } from './generated/schema';
import { ignoreNotFound } from './ignoreNotFound';
import {
  createComment,
  createReport,
  deleteComment,
  listComments,
  setVote,
  type NewComment,
} from './interactions';
import { getCachedItem, updateCachedRows, updateItemCounts } from './itemCache';
import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

function addToCommentCount(queryClient: QueryClient, itemId: string, change: 1 | -1): void {
  const commentCount = (getCachedItem(queryClient, itemId)?.commentCount ?? 0) + change;
  updateItemCounts(queryClient, itemId, { commentCount: Math.max(0, commentCount) });
}

function omitComment(comments: Comment[], commentId: string): Comment[] {
  return comments.filter(({ id }) => id !== commentId);
}

/** The variable is whether the user wants the item upvoted. */
export function useVoteMutation(itemId: string): UseMutationResult<VoteState, Error, boolean> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    // Quick taps reach the server in order.
    scope: { id: `vote/${itemId}` },
    mutationFn: (hasVoted) => setVote(api, itemId, hasVoted),
    onSuccess: (voteState) => updateItemCounts(queryClient, itemId, voteState),
  });
}

export function useCommentsQuery(itemId: string): UseInfiniteQueryResult<Comment[]> {
  const api = useApiClient();
  return usePagedQuery(queryKeys.comments(itemId), (cursor) => listComments(api, itemId, cursor));
}

export function useCreateCommentMutation(
  itemId: string,
): UseMutationResult<Comment, Error, NewComment> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.comments(itemId);

  return useMutation({
    mutationFn: (newComment) => createComment(api, itemId, newComment),
    onSuccess: (comment) => {
      updateCachedRows<Comment>(queryClient, queryKey, (comments, pageIndex) => [
        ...(pageIndex === 0 ? [comment] : []),
        ...omitComment(comments, comment.id),
      ]);
      addToCommentCount(queryClient, itemId, 1);
      void queryClient.invalidateQueries({ queryKey });
    },
    gcTime: 0,
  });
}

/** The variable is the comment's id. */
export function useDeleteCommentMutation(itemId: string): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (commentId) => deleteComment(api, commentId).catch(ignoreNotFound),
    onSuccess: (_result, commentId) => {
      updateCachedRows<Comment>(queryClient, queryKeys.comments(itemId), (comments) =>
        omitComment(comments, commentId),
      );
      addToCommentCount(queryClient, itemId, -1);
    },
  });
}

export function useReportMutation(): UseMutationResult<CreatedReport, Error, CreateReportRequest> {
  const api = useApiClient();
  return useMutation({ mutationFn: (report) => createReport(api, report) });
}
