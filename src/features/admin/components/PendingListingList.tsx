import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/services/generated/schema';
import { usePendingListingsQuery } from '@/services/useAdmin';

import { PendingListingCard } from './PendingListingCard';
import { QueueList } from './QueueList';
import { RejectionSheet } from './RejectionSheet';

export function PendingListingList(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingListingsQuery();
  const [itemToReject, setItemToReject] = useState<Item | null>(null);

  return (
    <>
      <QueueList
        query={query}
        emptyState={{
          icon: 'task-alt',
          title: t('admin.listingsEmptyTitle'),
          message: t('admin.listingsEmptyMessage'),
        }}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: entry }) => (
          // The key stops a recycled row from inheriting another Post's request state.
          <PendingListingCard
            key={entry.item.id}
            {...entry}
            onReject={() => setItemToReject(entry.item)}
          />
        )}
      />
      {itemToReject && <RejectionSheet item={itemToReject} onClose={() => setItemToReject(null)} />}
    </>
  );
}
