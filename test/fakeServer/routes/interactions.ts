import { randomUUID } from 'node:crypto';

import { buildAuthor } from '../../factories';
import { FakeApiError, requireAccount, requireReadableItem, type Handlers } from '../handlers';

const PAGE_SIZE = 2;

function setVote(request, hasVoted: boolean) {
  requireAccount(request.account);
  const { item } = requireReadableItem(request, request.params.id);
  item.voteCount += Number(hasVoted) - Number(item.hasVoted);
  item.hasVoted = hasVoted;
  return { voteCount: item.voteCount, hasVoted };
}

export const interactionHandlers: Handlers = {
  addVote: (request) => setVote(request, true),
  deleteVote: (request) => setVote(request, false),

  listComments(request) {
    const { comments } = requireReadableItem(request, request.params.id);
    const startIndex = Number(request.query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      items: comments.slice(startIndex, endIndex),
      nextCursor: endIndex < comments.length ? String(endIndex) : null,
    };
  },

  createComment(request) {
    const { user } = requireAccount(request.account);
    const { item, comments } = requireReadableItem(request, request.params.id);
    const comment = {
      id: randomUUID(),
      text: request.body.text,
      author: buildAuthor(user),
      createdAt: new Date().toISOString(),
    };
    comments.unshift(comment);
    item.commentCount += 1;
    return comment;
  },

  deleteComment({ state, account, params }) {
    requireAccount(account);
    const record = state.items.find(({ comments }) => comments.some(({ id }) => id === params.id));
    if (!record) throw new FakeApiError(404, 'not_found');
    record.comments = record.comments.filter(({ id }) => id !== params.id);
    record.item.commentCount -= 1;
  },

  createReport(request) {
    requireReadableItem(request, request.body.itemId).reports.push(request.body);
    return { id: randomUUID() };
  },
};
