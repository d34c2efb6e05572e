import { defineMessages } from '../defineMessages';

export const boardEditor = defineMessages({ en: {}, zh: {} });
