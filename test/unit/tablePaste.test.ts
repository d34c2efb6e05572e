import { applyCellInput } from '@/features/segments/editor/forms/tablePaste';

const FIRST_CELL = { rowIndex: 0, columnIndex: 0 };

test.each([
  [
    'Windows line ends',
    'a\t1\r\nb\t2\r\n',
    [
      ['a', '1'],
      ['b', '2'],
    ],
  ],
  [
    'blank rows',
    'a\t1\n\t\n\nb\t2',
    [
      ['a', '1'],
      ['b', '2'],
    ],
  ],
  [
    'empty cells',
    '\t1\nb\t',
    [
      ['', '1'],
      ['b', ''],
    ],
  ],
  ['a quoted cell of two lines', 'a\t"say ""hi""\ntwice"\n', [['a', 'say "hi"\ntwice']]],
  ['quotes that are part of the text', '"a"\t5" nail', [['"a"', '5" nail']]],
  ['more than two columns', 'Mon\t9:00\tRoom 4', [['Mon', '9:00, Room 4']]],
])('fills rows from a paste with %s', (_description, text, expectedRows) => {
  expect(applyCellInput([['', '']], FIRST_CELL, text)).toEqual(expectedRows);
});

test('inserts pasted rows above a row that has text', () => {
  const rows = applyCellInput(
    [
      ['', ''],
      ['c', '3'],
    ],
    FIRST_CELL,
    'a\t1\nb\t2',
  );

  expect(rows).toEqual([
    ['a', '1'],
    ['b', '2'],
    ['c', '3'],
  ]);
});

test('fills a pasted column down beside existing labels', () => {
  const rows = applyCellInput(
    [
      ['a', ''],
      ['b', ''],
    ],
    { rowIndex: 0, columnIndex: 1 },
    '1\n2',
  );

  expect(rows).toEqual([
    ['a', '1'],
    ['b', '2'],
  ]);
});

test('does not split a cell of two lines when it is edited', () => {
  const rows = applyCellInput([['a\nb', '']], FIRST_CELL, 'a\nbc');

  expect(rows).toEqual([['a\nbc', '']]);
});
