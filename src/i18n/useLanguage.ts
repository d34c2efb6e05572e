import { useTranslation } from 'react-i18next';

import type { Language } from '@/services/generated/schema';

/** Returns the language that the interface is shown in. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'zh' ? 'zh' : 'en';
}
