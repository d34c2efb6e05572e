import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useLanguage } from '@/i18n/useLanguage';
import type { Category, Language } from '@/services/generated/schema';

import { CategoryChips } from './components/CategoryChips';
import { ListedPostList } from './components/ListedPostList';

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation();
  const interfaceLanguage = useLanguage();
  const [selectedLanguage, setSelectedLanguage] = useState<Language>();
  const [category, setCategory] = useState<Category>();
  const language = selectedLanguage ?? interfaceLanguage;

  return (
    <Screen>
      <TabHeader
        title={t('discover.title')}
        trailing={<LanguageSwitch isCompact value={language} onChange={setSelectedLanguage} />}
      />
      <CategoryChips value={category} onChange={setCategory} />
      <ListedPostList
        // Each filter starts scrolled to the top.
        key={`${language}/${category}`}
        filter={{ language, category }}
        onClearCategory={() => setCategory(undefined)}
      />
    </Screen>
  );
}
