import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import type { DiscoverFilter } from '@/services/discover';
import type { ListedPost } from '@/services/generated/schema';
import { useListedPostsQuery } from '@/services/useDiscover';
import { useRefetchOnFocus } from '@/services/useRefetchOnFocus';
import { selectBlockedAuthors } from '@/store/blockedAuthorsSlice';
import { useAppSelector } from '@/store/hooks';
import { getRemainingMs } from '@/utils/serverClock';
import { useClockValue } from '@/utils/useClockValue';

import { ListedPostCard } from './ListedPostCard';
import { ListedPostSkeleton } from './ListedPostSkeleton';

interface ListedPostListProps {
  filter: DiscoverFilter;
  onClearCategory: () => void;
}

export function ListedPostList({ filter, onClearCategory }: ListedPostListProps): ReactElement {
  const { t } = useTranslation();
  const query = useListedPostsQuery(filter);
  const blockedAuthors = useAppSelector(selectBlockedAuthors);
  useRefetchOnFocus(query.refetch);

  const isVisible = (post: ListedPost): boolean =>
    !blockedAuthors[post.author.id] && getRemainingMs(post.expiresAt) > 0;
  // Re-renders the list at the moment a Post expires.
  useClockValue(() => query.data?.filter(isVisible).length ?? 0);

  const emptyState = (
    <EmptyState
      icon="explore"
      title={t('discover.emptyTitle')}
      message={t('discover.emptyMessage')}
    >
      {filter.category ? (
        <Button variant="secondary" label={t('discover.showAll')} onPress={onClearCategory} />
      ) : (
        <Button label={t('discover.createPost')} onPress={() => router.navigate('/create')} />
      )}
    </EmptyState>
  );

  return (
    <PagedList
      query={query}
      isRowVisible={isVisible}
      skeleton={<ListedPostSkeleton />}
      emptyState={emptyState}
      keyExtractor={(post) => post.id}
      getItemType={(post) => (post.cover ? 'cover' : 'excerpt')}
      renderItem={({ item: post }) => <ListedPostCard post={post} />}
    />
  );
}
