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
import { getRemainingMs } from '@/utils/serverClock';

import { ItemActions } from './ItemActions';
import { ItemListSkeleton } from './ItemListSkeleton';
import { LiveItemCard } from './LiveItemCard';

export function LiveItemList({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useOwnedItemsQuery(ownerId);
  const records = useAppSelector((state) => state.ownedItems);
  const [selectedItem, setSelectedItem] = useState<OwnedItem | null>(null);
  useRefetchOnFocus(query.refetch);
  useRefetchOnExpiry(query.data, query.refetch);

  const emptyState = (
    <EmptyState icon="layers" title={t('myItems.emptyTitle')} message={t('myItems.emptyMessage')}>
      <Button icon="add" label={t('myItems.create')} onPress={() => router.navigate('/create')} />
    </EmptyState>
  );

  return (
    <>
      <PagedList
        query={query}
        // A deleted item loses its record at once, before the list has been reloaded.
        isRowVisible={({ id, expiresAt }) => id in records && getRemainingMs(expiresAt) > 0}
        skeleton={<ItemListSkeleton />}
        emptyState={emptyState}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <LiveItemCard item={item} onShowActions={setSelectedItem} />}
      />
      {selectedItem && <ItemActions item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </>
  );
}
