import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAuthor, getTimestampInHours } from '../factories';
import { advanceClock, buildPublisherState, createOwnerServer } from '../ownerSetup';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const url = '/my-items';

function buildListing(state, note = null) {
  return { state, note, category: 'travel', language: 'en' };
}

async function renderOneItem(overrides = {}) {
  const { server, user, insertOwnItem } = createOwnerServer();
  const record = insertOwnItem({ title: 'Picnic', ...overrides });
  const view = await renderApp({ server, user, url });
  await screen.findByText('Picnic');
  return { ...view, record };
}

async function readStoredTitles() {
  const records = JSON.parse(await AsyncStorage.getItem('sayso:ownedItems'));
  return Object.values(records).map(({ title }) => title);
}

test('asks a signed-out user to sign in', async () => {
  await renderApp({ url });

  expect(screen.getByText('Your Posts and Boards live here')).toBeOnTheScreen();
});

test('invites a user without items to create one', async () => {
  const { server, user } = createOwnerServer();

  await renderApp({ server, user, url });

  expect(await screen.findByText('Create your first item.')).toBeOnTheScreen();
});

test('shows the phrase that this phone published, and the hint of any other', async () => {
  const { server, user, insertOwnItem } = createOwnerServer();
  const published = insertOwnItem({ phrase: 'quiet pine cabin' });
  insertOwnItem({ phrase: 'red lava monday' });

  await renderApp({ server, user, url, storedState: buildPublisherState(published) });

  expect(await screen.findByText('quiet pine cabin')).toBeOnTheScreen();
  expect(screen.getByText('re•••')).toBeOnTheScreen();
});

test('loads the list with one request', async () => {
  const { server } = await renderOneItem();

  expect(server.getRequests('listOwnedItems')).toHaveLength(1);
});

test.each([
  ['post', ''],
  ['board', '/edit'],
])('opens a %s at /items/<id>%s', async (kind, pathSuffix) => {
  const { record, getPathname } = await renderOneItem({ kind });

  await userEvent.press(screen.getByText('Picnic'));

  expect(getPathname()).toBe(`/items/${record.item.id}${pathSuffix}`);
});

test('deletes an item after confirmation', async () => {
  await renderOneItem();

  await pressButton('Actions for Picnic');
  await pressButton('Delete');
  await pressButton('Delete now');

  expect(await screen.findByText('Create your first item.')).toBeOnTheScreen();
});

test('deletes an item that a moderator removed', async () => {
  await renderOneItem({ status: 'removed' });

  await pressButton('Delete Picnic');
  await pressButton('Delete now');

  expect(await screen.findByText('Create your first item.')).toBeOnTheScreen();
});

test('a countdown tick does not re-render the rest of its row', async () => {
  await renderOneItem({ expiresAt: getTimestampInHours(0.5) });
  const titleProps = screen.getByText('Picnic').props;

  advanceClock(10);

  await screen.findByText('20 min left', {}, { timeout: 5000 });
  expect(screen.getByText('Picnic').props).toBe(titleProps);
});

describe('when the app starts offline', () => {
  async function renderOffline(overrides = {}) {
    const { server, user, insertOwnItem } = createOwnerServer();
    const record = insertOwnItem({ title: 'Picnic', phrase: 'quiet pine cabin', ...overrides });
    server.setOffline(true);
    await renderApp({ server, user, url, storedState: buildPublisherState(record) });
    await screen.findByText('You’re offline');
    return server;
  }

  test('shows the stored phrase', async () => {
    await renderOffline();

    expect(screen.getByText('quiet pine cabin')).toBeOnTheScreen();
  });

  test('opens the Share screen', async () => {
    await renderOffline();

    await pressButton('Share Picnic');

    expect(await screen.findByLabelText('Key-phrase: quiet pine cabin')).toBeOnTheScreen();
  });

  test('keeps the phrase on screen during a retry', async () => {
    const server = await renderOffline();
    server.setOffline(false);
    server.handlers.listOwnedItems = () => new Promise(() => {});

    await pressButton('Retry');

    await waitFor(() => expect(screen.queryByText('You’re offline')).toBeNull());
    expect(screen.getByText('quiet pine cabin')).toBeOnTheScreen();
  });

  test('omits an item that is past its expiry', async () => {
    await renderOffline({ expiresAt: getTimestampInHours(-1) });

    expect(screen.queryByText('Picnic')).toBeNull();
  });

  test('omits the items of another account', async () => {
    await renderOffline({ author: buildAuthor() });

    expect(screen.queryByText('Picnic')).toBeNull();
  });
});

