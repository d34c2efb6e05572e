import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { CATEGORY_ICONS } from '@/constants/icons';
import { CATEGORIES } from '@/services/generated/constants';
import type { Category } from '@/services/generated/schema';

interface CategoryChipsProps {
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('listing.categoryLabel')} className="pb-2.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-5"
      >
        <Chip
          label={t('discover.allCategories')}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={t(`listing.category.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
