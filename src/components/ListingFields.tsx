import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/constants/icons';
import { CATEGORIES } from '@/services/generated/constants';
import type { Listing } from '@/services/generated/schema';

import { Chip } from './Chip';
import { LanguageSwitch } from './LanguageSwitch';
import { SectionLabel } from './SectionLabel';

export type ListingChoice = Pick<Listing, 'category' | 'language'>;

interface ListingFieldsProps {
  value: ListingChoice;
  onChange: (value: ListingChoice) => void;
}

/** The category and language of a Discover listing request. */
export function ListingFields({ value, onChange }: ListingFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="gap-1.5">
      <SectionLabel label={t('listing.categoryLabel')} />
      <View
        role="radiogroup"
        aria-label={t('listing.categoryLabel')}
        className="flex-row flex-wrap gap-x-2"
      >
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`listing.category.${category}`)}
            isSelected={category === value.category}
            onPress={() => onChange({ ...value, category })}
          />
        ))}
      </View>
      <SectionLabel label={t('listing.languageLabel')} />
      <LanguageSwitch
        value={value.language}
        onChange={(language) => onChange({ ...value, language })}
      />
    </View>
  );
}
