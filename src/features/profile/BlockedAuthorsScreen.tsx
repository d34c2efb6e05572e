import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { DividedCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/components/Toast';
import {
  authorUnblocked,
  selectBlockedAuthors,
  type BlockedAuthor,
} from '@/store/blockedAuthorsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { navigateBack } from '@/utils/navigation';

function BlockedAuthorRow({ author }: { author: BlockedAuthor }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();

  function unblockAuthor(): void {
    dispatch(authorUnblocked(author.id));
    toast.showSuccess(t('profile.blocked.unblocked', { name: author.displayName }));
  }

  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <Avatar author={{ ...author, avatarUrl: null }} size={40} />
      <Text variant="rowStrong" className="min-w-0 flex-1">
        {author.displayName}
      </Text>
      <TextButton label={t('profile.blocked.unblock')} onPress={unblockAuthor} />
    </View>
  );
}

export function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation();
  const authors = Object.values(useAppSelector(selectBlockedAuthors));

  return (
    <Screen>
      <NavigationBar />
      <ScreenScrollView>
        <Text role="heading" variant="display" className="-mb-2 mt-1">
          {t('profile.blocked.title')}
        </Text>
        {authors.length === 0 ? (
          <EmptyState
            icon="block"
            title={t('profile.blocked.emptyTitle')}
            message={t('profile.blocked.emptyMessage')}
          >
            <Button variant="secondary" label={t('common.done')} onPress={navigateBack} />
          </EmptyState>
        ) : (
          <>
            <Text variant="row" color="muted">
              {t('profile.blocked.message')}
            </Text>
            <DividedCard>
              {authors.map((author) => (
                <BlockedAuthorRow key={author.id} author={author} />
              ))}
            </DividedCard>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
