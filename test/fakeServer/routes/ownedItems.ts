import type { Handlers } from '../handlers';

export const ownedItemHandlers: Handlers = {};
