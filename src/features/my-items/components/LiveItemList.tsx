import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import type { OwnedItem } from '@/services/generated/schema';
import { useOwnedItemsQuery } from '@/services/useOwnedItems';
import { useRefetchOnExpiry } from '@/services/useRefetchOnExpiry';
import { useRefetchOnFocus } from '@/services/useRefetchOnFocus';
import { useAppSelector } from '@/store/hooks';
import { selectOwnedItemRecords } from '@/store/ownedItemsSlice';
import { getRemainingMs } from '@/utils/serverClock';

import { ItemActions } from './ItemActions';
import { ItemListSkeleton } from './ItemListSkeleton';
import { LiveItemCard } from './LiveItemCard';
import { OfflineItemCard } from './OfflineItemCard';
import { RecordList } from './RecordList';

export function LiveItemList({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useOwnedItemsQuery(ownerId);
  const records = useAppSelector((state) => selectOwnedItemRecords(state, ownerId));
  const [selectedItem, setSelectedItem] = useState<OwnedItem | null>(null);
  useRefetchOnFocus(query.refetch);
  useRefetchOnExpiry(query.data ?? records, query.refetch);

  const currentRecords = records.filter(({ expiresAt }) => getRemainingMs(expiresAt) > 0);
  const liveRecords = currentRecords.filter(({ status }) => status === 'live');
  // A retry clears `error`, and must not replace the phrases with a skeleton.
  const hasFailedToLoad = !query.data && query.errorUpdateCount > 0;

  if (hasFailedToLoad && liveRecords.length > 0) {
    return (
      <RecordList
        records={liveRecords}
        query={query}
        renderRecord={(record) => <OfflineItemCard record={record} />}
        footnote={t('myItems.offlineNote')}
      />
    );
  }

  // A deleted item loses its record at once, before the list has been reloaded.
  const visibleIds = new Set(currentRecords.map(({ id }) => id));
  const emptyState = (
    <EmptyState icon="layers" title={t('myItems.emptyTitle')} message={t('myItems.emptyMessage')}>
      <Button icon="add" label={t('myItems.create')} onPress={() => router.navigate('/create')} />
    </EmptyState>
  );

  return (
    <>
      <PagedList
        query={query}
        isRowVisible={({ id }) => visibleIds.has(id)}
        skeleton={<ItemListSkeleton />}
        emptyState={emptyState}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <LiveItemCard item={item} onShowActions={setSelectedItem} />}
      />
      {selectedItem && <ItemActions item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </>
  );
}
