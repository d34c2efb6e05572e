import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportGroupsQuery } from '@/services/useAdmin';

import { QueueList } from './QueueList';
import { ReportGroupCard } from './ReportGroupCard';
import { SanctionSheet, type Sanction } from './SanctionSheet';

export function ReportGroupList(): ReactElement {
  const { t } = useTranslation();
  const query = useReportGroupsQuery();
  const [sanction, setSanction] = useState<Sanction | null>(null);

  return (
    <>
      <QueueList
        query={query}
        emptyState={{
          icon: 'outlined-flag',
          title: t('admin.reportsEmptyTitle'),
          message: t('admin.reportsEmptyMessage'),
        }}
        keyExtractor={({ itemId }) => itemId}
        renderItem={({ item: group }) => (
          <ReportGroupCard key={group.itemId} group={group} onSanction={setSanction} />
        )}
      />
      {sanction && <SanctionSheet sanction={sanction} onClose={() => setSanction(null)} />}
    </>
  );
}
