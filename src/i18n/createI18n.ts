import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/services/generated/schema';

import { admin } from './messages/admin';
import { auth } from './messages/auth';
import { boardEditor } from './messages/boardEditor';
import { common } from './messages/common';
import { create } from './messages/create';
import { discover } from './messages/discover';
import { errors } from './messages/errors';
import { interaction } from './messages/interaction';
import { legal } from './messages/legal';
import { listing } from './messages/listing';
import { myItems } from './messages/myItems';
import { open } from './messages/open';
import { profile } from './messages/profile';
import { segmentEditor } from './messages/segmentEditor';
import { segmentView } from './messages/segmentView';
import { share } from './messages/share';
import { shell } from './messages/shell';
import { time } from './messages/time';
import { viewer } from './messages/viewer';

const MESSAGES = {
  admin,
  auth,
  boardEditor,
  common,
  create,
  discover,
  errors,
  interaction,
  legal,
  listing,
  myItems,
  open,
  profile,
  segmentEditor,
  segmentView,
  share,
  shell,
  time,
  viewer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Feature in keyof typeof MESSAGES]: (typeof MESSAGES)[Feature]['en'] };
    };
  }
}

function collectMessages(language: Language): { translation: object } {
  const entries = Object.entries(MESSAGES).map(([name, messages]) => [name, messages[language]]);
  return { translation: Object.fromEntries(entries) };
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: collectMessages('en'), zh: collectMessages('zh') },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities to the user.
    interpolation: { escapeValue: false },
  });
  return instance;
}
