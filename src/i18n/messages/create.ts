import { defineMessages } from '../defineMessages';

export const create = defineMessages({ en: {}, zh: {} });
