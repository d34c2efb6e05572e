import type { Handlers } from '../handlers';

export const interactionHandlers: Handlers = {};
