import { mergeTableRows } from '@/features/board-editor/mergeTableRows';

/** Parses "a=1 b=2" into rows. */
function parseRows(notation) {
  return notation.split(' ').map((token) => token.split('='));
}

function mergeEdits(local, remote) {
  const rows = mergeTableRows(parseRows('a=1 b=2'), parseRows(local), parseRows(remote));
  return rows && rows.map((row) => row.join('=')).join(' ');
}

test.each([
  ['merges edits to different rows', 'a=L b=2', 'a=1 b=R', 'a=L b=R'],
  ['keeps the rows that each phone appended', 'a=1 b=2 c=L', 'a=1 b=2 d=R', 'a=1 b=2 d=R c=L'],
  ['keeps one copy of a row that both appended', 'a=L b=2 c=3', 'a=1 b=2 c=3', 'a=L b=2 c=3'],
  ['refuses different edits to one row', 'a=L b=2', 'a=R b=2', null],
  ['refuses when a row was removed', 'a=1', 'a=R b=2', null],
  ['refuses a result above 50 rows', `a=1 b=2${' c=L'.repeat(48)}`, 'a=1 b=2 d=R', null],
])('%s', (_title, local, remote, expectedRows) => {
  expect(mergeEdits(local, remote)).toBe(expectedRows);
});
