import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RequestErrorBanner } from '@/components/RequestErrorBanner';
import { Text } from '@/components/Text';
import { useContentPadding } from '@/components/useContentPadding';
import { useRefreshControl } from '@/components/useRefreshControl';
import type { OwnedItemRecord } from '@/store/ownedItemsSlice';

interface RecordListProps {
  records: OwnedItemRecord[];
  /** The query that keeps `records` current. */
  query: Pick<UseInfiniteQueryResult, 'error' | 'refetch'>;
  renderRecord: (record: OwnedItemRecord) => ReactElement;
  footnote: string;
}

/** Lists the phone's own records of items, latest expiry first. */
export function RecordList({
  records,
  query: { error, refetch },
  renderRecord,
  footnote,
}: RecordListProps): ReactElement {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(refetch);
  const sortedRecords = [...records].sort(
    (first, second) => Date.parse(second.expiresAt) - Date.parse(first.expiresAt),
  );

  return (
    <FlashList
      data={sortedRecords}
      keyExtractor={(record) => record.id}
      renderItem={({ item: record }) => <View className="pb-3.5">{renderRecord(record)}</View>}
      contentContainerStyle={padding}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        error && (
          <View className="pb-3.5">
            <RequestErrorBanner error={error} onRetry={refetch} />
          </View>
        )
      }
      ListFooterComponent={
        <Text variant="detail" color="muted" className="px-4 text-center">
          {footnote}
        </Text>
      }
    />
  );
}
