import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '@/components/ActionFooter';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { TextButton } from '@/components/TextButton';
import { boardEditEnded, boardEditMerged, selectBoardEdit } from '@/store/boardEditsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { mergeSegments } from '../mergeSegments';
import { FooterBanner } from './FooterBanner';

interface ConflictFooterProps {
  itemId: string;
  onMerged: (hasDuplicates: boolean) => void;
}

export function ConflictFooter({ itemId, onMerged }: ConflictFooterProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const edit = useAppSelector((state) => selectBoardEdit(state, itemId));
  const [isDiscarding, setIsDiscarding] = useState(false);

  function applyEdit(): void {
    if (!edit?.remote) return;
    const { segments, hasDuplicates } = mergeSegments(
      {
        base: edit.base.segments,
        local: edit.segments,
        remote: edit.remote.segments,
        sent: edit.sentSegments,
      },
      randomUUID,
    );
    dispatch(boardEditMerged({ itemId, segments }));
    onMerged(hasDuplicates);
  }

  return (
    <ActionFooter>
      <FooterBanner
        icon="sync-problem"
        color="warning"
        title={t('boardEditor.conflict.title')}
        message={t('boardEditor.conflict.message')}
      />
      <Button label={t('boardEditor.conflict.apply')} onPress={applyEdit} />
      <TextButton
        color="muted"
        label={t('boardEditor.conflict.discard')}
        onPress={() => setIsDiscarding(true)}
        className="-my-1"
      />
      {isDiscarding && (
        <ConfirmSheet
          title={t('boardEditor.conflict.discardTitle')}
          message={t('boardEditor.conflict.discardMessage')}
          confirmLabel={t('boardEditor.conflict.discardConfirm')}
          onConfirm={() => dispatch(boardEditEnded(itemId))}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </ActionFooter>
  );
}
