import { phraseOpened, recentPhrasesSlice } from '@/store/recentPhrasesSlice';
import { sessionEnded } from '@/store/sessionSlice';

const { reducer } = recentPhrasesSlice;

function buildEntry(itemId: string, overrides = {}) {
  return { itemId, phrase: `phrase of ${itemId}`, authorId: 'ann', seenVersion: 1, ...overrides };
}

function listItemIds(entries) {
  return entries.map(({ itemId }) => itemId).join('');
}

test('keeps the ten latest entries, newest first', () => {
  const entries = [...'abcdefghij'].map((itemId) => buildEntry(itemId));

  expect(listItemIds(reducer(entries, phraseOpened(buildEntry('k'))))).toBe('kabcdefghi');
});

test('keeps the seen version of an item that is opened again', () => {
  const entries = reducer([buildEntry('a')], phraseOpened(buildEntry('a', { seenVersion: 4 })));

  expect(entries).toMatchObject([{ seenVersion: 1 }]);
});

test('replaces the entry of a phrase that now opens another item', () => {
  const action = phraseOpened(buildEntry('b', { phrase: 'phrase of a' }));

  expect(listItemIds(reducer([buildEntry('a')], action))).toBe('b');
});

test.each([
  ['signed_out', 'b'],
  ['expired', 'ab'],
])('after a session ends as %s, keeps the entries %s', (reason, expectedItemIds) => {
  const entries = [buildEntry('a'), buildEntry('b', { authorId: 'jonas' })];

  const keptEntries = reducer(entries, sessionEnded({ userId: 'ann', reason }));

  expect(listItemIds(keptEntries)).toBe(expectedItemIds);
});
