import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeLeftBadge } from '@/components/TimeLeftBadge';
import type { OwnedItemRecord } from '@/store/ownedItemsSlice';

import { ItemCard } from './ItemCard';

/** Offers only sharing, the one action that needs no server. */
export function OfflineItemCard({ record }: { record: OwnedItemRecord }): ReactElement {
  const { t } = useTranslation();

  return (
    <ItemCard
      item={record}
      statusBadge={<TimeLeftBadge expiresAt={record.expiresAt} />}
      action={{
        icon: 'ios-share',
        label: t('myItems.shareLabel', { title: record.title }),
        onPress: () => router.push(`/items/${record.id}/share`),
      }}
    />
  );
}
