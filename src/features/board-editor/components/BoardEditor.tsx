import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { DeleteItemSheet } from '@/components/DeleteItemSheet';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { TimeLeftBadge } from '@/components/TimeLeftBadge';
import { SegmentEditor } from '@/features/segments/editor/SegmentEditor';
import type { Item } from '@/services/generated/schema';
import { useDeleteItemMutation } from '@/services/useItems';
import type { EditableSegment } from '@/store/editableSegment';

import { useSaveStatus } from '../useSaveStatus';
import { BoardFooter } from './BoardFooter';
import { ConflictFooter } from './ConflictFooter';
import { SaveStatusBadge } from './SaveStatusBadge';

interface BoardEditorProps {
  summary: Pick<Item, 'id' | 'kind' | 'title' | 'expiresAt'>;
  /** Undefined until the server has been reached. */
  board: Item | undefined;
  segments: EditableSegment[];
  onChange: (segments: EditableSegment[]) => void;
}

export function BoardEditor({
  summary,
  board,
  segments,
  onChange,
}: BoardEditorProps): ReactElement {
  const { t } = useTranslation();
  const status = useSaveStatus(summary.id, segments);
  const deletion = useDeleteItemMutation();
  const [deletionTrigger, setDeletionTrigger] = useState<'button' | 'lastSegment' | null>(null);
  const [hasDuplicates, setHasDuplicates] = useState(false);
  const offerDeletion = useCallback(() => setDeletionTrigger('lastSegment'), []);

  const changeSegments = useCallback(
    (changedSegments: EditableSegment[]) => {
      // The notice asks for a change, and would no longer be true after one.
      setHasDuplicates(false);
      onChange(changedSegments);
    },
    [onChange],
  );

  function closeDeletionSheet(): void {
    setDeletionTrigger(null);
    deletion.reset();
  }

  const header = (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-1.5">
        <SaveStatusBadge status={status} />
        <TimeLeftBadge expiresAt={summary.expiresAt} />
      </View>
      <Text role="heading" variant="title">
        {summary.title}
      </Text>
      {hasDuplicates && (
        <Banner
          icon="difference"
          color="board"
          title={t('boardEditor.conflict.duplicateTitle')}
          message={t('boardEditor.conflict.duplicateMessage')}
          action={{ label: t('common.close'), onPress: () => setHasDuplicates(false) }}
        />
      )}
    </View>
  );

  return (
    <>
      <SegmentEditor
        editorId={summary.id}
        segments={segments}
        onChange={changeSegments}
        onDeleteLastSegment={offerDeletion}
        header={header}
        footer={
          <TextButton
            icon="delete-outline"
            color="danger"
            label={t('boardEditor.deleteNow')}
            onPress={() => setDeletionTrigger('button')}
            className="self-center px-4"
          />
        }
      />
      {status === 'conflict' ? (
        <ConflictFooter itemId={summary.id} onMerged={setHasDuplicates} />
      ) : (
        <BoardFooter
          itemId={summary.id}
          board={board}
          status={status}
          segmentCount={segments.length}
        />
      )}
      {deletionTrigger && (
        <DeleteItemSheet
          item={summary}
          deletion={deletion}
          message={
            deletionTrigger === 'lastSegment'
              ? t('boardEditor.lastSegmentMessage', { title: summary.title })
              : undefined
          }
          onClose={closeDeletionSheet}
          onDeleted={() => router.dismissTo('/my-items')}
        />
      )}
    </>
  );
}
