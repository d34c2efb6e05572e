import { defineMessages } from '../defineMessages';

export const discover = defineMessages({ en: {}, zh: {} });
