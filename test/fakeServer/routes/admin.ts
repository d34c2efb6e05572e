import type { Handlers } from '../handlers';

export const adminHandlers: Handlers = {};
