import { defineMessages } from '../defineMessages';

export const segmentEditor = defineMessages({ en: {}, zh: {} });
