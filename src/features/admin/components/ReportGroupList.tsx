import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useReportGroupsQuery } from '@/services/useAdmin';

import { QueueSkeleton } from './QueueSkeleton';
import { ReportGroupCard } from './ReportGroupCard';
import { SanctionSheet, type Sanction } from './SanctionSheet';

export function ReportGroupList(): ReactElement {
  const { t } = useTranslation();
  const query = useReportGroupsQuery();
  const [sanction, setSanction] = useState<Sanction | null>(null);

  const emptyState = (
    <EmptyState
      icon="outlined-flag"
      color="success"
      title={t('admin.reportsEmptyTitle')}
      message={t('admin.reportsEmptyMessage')}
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
        keyExtractor={({ itemId }) => itemId}
        renderItem={({ item: group }) => (
          <ReportGroupCard key={group.itemId} group={group} onSanction={setSanction} />
        )}
      />
      {sanction && <SanctionSheet sanction={sanction} onClose={() => setSanction(null)} />}
    </>
  );
}