describe('listings', () => {
  test.each([
    ['On Discover', { listing: buildListing('approved') }],
    ['Moderator’s note: Add a source.', { listing: buildListing('rejected', 'Add a source.') }],
    ['Removed by a moderator', { status: 'removed' }],
  ])('shows "%s"', async (text, overrides) => {
    await renderOneItem(overrides);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('sends a Post for review in the chosen category and language', async () => {
    const { record } = await renderOneItem();

    await pressButton('Actions for Picnic');
    await pressButton('Request Discover listing');
    await userEvent.press(await screen.findByRole('radio', { name: 'Food' }));
    await userEvent.press(screen.getByRole('radio', { name: '中文' }));
    await pressButton('Send for review');

    await screen.findByText('In review');
    expect(record.listing).toMatchObject({ category: 'food', language: 'zh' });
  });

  test('withdraws a listing', async () => {
    await renderOneItem({ listing: buildListing('approved') });

    await pressButton('Actions for Picnic');
    await pressButton('Withdraw from Discover');
    await pressButton('Withdraw');

    await screen.findByText('Withdrawn from Discover');
    expect(screen.queryByText('On Discover')).toBeNull();
  });

  test('offers no listing for a Board', async () => {
    await renderOneItem({ kind: 'board' });

    await pressButton('Actions for Picnic');

    await screen.findByText('Share again');
    expect(screen.queryByText('Request Discover listing')).toBeNull();
  });
});

describe('Expired today', () => {
  /** The phone's record says that the last item has just expired; `changeOnServer` may disagree. */
  async function renderExpiredTab(changeOnServer = () => {}) {
    const { server, user, insertOwnItem } = createOwnerServer();
    for (const title of ['First', 'Second']) insertOwnItem({ title });
    const record = insertOwnItem({ title: 'Picnic', expiresAt: getTimestampInHours(0) });
    const storedState = buildPublisherState(record);
    changeOnServer({ server, record });

    await renderApp({ server, user, url, storedState });
    await userEvent.press(screen.getByRole('radio', { name: 'Expired today' }));
  }

  test('shows the title of an item that the server no longer has', async () => {
    await renderExpiredTab();

    expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  });

  test('omits a Board that another phone extended, even beyond the first page', async () => {
    await renderExpiredTab(({ record }) => (record.item.expiresAt = getTimestampInHours(24)));

    await waitFor(async () => expect(await readStoredTitles()).toHaveLength(3));
    expect(screen.getByText('Nothing expired today')).toBeOnTheScreen();
  });

  test('shows nothing as expired before the server has confirmed it', async () => {
    await renderExpiredTab(({ server }) => server.setOffline(true));

    await screen.findByText('You’re offline');
    expect(screen.queryByText('Picnic')).toBeNull();
  });
});

test.each([
  ['was deleted on another phone', 5],
  ['expired before today', -25],
])('forgets an item that %s, without My items being opened', async (_reason, expiresInHours) => {
  const { server, user, insertOwnItem } = createOwnerServer();
  const kept = insertOwnItem({ title: 'Kept' });
  const gone = insertOwnItem({ title: 'Gone', expiresAt: getTimestampInHours(expiresInHours) });
  server.state.items.pop();

  await renderApp({ server, user, storedState: buildPublisherState(kept, gone) });

  await waitFor(async () => expect(await readStoredTitles()).toEqual(['Kept']));
});

test('forgets the expired item of an account that was signed in earlier', async () => {
  const { server, user, insertOwnItem } = createOwnerServer();
  const kept = insertOwnItem({ title: 'Kept' });
  const gone = server.insertItem({ title: 'Gone', expiresAt: getTimestampInHours(-25) });

  await renderApp({ server, user, storedState: buildPublisherState(kept, gone) });

  await waitFor(async () => expect(await readStoredTitles()).toEqual(['Kept']));
});
