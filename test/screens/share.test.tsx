import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { QrCode } from '@/features/share/components/QrCode';

import { buildPublisherState, createOwnerServer } from '../ownerSetup';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

async function renderShareScreen({
  phrase = 'amber river maple',
  isPublisher = true,
  query = '',
  isOffline = false,
} = {}) {
  const { server, user, insertOwnItem } = createOwnerServer();
  const record = insertOwnItem({ phrase });
  server.setOffline(isOffline);

  return renderApp({
    server,
    user,
    url: `/items/${record.item.id}/share${query}`,
    storedState: isPublisher ? buildPublisherState(record) : {},
  });
}

async function submitPhrase(phrase) {
  fireEvent.changeText(await screen.findByLabelText('Key-phrase'), phrase);
  await pressButton('Continue');
}

test('announces an item that was just published', async () => {
  await renderShareScreen({ query: '?published=1' });

  expect(await screen.findByRole('heading', { name: 'It’s live' })).toBeOnTheScreen();
});

test('spells out a preset lifetime', async () => {
  await renderShareScreen();

  expect(await screen.findByText('Disappears in 24 hours')).toBeOnTheScreen();
});

test('lets a signed-out recipient pass the phrase on', async () => {
  const { server } = createOwnerServer();
  server.insertItem({ phrase: 'amber river maple' });
  await renderApp({ server });
  fireEvent.changeText(screen.getByLabelText('Key-phrase'), 'amber river maple');
  await pressButton('Open');

  await pressButton('Share');

  expect(await screen.findByLabelText('Key-phrase: amber river maple')).toBeOnTheScreen();
});

test('encodes the item link in the QR code', async () => {
  await renderShareScreen();

  await screen.findByLabelText('Key-phrase: amber river maple');

  expect(screen.UNSAFE_getByType(QrCode.type).props.value).toBe(
    'sayso://open#amber%20river%20maple',
  );
});

test('omits the QR code for a phrase that is too long to scan', async () => {
  await renderShareScreen({ phrase: `one two ${'🌲'.repeat(248)}` });

  await screen.findByText('one');

  expect(screen.queryByLabelText('QR code that opens this item')).toBeNull();
});

test('copies the phrase while offline', async () => {
  await renderShareScreen({ isOffline: true });

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('amber river maple');
});

test('hands the phrase and its link to the system share sheet', async () => {
  const { dependencies } = await renderShareScreen();

  await pressButton('Share');

  expect(dependencies.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/\namber river maple\n.*\nsayso:\/\/open#amber%20river%20maple$/s),
  );
});

test('stops offering the phrase of an item that is gone', async () => {
  const { server, user, insertOwnItem } = createOwnerServer();
  const record = insertOwnItem();
  server.state.items.length = 0;

  await renderApp({
    server,
    user,
    url: `/items/${record.item.id}/share`,
    storedState: buildPublisherState(record),
  });

  expect(await screen.findByText('Nothing found or expired.')).toBeOnTheScreen();
});

test('does not ask offline for the phrase of a removed item', async () => {
  const { server, user, insertOwnItem } = createOwnerServer();
  const record = insertOwnItem();
  const storedState = buildPublisherState(record);
  Object.assign(storedState.ownedItems[record.item.id], { status: 'removed', phrase: null });
  server.setOffline(true);

  await renderApp({ server, user, url: `/items/${record.item.id}/share`, storedState });

  expect(await screen.findByText('Nothing found or expired.')).toBeOnTheScreen();
});

test('does not show a phrase that another account published from this phone', async () => {
  const { server, user } = createOwnerServer();
  const record = server.insertItem({
    listing: { state: 'approved', category: 'travel', language: 'en', note: null },
  });

  await renderApp({
    server,
    user,
    url: `/items/${record.item.id}/share`,
    storedState: buildPublisherState(record),
  });

  expect(await screen.findByText('Only its key-phrase shares it')).toBeOnTheScreen();
});

describe('on a phone that did not publish the item', () => {
  test('shows the hint', async () => {
    await renderShareScreen({ isPublisher: false });

    expect(await screen.findByText('It starts with “am”.')).toBeOnTheScreen();
  });

  test('shows the phrase once a lookup has verified it', async () => {
    await renderShareScreen({ isPublisher: false });

    await submitPhrase(' Amber  River maple');

    expect(await screen.findByLabelText('Key-phrase: amber river maple')).toBeOnTheScreen();
  });

  test('refuses the phrase of another item', async () => {
    const { server } = await renderShareScreen({ isPublisher: false });
    server.insertItem({ phrase: 'amber lake birch' });

    await submitPhrase('amber lake birch');

    expect(await screen.findByText('That isn’t this item’s key-phrase.')).toBeOnTheScreen();
  });

  test('disables Continue during the lookup cooldown', async () => {
    const { server } = await renderShareScreen({ isPublisher: false });
    server.failNextRequest('lookUpItem', 429, 'rate_limited', { retryAfterSec: 45 });

    await submitPhrase('amber lake birch');

    await screen.findByText(/^Too many tries/);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});
