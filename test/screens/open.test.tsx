import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { getTimestampInHours } from '../factories';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { permissionStatuses } from '../mocks/expoCamera';
import { renderApp } from '../renderApp';
import { buildRecentPhrase } from '../viewerFixtures';

async function submitPhrase(phrase: string) {
  fireEvent.changeText(screen.getByLabelText('Key-phrase'), phrase);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
}

async function renderWithPost(options = {}) {
  const server = createFakeServer();
  const record = server.insertItem();
  return { ...(await renderApp({ server, ...options })), record };
}

async function readStoredEntries() {
  return JSON.parse(await AsyncStorage.getItem('sayso:recentPhrases'));
}

function findContent() {
  return screen.findByText('Meet at the north gate.');
}

describe('typing a phrase', () => {
  test('shows the content from the lookup alone', async () => {
    const { server } = await renderWithPost();
    const neverRespond = () => new Promise(() => {});
    Object.assign(server.handlers, { getItem: neverRespond, waitForItemChange: neverRespond });

    await submitPhrase(' Blue  River seven ');

    await findContent();
    expect(server.getRequests('lookUpItem')).toMatchObject([
      { body: { phrase: 'blue river seven' } },
    ]);
  });

  test('opens a pasted link', async () => {
    await renderWithPost();

    await submitPhrase('sayso://open#blue%20river%20seven');

    expect(await findContent()).toBeOnTheScreen();
  });

  test('says that an unknown phrase matches nothing', async () => {
    await renderWithPost();

    await submitPhrase('green river seven');

    expect(await screen.findByText('Nothing found or expired.')).toBeOnTheScreen();
  });

  test('spends no lookup on an empty field', async () => {
    const { server } = await renderWithPost();

    await submitPhrase('  ');

    await screen.findByText('Type the phrase you were given.');
    expect(server.getRequests('lookUpItem')).toEqual([]);
  });

  test('disables Open until the cooldown has ended', async () => {
    const { server } = await renderWithPost();
    server.failNextRequest('lookUpItem', 429, 'rate_limited', { retryAfterSec: 3 });

    await submitPhrase('blue river seven');

    await screen.findByText(/You can try again in [123] s/);
    expect(screen.getByRole('button', { name: 'Open' })).toBeDisabled();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Open' })).toBeEnabled(), {
      timeout: 10_000,
    });
  });

  test('opens the phrase on Retry after being offline', async () => {
    const { server } = await renderWithPost();
    server.setOffline(true);
    await submitPhrase('blue river seven');
    await screen.findByText('You’re offline');

    server.setOffline(false);
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await findContent()).toBeOnTheScreen();
  });
});

describe('recent phrases', () => {
  test('stores an opened phrase in the released format', async () => {
    const server = createFakeServer();
    const { item } = server.insertItem({ expiresAt: '2099-01-01T00:00:00.000Z' });
    await renderApp({ server });

    await submitPhrase('blue river seven');

    await waitFor(async () =>
      expect(await readStoredEntries()).toEqual([
        {
          itemId: item.id,
          itemToken: item.itemToken,
          authorId: item.author.id,
          phrase: 'blue river seven',
          title: 'Saturday picnic',
          kind: 'post',
          expiresAt: '2099-01-01T00:00:00.000Z',
          openedAt: expect.any(String),
          seenVersion: 1,
        },
      ]),
    );
  });

  test('reopens an entry by its token, not by its phrase', async () => {
    const server = createFakeServer();
    const record = server.insertItem();
    await renderApp({ server, storedState: { recentPhrases: [buildRecentPhrase(record)] } });

    await userEvent.press(screen.getByText('Saturday picnic'));

    await findContent();
    expect(server.getRequests('lookUpItem')).toEqual([]);
  });

  test('clears the list after a confirmation', async () => {
    const server = createFakeServer();
    const recentPhrases = [buildRecentPhrase(server.insertItem())];
    await renderApp({ server, storedState: { recentPhrases } });

    await userEvent.press(screen.getByRole('button', { name: 'Clear' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Clear list' }));

    await waitFor(async () => expect(await readStoredEntries()).toEqual([]));
  });

  test.each([
    { kind: 'board', isOffline: false },
    { kind: 'post', isOffline: true },
  ])(
    'drops a $kind that expired while the app was closed (offline: $isOffline)',
    async ({ kind, isOffline }) => {
      const server = createFakeServer();
      const record = server.insertItem({ kind, expiresAt: getTimestampInHours(-1) });
      server.setOffline(isOffline);

      await renderApp({ server, storedState: { recentPhrases: [buildRecentPhrase(record)] } });

      await waitFor(async () => expect(await readStoredEntries()).toEqual([]));
    },
  );

  test('keeps a Board that was extended while the app was closed', async () => {
    const server = createFakeServer();
    const record = server.insertItem({ kind: 'board', expiresAt: getTimestampInHours(72) });
    const entry = buildRecentPhrase(record, { expiresAt: getTimestampInHours(-1) });

    await renderApp({ server, storedState: { recentPhrases: [entry] } });

    expect(await screen.findByText('blue river seven · 3d left')).toBeOnTheScreen();
  });

  test('deletes the PDFs that an earlier run left behind', async () => {
    const { dependencies } = await renderApp();

    expect(dependencies.pdfViewer.deleteAllPdfs).toHaveBeenCalledTimes(1);
  });
});

describe('links and QR codes', () => {
  test('opens a link from a cold start without the phrase in the navigation state', async () => {
    const url = redirectSystemPath({ path: 'sayso://open#blue%20river%20seven' });

    await renderWithPost({ url });

    await findContent();
    expect(JSON.stringify(screen.getRouterState())).not.toContain('river');
  });

  test('does not navigate for the redirect of Google sign-in', () => {
    expect(redirectSystemPath({ path: 'app.sayso:/oauthredirect?code=4/0Ab' })).toBeNull();
  });

  test('opens a link while the app is running', async () => {
    await renderWithPost();

    await act(async () => redirectSystemPath({ path: 'sayso://open#blue%20river%20seven' }));

    expect(await findContent()).toBeOnTheScreen();
  });

  test('opens a scanned code with one lookup, however many frames hold it', async () => {
    const { server } = await renderWithPost();
    await userEvent.press(screen.getByRole('button', { name: 'Scan a QR code' }));
    const { onBarcodeScanned } = (await screen.findByTestId('camera-view')).props;

    await act(async () => {
      onBarcodeScanned({ data: 'sayso://open#blue%20river%20seven' });
      onBarcodeScanned({ data: 'sayso://open#blue%20river%20seven' });
    });

    await findContent();
    expect(server.getRequests('lookUpItem')).toHaveLength(1);
  });

  test('refuses a code that is not a Sayso link', async () => {
    await renderApp({ url: '/scan' });

    fireEvent(screen.getByTestId('camera-view'), 'barcodeScanned', { data: 'https://example.com' });

    expect(screen.getByText('That isn’t a Sayso code.')).toBeOnTheScreen();
  });

  test('links to the system settings when the camera is denied', async () => {
    permissionStatuses.camera = 'denied';
    const { dependencies } = await renderApp({ url: '/scan' });

    await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(dependencies.openSettings).toHaveBeenCalledTimes(1);
  });
});
