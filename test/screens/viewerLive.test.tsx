import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { synchronizeServerClock } from '@/utils/serverClock';

import { getTimestampInHours } from '../factories';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { renderApp } from '../renderApp';
import {
  buildMediaSegment,
  buildRecentPhrase,
  editBoard,
  pullToRefresh,
  renderViewer,
  setAppState,
} from '../viewerFixtures';

/** A Board whose long poll never answers, so that only a refresh can bring a change. */
function renderBoardWithoutLiveChanges() {
  const server = createFakeServer();
  server.handlers.waitForItemChange = () => new Promise(() => {});
  return renderViewer({ kind: 'board' }, { server });
}

function setServerClockOffset(hours: number) {
  synchronizeServerClock(getTimestampInHours(hours));
}

afterEach(() => {
  setServerClockOffset(0);
  return setAppState('active');
});

describe('refreshing', () => {
  test('shows a change and "Updated" on pull-to-refresh', async () => {
    const { record } = await renderBoardWithoutLiveChanges();
    editBoard(record, 'South gate instead.');

    await pullToRefresh();

    expect(await screen.findByText('South gate instead.')).toBeOnTheScreen();
    expect(screen.getByText('Updated')).toBeOnTheScreen();
  });

  test('keeps "Updated" through a refresh that brings no change', async () => {
    const { record } = await renderBoardWithoutLiveChanges();
    editBoard(record, 'South gate instead.');
    await pullToRefresh();
    await screen.findByText('Updated');

    await pullToRefresh();

    expect(screen.getByText('Updated')).toBeOnTheScreen();
  });

  test('refreshes when the screen regains focus', async () => {
    const { record } = await renderBoardWithoutLiveChanges();
    act(() => router.push('/scan'));
    editBoard(record, 'South gate instead.');

    act(() => router.back());

    expect(await screen.findByText('South gate instead.')).toBeOnTheScreen();
  });

  test('refreshes when the app returns to the foreground', async () => {
    const { record } = await renderBoardWithoutLiveChanges();
    await setAppState('background');
    editBoard(record, 'South gate instead.');

    await setAppState('active');

    expect(await screen.findByText('South gate instead.')).toBeOnTheScreen();
  });

  test('keeps the content beside the offline banner', async () => {
    const { server } = await renderBoardWithoutLiveChanges();
    server.setOffline(true);

    await pullToRefresh();

    await screen.findByText('You’re offline');
    expect(screen.getByText('Meet at the north gate.')).toBeOnTheScreen();
  });

  test('shows "Updated" for an edit since the previous visit', async () => {
    const server = createFakeServer();
    const record = server.insertItem({ kind: 'board', version: 3 });
    const recentPhrases = [buildRecentPhrase(record, { seenVersion: 2 })];

    await renderApp({ server, url: `/items/${record.item.id}`, storedState: { recentPhrases } });

    expect(await screen.findByText('Updated')).toBeOnTheScreen();
  });
});

describe('live changes', () => {
  test('announces an edit without a refresh', async () => {
    const { record } = await renderViewer({ kind: 'board' });

    editBoard(record, 'South gate instead.');

    await screen.findByText('South gate instead.');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Updated');
  });

  test('shows an extension without "Updated"', async () => {
    const { record } = await renderViewer({ kind: 'board' });

    record.item.expiresAt = getTimestampInHours(72);

    await screen.findByText('3d left');
    expect(screen.queryByText('Updated')).toBeNull();
  });

  test('reconnects and catches up after an outage', async () => {
    const server = createFakeServer();
    server.failNextRequest('waitForItemChange', 503, 'service_unavailable');
    const { record } = await renderViewer({ kind: 'board' }, { server });
    server.setOffline(true);
    await screen.findByText('Reconnecting…');
    editBoard(record, 'South gate instead.');

    server.setOffline(false);

    await screen.findByText('South gate instead.');
    expect(screen.queryByText('Reconnecting…')).toBeNull();
  });

  test('aborts the long poll in the background', async () => {
    const server = createFakeServer();
    const signals = [];
    server.handlers.waitForItemChange = ({ signal }) => new Promise(() => signals.push(signal));
    await renderViewer({ kind: 'board' }, { server });
    await waitFor(() => expect(signals).toHaveLength(1));

    await setAppState('background');

    expect(signals.map(({ aborted }) => aborted)).toEqual([true]);
  });
});

describe('an item that ends', () => {
  test('clears a Viewer whose item is removed', async () => {
    const { record } = await renderViewer();

    record.status = 'removed';

    await screen.findByText('Nothing found or expired.');
    expect(screen.queryByText('Meet at the north gate.')).toBeNull();
  });

  test('leaves no photo, PDF or recent entry on the phone', async () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');
    const { record, dependencies } = await renderViewer({ segments: [buildMediaSegment('pdf')] });

    record.status = 'removed';

    await screen.findByText('Nothing found or expired.');
    expect(clearMemoryCache).toHaveBeenCalled();
    expect(dependencies.pdfViewer.deleteItemPdfs).toHaveBeenCalledWith(record.item.id);
    await waitFor(async () => expect(await AsyncStorage.getItem('sayso:recentPhrases')).toBe('[]'));
  });

  test('clears a Post at its expiry while offline', async () => {
    const { server } = await renderViewer();
    server.setOffline(true);

    setServerClockOffset(26);

    expect(await screen.findByText('Nothing found or expired.')).toBeOnTheScreen();
  });

  test('brings back a Board that was extended unnoticed', async () => {
    const { record } = await renderBoardWithoutLiveChanges();
    record.item.expiresAt = getTimestampInHours(97);

    setServerClockOffset(25);

    expect(await screen.findByText('3d left')).toBeOnTheScreen();
  });

  test('lets the owner delete it from the menu', async () => {
    const server = createFakeServer();
    const user = server.insertUser();
    await renderViewer({ author: user }, { server, user });

    await userEvent.press(screen.getByRole('button', { name: 'More actions' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Delete now' }));

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(server.getRequests('deleteItem')).toHaveLength(1);
  });
});

test('a countdown tick re-renders only the countdown', async () => {
  await renderViewer({ expiresAt: getTimestampInHours(50 / 3600) });
  const countdown = screen.getByText(/s left$/).props.children;
  const getRenderedProps = () => [
    screen.getByRole('heading', { name: 'Saturday picnic' }).props,
    screen.getByText('Meet at the north gate.').props,
  ];
  const [titleProps, textProps] = getRenderedProps();

  await waitFor(() => expect(screen.queryByText(countdown)).toBeNull());

  // Every render creates a new props object.
  expect(getRenderedProps()[0] === titleProps).toBe(true);
  expect(getRenderedProps()[1] === textProps).toBe(true);
});
