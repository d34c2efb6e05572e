import { itemBecameUnavailable } from '@/store/itemActions';
import { ownedItemsUnlisted } from '@/store/ownedItemsSlice';
import { segmentFormsSlice } from '@/store/segmentFormsSlice';
import { sessionEnded } from '@/store/sessionSlice';

const STATE = { board: { ownerId: 'ann', form: { id: 'a', type: 'text', text: 'Half a sent' } } };

test.each([
  ['a 404, which an expired token also gets', itemBecameUnavailable('board')],
  ['an expired session', sessionEnded({ userId: 'ann', reason: 'expired' })],
])('keeps half-typed text after %s', (_description, action) => {
  expect(Object.keys(segmentFormsSlice.reducer(STATE, action))).toEqual(['board']);
});

test.each([
  ['its Board', ownedItemsUnlisted({ itemIds: ['board'], now: 0 })],
  ['its account', sessionEnded({ userId: 'ann', reason: 'account_deleted' })],
])('deletes half-typed text with %s', (_description, action) => {
  expect(segmentFormsSlice.reducer(STATE, action)).toEqual({});
});
