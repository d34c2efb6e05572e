import { FakeApiError, isLive, requireReadableItem, type Handlers } from '../handlers';

export const readingHandlers: Handlers = {
  lookUpItem({ state, body }) {
    const record = state.items.find(
      (candidate) => candidate.phrase === body.phrase && isLive(candidate),
    );
    if (!record) throw new FakeApiError(404, 'not_found');
    return record.item;
  },

  getItem: (request) => requireReadableItem(request, request.params.id).item,
};
