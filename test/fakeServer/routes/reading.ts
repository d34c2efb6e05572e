import { setTimeout as sleep } from 'node:timers/promises';

import { FakeApiError, isLive, requireReadableItem, type Handlers } from '../handlers';

const CHANGE_CHECK_INTERVAL_MS = 25;

export const readingHandlers: Handlers = {
  lookUpItem({ state, body }) {
    const record = state.items.find(
      (candidate) => candidate.phrase === body.phrase && isLive(candidate),
    );
    if (!record) throw new FakeApiError(404, 'not_found');
    return record.item;
  },

  getItem: (request) => requireReadableItem(request, request.params.id).item,

  async waitForItemChange(request) {
    const { params, query, signal } = request;
    while (!signal.aborted) {
      const { item } = requireReadableItem(request, params.id);
      if (item.version !== query.version || item.expiresAt !== query.expiresAt) return item;
      await sleep(CHANGE_CHECK_INTERVAL_MS);
    }
  },
};
