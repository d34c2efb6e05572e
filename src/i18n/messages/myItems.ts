import { defineMessages } from '../defineMessages';

export const myItems = defineMessages({ en: {}, zh: {} });
