import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { RequestErrorBanner } from './RequestErrorBanner';
import { RequestErrorState } from './RequestErrorState';
import { ScreenScrollView } from './ScreenScrollView';
import { useTheme } from './Theme';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'contentContainerStyle'
> {
  query: UseInfiniteQueryResult<Row[]>;
  isRowVisible?: (row: Row) => boolean;
  skeleton: ReactElement;
  emptyState: ReactElement;
}

function RowSeparator(): ReactElement {
  return <View className="h-3.5" />;
}

/** A keyset-paged list with its loading, error, empty and pull-to-refresh states. */
export function PagedList<Row>({
  query,
  isRowVisible,
  skeleton,
  emptyState,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const rows = isRowVisible ? data?.filter(isRowVisible) : data;
  const canLoadMore = hasNextPage && !isFetching && !error;
  const [endRowCount, setEndRowCount] = useState(0);
  // Stays true through pages whose rows are all hidden, for which the list reports no new end.
  const isAtEnd = rows !== undefined && rows.length <= endRowCount;

  useEffect(() => {
    if (isAtEnd && canLoadMore) void fetchNextPage();
  }, [isAtEnd, canLoadMore, fetchNextPage, data]);

  if (!rows || (rows.length === 0 && !hasNextPage)) {
    const settledState = error ? (
      <RequestErrorState error={error} onRetry={query.refetch} />
    ) : (
      emptyState
    );
    return (
      <ScreenScrollView
        refreshControl={refreshControl}
        contentContainerStyle={contentContainerStyle}
      >
        {query.isPending ? skeleton : settledState}
      </ScreenScrollView>
    );
  }

  const header = error && !isFetchNextPageError && (
    <View className="pb-3.5">
      <RequestErrorBanner error={error} onRetry={query.refetch} />
    </View>
  );
  const footer = hasNextPage && (
    <View className="pt-3.5">
      {isFetchNextPageError ? (
        <RequestErrorBanner error={error} onRetry={fetchNextPage} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      )}
    </View>
  );

  return (
    <FlashList
      {...listProps}
      data={rows}
      contentContainerStyle={[padding, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      // The default keeps the old first row in view, which hides rows that a refresh adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer || null}
      refreshControl={refreshControl}
      onEndReached={() => setEndRowCount(rows.length)}
      onEndReachedThreshold={1}
    />
  );
}
