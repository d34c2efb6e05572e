import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useTimeLeft } from '@/components/useTimeLeft';
import { KIND_APPEARANCE } from '@/constants/icons';
import type { OwnedItem } from '@/services/generated/schema';
import { getRemainingMs } from '@/utils/serverClock';

export function LifetimeBar({ item }: { item: OwnedItem }): ReactElement {
  const { t } = useTranslation();
  const { label, isExpiringSoon } = useTimeLeft(item.expiresAt);
  const lifetimeMs = Date.parse(item.expiresAt) - Date.parse(item.originalCreatedAt);

  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="min-w-[30%] flex-1">
        <ProgressBar
          fraction={getRemainingMs(item.expiresAt) / lifetimeMs}
          label={t('myItems.lifetimeLabel')}
          color={isExpiringSoon ? 'warning' : KIND_APPEARANCE[item.kind].color}
        />
      </View>
      <Text variant="detail" color={isExpiringSoon ? 'warning' : 'muted'} className="shrink">
        {label}
      </Text>
    </View>
  );
}
