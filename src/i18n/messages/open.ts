import { defineMessages } from '../defineMessages';

export const open = defineMessages({ en: {}, zh: {} });
