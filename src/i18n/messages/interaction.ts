import { defineMessages } from '../defineMessages';

export const interaction = defineMessages({ en: {}, zh: {} });
