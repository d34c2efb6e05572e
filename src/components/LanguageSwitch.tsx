import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/services/generated/schema';

import { SegmentedControl } from './SegmentedControl';

interface LanguageSwitchProps {
  value: Language;
  onChange: (language: Language) => void;
  isCompact?: boolean;
}

/** Chooses the language of content, not of the interface. */
export function LanguageSwitch(props: LanguageSwitchProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      {...props}
      label={t('listing.languageLabel')}
      options={[
        { value: 'en', label: t('common.language.en') },
        { value: 'zh', label: t('common.language.zh') },
      ]}
    />
  );
}
