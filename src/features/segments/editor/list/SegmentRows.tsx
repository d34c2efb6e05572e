import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';
import { FadeInDown, FadeOut, type AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { SectionLabel } from '@/components/SectionLabel';
import { TextButton } from '@/components/TextButton';
import { LIMITS } from '@/services/generated/constants';
import type { EditableSegment } from '@/store/editableSegment';
import { playSelectionHaptic } from '@/utils/haptics';

import type { TypedSegment } from '../forms/segmentForm';
import { useStableCallback } from '../useStableCallback';
import { SegmentRow } from './SegmentRow';

interface SegmentRowsProps {
  segments: EditableSegment[];
  /** Scrolls while a row is dragged to its edge. */
  scrollViewRef: AnimatedRef<ScrollView>;
  onChange: (segments: EditableSegment[]) => void;
  onEdit: (segment: TypedSegment) => void;
  onDelete: (segment: EditableSegment) => void;
}

/** The segments in order. They move by dragging, or with buttons after a tap on Reorder. */
export function SegmentRows({
  segments,
  scrollViewRef,
  onChange,
  onEdit,
  onDelete,
}: SegmentRowsProps): ReactElement {
  const { t } = useTranslation();
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const segmentCount = segments.length;
  const isReordering = isReorderRequested && segmentCount > 1;

  const moveSegment = useStableCallback((fromIndex: number, toIndex: number) => {
    if (fromIndex === toIndex) return;
    const reorderedSegments = [...segments];
    reorderedSegments.splice(toIndex, 0, ...reorderedSegments.splice(fromIndex, 1));
    onChange(reorderedSegments);
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(
      t('segmentEditor.row.moved', { position: toIndex + 1, segmentCount }),
    );
  });

  const renderRow = useCallback<SortableGridRenderItem<EditableSegment>>(
    ({ item, index }) => (
      <SegmentRow
        segment={item}
        index={index}
        isLast={index === segmentCount - 1}
        isReordering={isReordering}
        onEdit={onEdit}
        onDelete={onDelete}
        onMove={moveSegment}
      />
    ),
    [isReordering, moveSegment, onDelete, onEdit, segmentCount],
  );

  return (
    <View className="gap-1.5">
      <SectionLabel
        label={t('segmentEditor.usage', { segmentCount, max: LIMITS.segmentMaxCount })}
        trailing={
          segmentCount > 1 && (
            <TextButton
              icon={isReordering ? 'check' : 'swap-vert'}
              label={t(isReordering ? 'common.done' : 'segmentEditor.reorder')}
              onPress={() => setIsReorderRequested(!isReordering)}
              className="-my-2"
            />
          )
        }
      />
      <Sortable.Grid
        customHandle
        data={segments}
        renderItem={renderRow}
        rowGap={8}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        itemEntering={FadeInDown}
        itemExiting={FadeOut}
        onDragStart={playSelectionHaptic}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ fromIndex, toIndex }) => moveSegment(fromIndex, toIndex)}
      />
    </View>
  );
}
