import { bindRoute, type Route } from '../middleware/route.js';
import { voteContracts } from '../schemas/votes.js';
import { setVote } from '../services/votes.js';

export const voteRoutes: Route[] = [
  bindRoute(voteContracts.addVote, (context, { params, user, headers }) =>
    setVote(
      context,
      { itemId: params.id, hasVoted: true },
      { user, itemToken: headers['x-item-token'] },
    ),
  ),
  bindRoute(voteContracts.deleteVote, (context, { params, user, headers }) =>
    setVote(
      context,
      { itemId: params.id, hasVoted: false },
      { user, itemToken: headers['x-item-token'] },
    ),
  ),
];
