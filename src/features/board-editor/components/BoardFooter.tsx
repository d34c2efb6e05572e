import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionFooter } from '@/components/ActionFooter';
import { Button } from '@/components/Button';
import { formatDateTime } from '@/i18n/formatTime';
import { getErrorMessage } from '@/i18n/getErrorMessage';
import { LIMITS } from '@/services/generated/constants';
import type { Item } from '@/services/generated/schema';
import { useBoardSaveState, useSaveBoardMutation } from '@/services/useBoards';
import { BOARD_MAX_LIFETIME_DAYS, canExtendBoard } from '@/utils/boardLifetime';
import { hasErrorCode } from '@/utils/requestError';

import type { SaveStatus } from '../useSaveStatus';
import { ExtendSheet } from './ExtendSheet';
import { FooterBanner } from './FooterBanner';

interface BoardFooterProps {
  itemId: string;
  board: Item | undefined;
  status: SaveStatus;
  segmentCount: number;
}

/** Stays up during a retry, so that the automatic attempts do not move the screen. */
function SaveFailureBanner({ itemId }: { itemId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { error } = useBoardSaveState(itemId);
  const { mutate: saveBoard } = useSaveBoardMutation(itemId);
  if (!error) return null;

  return (
    <FooterBanner
      icon="cloud-off"
      color="warning"
      title={t('boardEditor.failedTitle')}
      message={
        hasErrorCode(error, 'network_error')
          ? t('boardEditor.offlineMessage')
          : getErrorMessage(t, error)
      }
      action={{ label: t('common.retry'), onPress: saveBoard }}
    />
  );
}

export function BoardFooter({
  itemId,
  board,
  status,
  segmentCount,
}: BoardFooterProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [isExtending, setIsExtending] = useState(false);
  const isAtLimit = board !== undefined && !canExtendBoard(board);
  const limitNote = isAtLimit
    ? t('boardEditor.extend.atLimit', {
        max: BOARD_MAX_LIFETIME_DAYS,
        time: formatDateTime(i18n, board.expiresAt, 'short'),
      })
    : undefined;

  return (
    <ActionFooter note={limitNote}>
      {(status === 'failed' || status === 'saving') && <SaveFailureBanner itemId={itemId} />}
      {status === 'tooManySegments' && (
        <FooterBanner
          icon="error-outline"
          color="danger"
          message={t('boardEditor.tooManySegments', {
            max: LIMITS.segmentMaxCount,
            count: segmentCount - LIMITS.segmentMaxCount,
          })}
        />
      )}
      {board && (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="secondary"
            icon="visibility"
            label={t('boardEditor.viewShort')}
            onPress={() => router.push(`/items/${itemId}`)}
            className="min-w-[40%] grow"
          />
          <Button
            icon="more-time"
            label={t('boardEditor.extend.action')}
            isDisabled={isAtLimit}
            onPress={() => setIsExtending(true)}
            className="min-w-[40%] grow"
          />
        </View>
      )}
      {board && isExtending && <ExtendSheet board={board} onClose={() => setIsExtending(false)} />}
    </ActionFooter>
  );
}
