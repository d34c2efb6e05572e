import type { TableRow } from '@/store/editableSegment';

export interface CellAddress {
  rowIndex: number;
  columnIndex: 0 | 1;
}

// A spreadsheet quotes a cell only when it holds a tab or a line break, and doubles its quotes.
const CELL_PATTERN = /(?:"((?:[^"\t\n]|"")*[\t\n](?:[^"]|"")*)"|([^\t\n]*))(\t|\n|$)/g;

function parseTabSeparatedText(text: string): string[][] {
  const rows: string[][] = [];
  let cells: string[] = [];
  for (const [, quotedCell, plainCell = '', separator] of text
    .replace(/\r\n?/g, '\n')
    .matchAll(CELL_PATTERN)) {
    cells.push(quotedCell?.replaceAll('""', '"') ?? plainCell);
    if (separator === '\t') continue;
    if (cells.some((cell) => cell.trim() !== '')) rows.push(cells);
    cells = [];
  }
  return rows;
}

function countSeparators(text: string): number {
  return text.match(/[\t\r\n]/g)?.length ?? 0;
}

function setCell(row: TableRow, columnIndex: 0 | 1, text: string): TableRow {
  return columnIndex === 0 ? [text, row[1]] : [row[0], text];
}

/** Fills empty cells from `start` downwards, and inserts a row wherever it would overwrite text. */
function pasteRows(rows: TableRow[], start: CellAddress, pastedRows: string[][]): TableRow[] {
  const isSingleColumn = pastedRows.every((cells) => cells.length === 1);
  const result = [...rows];

  pastedRows.forEach(([firstCell = '', ...otherCells], offset) => {
    const rowIndex = start.rowIndex + offset;
    const existingText = isSingleColumn
      ? result[rowIndex]?.[start.columnIndex]
      : result[rowIndex]?.join('');
    if (existingText !== '') result.splice(rowIndex, 0, ['', '']);

    result[rowIndex] = isSingleColumn
      ? setCell(result[rowIndex] ?? ['', ''], start.columnIndex, firstCell)
      : [firstCell, otherCells.filter(Boolean).join(', ')];
  });
  return result;
}

/** Sets a cell's text. Text that gained tabs or line breaks was pasted, and fills several cells. */
export function applyCellInput(rows: TableRow[], address: CellAddress, text: string): TableRow[] {
  const { rowIndex, columnIndex } = address;
  const isPaste = countSeparators(text) > countSeparators(rows[rowIndex]?.[columnIndex] ?? '');
  const editedRows = rows.map((row, index) =>
    index === rowIndex ? setCell(row, columnIndex, isPaste ? '' : text) : row,
  );
  return isPaste ? pasteRows(editedRows, address, parseTabSeparatedText(text)) : editedRows;
}
