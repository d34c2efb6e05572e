import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActionFooter } from '@/components/ActionFooter';
import type { Item } from '@/services/generated/schema';
import { useCurrentUser } from '@/store/hooks';

import { CommentsSheet } from './CommentsSheet';
import { InteractionPill } from './InteractionPill';
import { ReportSheet } from './ReportSheet';
import { VoteButton } from './VoteButton';

// Below this width, in points at the default text size, three full labels do not fit on one line.
const FULL_LABELS_MIN_WIDTH = 375;

export function InteractionBar({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < FULL_LABELS_MIN_WIDTH;
  const isOwner = useCurrentUser()?.id === item.author.id;
  const [requestedSheet, setRequestedSheet] = useState<'comments' | 'report' | null>(null);
  // A sheet covers every screen, so it steps aside for Sign in and returns afterwards.
  const openSheet = useIsFocused() ? requestedSheet : null;
  const closeSheet = (): void => setRequestedSheet(null);
  const commentsLabel =
    item.commentCount > 0
      ? t('interaction.commentCount', { count: item.commentCount })
      : t('interaction.comment');

  return (
    <>
      <ActionFooter>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <VoteButton item={item} />
          {item.commentsEnabled && (
            <InteractionPill
              icon="chat-bubble-outline"
              aria-label={commentsLabel}
              label={isCompact ? String(item.commentCount) : commentsLabel}
              onPress={() => setRequestedSheet('comments')}
            />
          )}
          {!isOwner && (
            <View className="ml-auto">
              <InteractionPill
                icon="outlined-flag"
                label={t('interaction.report')}
                onPress={() => setRequestedSheet('report')}
              />
            </View>
          )}
        </View>
      </ActionFooter>
      {openSheet === 'comments' && <CommentsSheet item={item} onClose={closeSheet} />}
      {openSheet === 'report' && <ReportSheet itemId={item.id} onClose={closeSheet} />}
    </>
  );
}
