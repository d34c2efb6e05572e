import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { EditableSegment } from '@/store/editableSegment';

import { describeSegment } from './describeSegment';
import { FileRowContent } from './FileRowContent';
import { RowContent } from './RowContent';
import { SegmentThumbnail } from './SegmentThumbnail';
import type { TypedSegment } from '../forms/segmentForm';

interface SegmentRowProps {
  segment: EditableSegment;
  index: number;
  isLast: boolean;
  /** Shows the move buttons instead of Delete. */
  isReordering: boolean;
  onEdit: (segment: TypedSegment) => void;
  onDelete: (segment: EditableSegment) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const SegmentRow = memo(function SegmentRow({
  segment,
  index,
  isLast,
  isReordering,
  onEdit,
  onDelete,
  onMove,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const description = describeSegment(t, segment);
  const labelValues = { ...description, position: index + 1 };
  const deleteButton = !isReordering && (
    <IconButton
      icon="delete-outline"
      color="muted"
      label={t('segmentEditor.row.delete', labelValues)}
      onPress={() => onDelete(segment)}
    />
  );

  return (
    <Card testID="segment-row" className="flex-row items-center pr-1">
      <Sortable.Handle>
        <View testID="drag-handle" className="h-[68px] w-11 items-center justify-center">
          <Icon name="drag-indicator" color="muted" size={20} />
        </View>
      </Sortable.Handle>
      {'file' in segment ? (
        <FileRowContent {...description} segment={segment} deleteButton={deleteButton} />
      ) : (
        <>
          <RowContent
            {...description}
            thumbnail={<SegmentThumbnail segment={segment} />}
            action={
              'media' in segment
                ? undefined
                : {
                    label: t('segmentEditor.row.edit', labelValues),
                    onPress: () => onEdit(segment),
                  }
            }
          />
          {deleteButton}
        </>
      )}
      {isReordering && (
        <>
          <IconButton
            icon="arrow-upward"
            color="accent"
            label={t('segmentEditor.row.moveUp', labelValues)}
            isDisabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="arrow-downward"
            color="accent"
            label={t('segmentEditor.row.moveDown', labelValues)}
            isDisabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
        </>
      )}
    </Card>
  );
});
