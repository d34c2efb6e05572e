import type { Handlers } from '../handlers';

export const publishingHandlers: Handlers = {};
