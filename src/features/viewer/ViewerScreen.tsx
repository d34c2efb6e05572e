import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { RequestErrorState } from '@/components/RequestErrorState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { Author } from '@/services/generated/schema';
import { useItemQuery } from '@/services/useItems';
import { authorUnblocked, selectBlockedAuthors } from '@/store/blockedAuthorsSlice';
import { useAppDispatch, useAppSelector, useCurrentUser } from '@/store/hooks';
import { navigateHome } from '@/utils/navigation';
import { hasErrorCode } from '@/utils/requestError';
import { getRemainingMs } from '@/utils/serverClock';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useClockValue } from '@/utils/useClockValue';

import { ItemContent } from './components/ItemContent';
import { ViewerSkeleton } from './components/ViewerSkeleton';

function UnavailableState(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('errors.not_found'));

  return (
    <EmptyState
      icon="hourglass-bottom"
      title={t('errors.not_found')}
      message={t('viewer.unavailableMessage')}
    >
      <Button label={t('viewer.openAnother')} onPress={navigateHome} />
    </EmptyState>
  );
}

function BlockedState({ author }: { author: Author }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <EmptyState
      icon="block"
      color="muted"
      title={t('interaction.blockedTitle', { name: author.displayName })}
      message={t('interaction.blockedMessage')}
    >
      <Button
        variant="secondary"
        label={t('interaction.unblock')}
        onPress={() => dispatch(authorUnblocked(author.id))}
      />
    </EmptyState>
  );
}

function renderState(state: ReactNode): ReactElement {
  return (
    <Screen>
      <NavigationBar />
      <ScreenScrollView>{state}</ScreenScrollView>
    </Screen>
  );
}

export function ViewerScreen(): ReactElement {
  const { id: itemId } = useLocalSearchParams<{ id: string }>();
  const { data: item, error, refetch } = useItemQuery(itemId);
  const userId = useCurrentUser()?.id;
  const blockedAuthors = useAppSelector(selectBlockedAuthors);
  const isExpired = useClockValue(() => item !== undefined && getRemainingMs(item.expiresAt) === 0);

  if (hasErrorCode(error, 'not_found', 'invalid_request')) return renderState(<UnavailableState />);
  if (!item && error) return renderState(<RequestErrorState error={error} onRetry={refetch} />);
  // ItemCleanup decides within a second whether an expired item is gone or was extended.
  if (!item || isExpired) return renderState(<ViewerSkeleton />);
  if (blockedAuthors[item.author.id] && item.author.id !== userId) {
    return renderState(<BlockedState author={item.author} />);
  }

  return <ItemContent key={item.id} item={item} refreshError={error} onRefresh={refetch} />;
}
