import { defineMessages } from '../defineMessages';

export const admin = defineMessages({ en: {}, zh: {} });
