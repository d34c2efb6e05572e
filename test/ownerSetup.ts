import { buildAuthor } from './factories';
import { createFakeServer } from './fakeServer/createFakeServer';

/** A fake server with one account, and a function that inserts that account's items. */
export function createOwnerServer() {
  const server = createFakeServer();
  const user = server.insertUser();
  const insertOwnItem = (overrides = {}) =>
    server.insertItem({ author: buildAuthor(user), ...overrides });

  return { server, user, insertOwnItem };
}

/** The stored state of the phone that published `records`. */
export function buildPublisherState(...records) {
  const entries = records.map(({ item: { id, author, kind, title, expiresAt }, phrase }) => [
    id,
    { id, ownerId: author.id, kind, title, expiresAt, status: 'live', phrase, phraseHint: null },
  ]);
  return { ownedItems: Object.fromEntries(entries) };
}

let clockSpy;
afterEach(() => clockSpy?.mockRestore());

/** Moves the clock of the app and of the fake server forward for the rest of the test. */
export function advanceClock(minutes: number) {
  clockSpy = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => new Date().getTime() + minutes * 60_000);
}
