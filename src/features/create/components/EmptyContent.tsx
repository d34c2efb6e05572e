import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { LIMITS } from '@/services/generated/constants';

export function EmptyContent(): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="items-center gap-1 rounded-card border border-dashed border-muted/40 px-6 py-6">
      <IconTile icon="dashboard-customize" size={56} />
      <Text variant="bodyStrong" className="mt-2 text-center">
        {t('create.content.emptyTitle')}
      </Text>
      <Text variant="detail" color="muted" className="text-center">
        {t('create.content.emptyMessage', { max: LIMITS.segmentMaxCount })}
      </Text>
    </View>
  );
}
