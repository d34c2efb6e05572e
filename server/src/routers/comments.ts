import { bindRoute, type Route } from '../middleware/route.js';
import { commentContracts } from '../schemas/comments.js';
import { createComment, deleteComment, listComments } from '../services/comments.js';

export const commentRoutes: Route[] = [
  bindRoute(commentContracts.listComments, (context, { params, user, headers, query }) =>
    listComments(context, params.id, { user, itemToken: headers['x-item-token'] }, query.cursor),
  ),
  bindRoute(commentContracts.createComment, (context, { params, user, headers, body }) =>
    createComment(
      context,
      { itemId: params.id, text: body.text, idempotencyKey: headers['idempotency-key'] },
      { user, itemToken: headers['x-item-token'] },
    ),
  ),
  bindRoute(commentContracts.deleteComment, (context, { params, user }) =>
    deleteComment(context, params.id, user),
  ),
];
