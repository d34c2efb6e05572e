import { clsx } from 'clsx';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';

import { CharacterCounter } from '@/components/CharacterCounter';
import { IconButton } from '@/components/IconButton';
import { VERBATIM_INPUT_PROPS } from '@/components/TextField';
import { LIMITS } from '@/services/generated/constants';
import type { TableRow } from '@/store/editableSegment';

import { FormInput } from './FormInput';
import { isCellTooLong } from './segmentForm';
import type { CellAddress } from './tablePaste';

const COLUMNS = [
  { columnIndex: 0, name: 'label' },
  { columnIndex: 1, name: 'value' },
] as const;
// Above this scale, a word no longer fits the label column.
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.5;

interface TableRowFieldsProps {
  row: TableRow;
  rowIndex: number;
  /** The column that has the keyboard, or null when another row has it. */
  focusedColumnIndex: 0 | 1 | null;
  onFocusCell: (address: CellAddress) => void;
  onChangeCell: (address: CellAddress, text: string) => void;
  onSubmitCell: (address: CellAddress) => void;
  onRemove: (rowIndex: number) => void;
}

export const TableRowFields = memo(function TableRowFields({
  row,
  rowIndex,
  focusedColumnIndex,
  onFocusCell,
  onChangeCell,
  onSubmitCell,
  onRemove,
}: TableRowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const focusedInputRef = useRef<TextInput>(null);
  const rowNumber = rowIndex + 1;
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  const labelCellClasses = isStacked ? 'w-full' : 'w-[37%] border-r border-border';

  useEffect(() => {
    focusedInputRef.current?.focus();
  }, [focusedColumnIndex]);

  return (
    <View
      className={clsx(
        'flex-row',
        isStacked && 'flex-wrap',
        rowIndex > 0 && 'border-t border-border',
      )}
    >
      {COLUMNS.map(({ columnIndex, name }) => {
        const address = { rowIndex, columnIndex };
        const cell = row[columnIndex];
        return (
          <View key={name} className={columnIndex === 0 ? labelCellClasses : 'flex-1'}>
            <FormInput
              {...VERBATIM_INPUT_PROPS}
              ref={columnIndex === focusedColumnIndex ? focusedInputRef : undefined}
              aria-label={t(`segmentEditor.table.${name}Cell`, { rowNumber })}
              placeholder={t(`segmentEditor.table.${name}`)}
              value={cell}
              scrollEnabled={false}
              returnKeyType="next"
              submitBehavior="submit"
              onFocus={() => onFocusCell(address)}
              onChangeText={(text) => onChangeCell(address, text)}
              onSubmitEditing={() => onSubmitCell(address)}
              className={clsx(
                'min-h-12 grow py-3.5 pl-3.5 text-[15px]',
                columnIndex === 0 && 'pr-1.5',
              )}
            />
            {isCellTooLong(cell) && (
              <View className="px-3.5 pb-2">
                <CharacterCounter text={cell} limit={LIMITS.tableCellMaxLength} />
              </View>
            )}
          </View>
        );
      })}
      <IconButton
        icon="remove-circle-outline"
        color="muted"
        label={t('segmentEditor.table.removeRow', { rowNumber })}
        onPress={() => onRemove(rowIndex)}
        className="mt-0.5"
      />
    </View>
  );
});
