import { boardEditsSlice, boardEditStarted } from '@/store/boardEditsSlice';
import { itemBecameUnavailable, itemDeleted } from '@/store/itemActions';
import { ownedItemsListed } from '@/store/ownedItemsSlice';
import { sessionEnded } from '@/store/sessionSlice';

import { buildAuthor, buildItem } from '../factories';

const board = buildItem({
  id: 'board',
  author: buildAuthor({ id: 'ann' }),
  version: 3,
  segments: [{ id: 'a', position: 0, type: 'text', text: 'Welcome' }],
});
const editingState = boardEditsSlice.reducer({}, boardEditStarted(board));

test('stores an edit in the format that later releases must read', () => {
  const segments = [{ id: 'a', type: 'text', text: 'Welcome' }];

  expect(editingState).toEqual({
    board: {
      ownerId: 'ann',
      segments,
      base: { version: 3, segments },
      remote: null,
      sentSegments: null,
    },
  });
});

test.each([
  ['its account is deleted', sessionEnded({ userId: 'ann', reason: 'account_deleted' })],
  ['its Board is deleted', itemDeleted('board')],
  [
    'a moderator removes its Board',
    ownedItemsListed({ ownerId: 'ann', items: [{ id: 'board', status: 'removed' }] }),
  ],
])('drops an edit when %s', (_event, action) => {
  expect(boardEditsSlice.reducer(editingState, action)).toEqual({});
});

test.each([
  ['the session expires', sessionEnded({ userId: 'ann', reason: 'expired' })],
  ['the user signs out', sessionEnded({ userId: 'ann', reason: 'signed_out' })],
  ['another account is deleted', sessionEnded({ userId: 'bo', reason: 'account_deleted' })],
  ['a read is refused, which an expired token also causes', itemBecameUnavailable('board')],
])('keeps an edit when %s', (_event, action) => {
  expect(boardEditsSlice.reducer(editingState, action)).toBe(editingState);
});
