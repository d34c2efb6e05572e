import { defineMessages } from '../defineMessages';

export const segmentView = defineMessages({ en: {}, zh: {} });
