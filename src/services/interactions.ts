import type { ApiClient } from './apiClient';
import type {
  Comment,
  CommentPage,
  CreatedReport,
  CreateReportRequest,
  VoteState,
} from './generated/schema';

export interface NewComment {
  text: string;
  /** Stays the same for a retry, so that a lost response does not post the comment twice. */
  idempotencyKey: string;
}

export function setVote(api: ApiClient, itemId: string, hasVoted: boolean): Promise<VoteState> {
  const options = { params: { id: itemId }, itemId };
  return hasVoted
    ? api.request('put', '/items/{id}/vote', options)
    : api.request('delete', '/items/{id}/vote', options);
}

export function listComments(
  api: ApiClient,
  itemId: string,
  cursor?: string,
): Promise<CommentPage> {
  return api.request('get', '/items/{id}/comments', {
    params: { id: itemId },
    query: { cursor },
    itemId,
  });
}

export function createComment(
  api: ApiClient,
  itemId: string,
  { text, idempotencyKey }: NewComment,
): Promise<Comment> {
  return api.request('post', '/items/{id}/comments', {
    params: { id: itemId },
    body: { text },
    itemId,
    idempotencyKey,
  });
}

export function deleteComment(api: ApiClient, commentId: string): Promise<void> {
  return api.request('delete', '/comments/{id}', { params: { id: commentId } });
}

export function createReport(api: ApiClient, report: CreateReportRequest): Promise<CreatedReport> {
  return api.request('post', '/reports', { body: report, itemId: report.itemId });
}
