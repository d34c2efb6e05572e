import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAuthor } from '../factories';
import { createFakeDraftFiles } from '../fakes/createFakeDraftFiles';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { setIsOnline } from '../mocks/expoNetwork';
import { renderApp } from '../renderApp';
import { BOARD_ID, DRAFT_FILE_PATH, STORED_RELEASE_1, USER_ID } from '../storedRelease1';
import { fillFields, pressButton } from '../userActions';

/** Starts the app on the stored data. The server holds the account and its Board. */
async function renderStoredApp(url: string, { isOffline = false } = {}) {
  const server = createFakeServer();
  const user = server.insertUser({ id: USER_ID });
  server.insertItem({
    id: BOARD_ID,
    kind: 'board',
    title: 'Lakeside cabin guide',
    phrase: 'quiet pine cabin',
    author: buildAuthor(user),
    segments: [{ id: 'checkout', position: 0, type: 'text', text: 'Check out by ten.' }],
  });
  server.setOffline(isOffline);
  const storedState = parseSlices(Object.entries(STORED_RELEASE_1));
  const dependencies = { draftFiles: createFakeDraftFiles([DRAFT_FILE_PATH]) };
  return renderApp({ server, user, url, storedState, dependencies });
}

function parseSlices(entries) {
  return Object.fromEntries(
    entries.map(([key, json]) => [key.replace('sayso:', ''), JSON.parse(json)]),
  );
}

async function readSlices() {
  return parseSlices(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('the data of release 1.0', () => {
  test('is written back whole, with no slice that is not pinned', async () => {
    await renderStoredApp('/profile', { isOffline: true });

    await userEvent.press(screen.getByRole('radio', { name: 'Light' }));

    await waitFor(async () =>
      expect(await readSlices()).toEqual({
        ...parseSlices(Object.entries(STORED_RELEASE_1)),
        preferences: { theme: 'light', language: 'en' },
      }),
    );
  });

  test.each([
    ['the account', '/profile', ['Ann Lee', 'ann@example.com']],
    ['blocked authors', '/settings/blocked-authors', ['Quick Prizes']],
    ['recent phrases', '/', ['Lakeside cabin guide', /quiet pine cabin/]],
    [
      'the draft’s segments',
      '/draft/preview',
      ['Saturday picnic', 'Meet at the north gate.', 'Lakeside-5G', 'Trail tour', '入住指南.pdf'],
    ],
  ])('shows %s while offline', async (_name, url, texts) => {
    await renderStoredApp(url, { isOffline: true });

    for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('selects the stored theme', async () => {
    await renderStoredApp('/profile');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  test('reopens the half-typed segment', async () => {
    await renderStoredApp('/draft/content');

    expect(await screen.findByDisplayValue('Bring a bla')).toBeOnTheScreen();
  });

  test('shows the phrase of an own item', async () => {
    await renderStoredApp('/my-items');

    expect(await screen.findByText('quiet pine cabin')).toBeOnTheScreen();
  });

  test('saves the pending Board edit', async () => {
    const { server } = await renderStoredApp('/');

    await waitFor(() =>
      expect(server.getRequests('replaceSegments')[0]?.body).toEqual({
        expectedVersion: 1,
        segments: [{ id: 'checkout', type: 'text', text: 'Check out by noon.' }],
      }),
    );
  });

  test('publishes the draft with its settings, its upload and the device id', async () => {
    const { server } = await renderStoredApp('/draft/details');

    await pressButton('Publish');

    await waitFor(() =>
      expect(server.getRequests('publishItem')[0]).toMatchObject({
        headers: { 'x-device-id': '44444444-4444-4444-8444-444444444444' },
        body: {
          kind: 'post',
          phrase: 'amber river maple lantern',
          lifetimeHours: 72,
          listing: { category: 'travel', language: 'en' },
          commentsEnabled: false,
          segments: [
            { text: 'Meet at the north gate.' },
            { rows: [['Wi-Fi', 'Lakeside-5G']] },
            { youtubeId: 'abcdefghijk', startSec: 90 },
            { mediaId: '55555555-5555-4555-8555-555555555555' },
          ],
        },
      }),
    );
  });
});

test('signing out forgets the account’s phrases and keeps its draft', async () => {
  await renderStoredApp('/profile', { isOffline: true });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  await waitFor(async () => expect(JSON.stringify(await readSlices())).not.toMatch('pine cabin'));
  expect((await readSlices()).drafts[USER_ID].title).toBe('Saturday picnic');
});

test('a pending Board edit that the server refuses does not interrupt a reader', async () => {
  const { server, dependencies } = await renderStoredApp('/', { isOffline: true });
  server.failNextRequest('replaceSegments', 401, 'unauthorized');

  server.setOffline(false);
  act(() => setIsOnline(false));
  act(() => setIsOnline(true));

  await waitFor(async () => expect(await dependencies.tokenStorage.getToken()).toBeNull());
  expect(screen).toHavePathname('/');
});

describe('account deletion', () => {
  async function submitDeletion(confirmation: string) {
    await pressButton('Delete account');
    fillFields({ 'Type “DELETE” to confirm': confirmation });
    await pressButton('Delete my account');
  }

  test('stays disabled until DELETE is typed', async () => {
    await renderStoredApp('/profile');

    await submitDeletion('DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('returns to Open', async () => {
    await renderStoredApp('/profile');

    await submitDeletion('delete ');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  test('leaves only the phone’s own settings in storage', async () => {
    const { server } = await renderStoredApp('/profile', { isOffline: true });
    server.handlers.replaceSegments = () => new Promise(() => {});
    server.setOffline(false);

    await submitDeletion('DELETE');

    await waitFor(async () =>
      expect(await readSlices()).toEqual({
        account: { user: null },
        blockedAuthors: { 'blocked-author': { id: 'blocked-author', displayName: 'Quick Prizes' } },
        boardEdits: {},
        cancelledUploads: [],
        device: { id: '44444444-4444-4444-8444-444444444444' },
        drafts: {},
        ownedItems: {},
        preferences: { theme: 'dark', language: 'en' },
        recentPhrases: [],
        segmentForms: {},
        uploadedMedia: {},
      }),
    );
  });

  test('deletes the draft’s files', async () => {
    const { dependencies } = await renderStoredApp('/profile');

    await submitDeletion('DELETE');

    await waitFor(() => expect(dependencies.draftFiles.listPaths()).toEqual([]));
  });

  test('keeps the draft when the server cannot be reached', async () => {
    await renderStoredApp('/profile', { isOffline: true });

    await submitDeletion('DELETE');

    await screen.findByText('You’re offline');
    expect((await readSlices()).drafts[USER_ID].title).toBe('Saturday picnic');
  });
});
