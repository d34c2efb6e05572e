import { buildAuthor, buildItem, buildMedia, getTimestampInHours } from '../../factories';
import { buildSegments } from '../buildSegments';
import { FakeApiError, isLive, requireAccount, type Handlers } from '../handlers';

const idempotencyKeys = new WeakMap();

export const publishingHandlers: Handlers = {
  publishItem({ state, account, body, headers }) {
    const { user } = requireAccount(account);
    if (!user.emailVerified) throw new FakeApiError(403, 'email_not_verified');

    const { phrase, kind, title, commentsEnabled = true, listing } = body;
    const holder = state.items.find((record) => record.phrase === phrase && isLive(record));
    if (holder && idempotencyKeys.get(holder) === headers['idempotency-key']) return holder.item;
    if (holder) throw new FakeApiError(409, 'phrase_taken');

    const record = {
      item: buildItem({
        kind,
        title,
        commentsEnabled,
        author: buildAuthor(user),
        segments: buildSegments(state, body.segments),
        expiresAt: body.expiresAt ?? getTimestampInHours(body.lifetimeHours),
      }),
      phrase,
      status: 'live' as const,
      listing: listing ? { ...listing, state: 'pending' as const, note: null } : null,
      comments: [],
      reports: [],
    };
    idempotencyKeys.set(record, headers['idempotency-key']);
    state.items.push(record);
    return record.item;
  },

  uploadMedia({ state, account, body }) {
    requireAccount(account);
    const media = buildMedia({ pageName: body.fileName });
    state.media.push(media);
    return media;
  },
};
