import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';

import { QueueSkeleton } from './QueueSkeleton';

interface QueueListProps<Row> extends Omit<
  ComponentProps<typeof PagedList<Row>>,
  'skeleton' | 'emptyState'
> {
  emptyState: Pick<ComponentProps<typeof EmptyState>, 'icon' | 'title' | 'message'>;
}

export function QueueList<Row>({ emptyState, ...props }: QueueListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const { isFetching, refetch } = props.query;

  return (
    <PagedList
      {...props}
      skeleton={<QueueSkeleton />}
      emptyState={
        <EmptyState {...emptyState} color="success">
          <Button
            variant="secondary"
            label={t('admin.refresh')}
            isLoading={isFetching}
            onPress={refetch}
          />
        </EmptyState>
      }
    />
  );
}
