import { previewExtension } from '@/utils/boardLifetime';

import { buildPage } from '../buildPage';
import { buildSegments } from '../buildSegments';
import { FakeApiError, isLive, requireAccount, type Handlers } from '../handlers';

function requireOwnedItem({ state, account, params }) {
  const { user } = requireAccount(account);
  const record = state.items.find(
    ({ item }) => item.id === params.id && item.author.id === user.id,
  );
  if (!record || !isLive(record)) throw new FakeApiError(404, 'not_found');
  return record;
}

function buildOwnedItem({ item, status, listing, phrase }) {
  const { id, kind, title, createdAt, originalCreatedAt, expiresAt, itemToken } = item;
  const phraseHint = phrase.slice(0, 2);
  return {
    id,
    kind,
    title,
    createdAt,
    originalCreatedAt,
    expiresAt,
    itemToken,
    status,
    listing,
    phraseHint,
  };
}

export const ownedItemHandlers: Handlers = {
  listOwnedItems({ state, account, query }) {
    const { user } = requireAccount(account);
    const items = state.items
      .filter(({ item }) => item.author.id === user.id && Date.parse(item.expiresAt) > Date.now())
      .map(buildOwnedItem);
    return buildPage(items, query.cursor);
  },

  deleteItem({ state, account, params }) {
    const { user } = requireAccount(account);
    state.items = state.items.filter(
      ({ item }) => item.id !== params.id || item.author.id !== user.id,
    );
  },

  replaceSegments(request) {
    const record = requireOwnedItem(request);
    const { version } = record.item;
    if (version !== request.body.expectedVersion) throw new FakeApiError(409, 'version_conflict');

    const segments = buildSegments(request.state, request.body.segments);
    record.item = { ...record.item, version: version + 1, segments };
    return record.item;
  },

  extendBoard(request) {
    const record = requireOwnedItem(request);
    const { hours, expectedExpiresAt } = request.body;
    if (record.item.expiresAt !== expectedExpiresAt) throw new FakeApiError(409, 'expiry_conflict');

    const expiresAt = previewExtension(record.item, hours).expiresAt.toISOString();
    record.item = { ...record.item, expiresAt };
    return record.item;
  },

  requestListing(request) {
    const record = requireOwnedItem(request);
    record.listing = { ...request.body, state: 'pending', note: null };
    return record.listing;
  },

  withdrawListing(request) {
    requireOwnedItem(request).listing = null;
  },
};
