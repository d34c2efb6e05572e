import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import type { Item } from '@/services/generated/schema';
import { usePendingListingsQuery } from '@/services/useAdmin';

import { PendingListingCard } from './PendingListingCard';
import { QueueSkeleton } from './QueueSkeleton';
import { RejectionSheet } from './RejectionSheet';

export function PendingListingList(): ReactElement {
  const { t } = useTranslation();
  const query = usePendingListingsQuery();
  const [itemToReject, setItemToReject] = useState<Item | null>(null);

  const emptyState = (
    <EmptyState
      icon="task-alt"
      color="success"
      title={t('admin.listingsEmptyTitle')}
      message={t('admin.listingsEmptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('admin.refresh')}
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );

  return (
    <>
      <PagedList
        query={query}
        skeleton={<QueueSkeleton />}
        emptyState={emptyState}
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
