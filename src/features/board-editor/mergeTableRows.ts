import { LIMITS } from '@/services/generated/constants';
import type { TableRow } from '@/store/editableSegment';

function isSameRow(first: TableRow, second: TableRow): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/**
 * Merges two edits of one table that changed different rows or appended rows. Returns null when
 * both changed one row or either removed one, because rows have no ids to align them by.
 * `sent` is this phone's save with an unknown outcome, which `remote` may include.
 */
export function mergeTableRows(
  base: TableRow[],
  local: TableRow[],
  remote: TableRow[],
  sent: TableRow[] = [],
): TableRow[] | null {
  const rows: TableRow[] = [];
  for (const [index, originalRow] of base.entries()) {
    const localRow = local[index];
    const remoteRow = remote[index];
    if (!localRow || !remoteRow) return null;

    const sentRow = sent[index];
    const baseRow = sentRow && isSameRow(sentRow, remoteRow) ? sentRow : originalRow;
    const isChangedLocally = !isSameRow(localRow, baseRow) && !isSameRow(localRow, remoteRow);
    if (isChangedLocally && !isSameRow(remoteRow, baseRow)) return null;
    rows.push(isChangedLocally ? localRow : remoteRow);
  }

  const remoteAdditions = remote.slice(base.length);
  const localAdditions = local
    .slice(base.length)
    .filter((row) => !remoteAdditions.some((remoteRow) => isSameRow(row, remoteRow)));
  rows.push(...remoteAdditions, ...localAdditions);
  return rows.length <= LIMITS.tableMaxRows ? rows : null;
}
