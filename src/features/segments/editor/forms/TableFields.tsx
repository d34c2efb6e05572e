import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { InlineMessage } from '@/components/InlineMessage';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useToast } from '@/components/Toast';
import { LIMITS } from '@/services/generated/constants';
import type { TableRow } from '@/store/editableSegment';

import { useStableCallback } from '../useStableCallback';
import { applyCellInput, type CellAddress } from './tablePaste';
import { TableRowFields } from './TableRowFields';

// The Done button and its note lie between the focused cell and the keyboard.
const KEYBOARD_CLEARANCE = 140;

interface TableFieldsProps {
  rows: TableRow[];
  onChange: (rows: TableRow[]) => void;
}

export function TableFields({ rows, onChange }: TableFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [focusedCell, setFocusedCell] = useState<CellAddress | null>({
    rowIndex: 0,
    columnIndex: 0,
  });
  const isFull = rows.length >= LIMITS.tableMaxRows;

  function addRow(): void {
    onChange([...rows, ['', '']]);
    setFocusedCell({ rowIndex: rows.length, columnIndex: 0 });
  }

  const focusNextCell = useStableCallback(({ rowIndex, columnIndex }: CellAddress) => {
    if (columnIndex === 0) {
      setFocusedCell({ rowIndex, columnIndex: 1 });
    } else if (rowIndex + 1 < rows.length) {
      setFocusedCell({ rowIndex: rowIndex + 1, columnIndex: 0 });
    } else if (!isFull) {
      addRow();
    }
  });

  const changeCell = useStableCallback((address: CellAddress, text: string) => {
    // Some keyboards insert a line break for the return key instead of submitting.
    if (text === `${rows[address.rowIndex]?.[address.columnIndex]}\n`)
      return focusNextCell(address);

    const changedRows = applyCellInput(rows, address, text);
    if (changedRows.length <= LIMITS.tableMaxRows) return onChange(changedRows);
    showError(
      t('segmentEditor.table.pasteTooLong', {
        rowCount: changedRows.length,
        max: LIMITS.tableMaxRows,
      }),
    );
  });

  const removeRow = useStableCallback((rowIndex: number) => {
    setFocusedCell(null);
    onChange(rows.length > 1 ? rows.filter((_row, index) => index !== rowIndex) : [['', '']]);
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 8 }}
    >
      <InlineMessage icon="content-paste" message={t('segmentEditor.table.pasteHint')} />
      <View className="mt-1 overflow-hidden rounded-card border border-border bg-control">
        {rows.map((row, rowIndex) => (
          <TableRowFields
            key={rowIndex}
            row={row}
            rowIndex={rowIndex}
            focusedColumnIndex={focusedCell?.rowIndex === rowIndex ? focusedCell.columnIndex : null}
            onFocusCell={setFocusedCell}
            onChangeCell={changeCell}
            onSubmitCell={focusNextCell}
            onRemove={removeRow}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <TextButton
          icon="add"
          label={t('segmentEditor.table.addRow')}
          isDisabled={isFull}
          onPress={addRow}
        />
        <Text variant="detail" color="muted">
          {t('segmentEditor.table.rowUsage', { rowCount: rows.length, max: LIMITS.tableMaxRows })}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}
