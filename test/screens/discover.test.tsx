import { screen, userEvent } from '@testing-library/react-native';

import { buildAuthor } from '../factories';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { renderApp } from '../renderApp';

function insertListedPost(server, { category = 'travel', language = 'en', ...item }) {
  return server.insertItem({
    ...item,
    listing: { state: 'approved', category, language, note: null },
  });
}

test('shows listed Posts while signed out', async () => {
  const server = createFakeServer();
  insertListedPost(server, { title: 'Three days in the Dolomites' });

  await renderApp({ server, url: '/discover' });

  expect(await screen.findByText('Three days in the Dolomites')).toBeOnTheScreen();
});

test('filters Posts by category', async () => {
  const server = createFakeServer();
  insertListedPost(server, { title: 'Dolomites', category: 'travel' });
  insertListedPost(server, { title: 'Weeknight dal', category: 'food' });
  await renderApp({ server, url: '/discover' });

  await userEvent.press(screen.getByRole('radio', { name: 'Food' }));

  expect(await screen.findByText('Weeknight dal')).toBeOnTheScreen();
  expect(screen.queryByText('Dolomites')).toBeNull();
});

test('filters Posts by language without changing the interface language', async () => {
  const server = createFakeServer();
  insertListedPost(server, { title: '周末徒步路线', language: 'zh' });
  await renderApp({ server, url: '/discover' });

  await userEvent.press(screen.getByRole('radio', { name: '中文' }));

  expect(await screen.findByText('周末徒步路线')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Discover' })).toBeOnTheScreen();
});

test('says so when a category has no Posts', async () => {
  await renderApp({ url: '/discover' });

  expect(await screen.findByText('No posts in this category yet.')).toBeOnTheScreen();
});

test('loads Posts on Retry after being offline', async () => {
  const server = createFakeServer();
  insertListedPost(server, { title: 'Dolomites' });
  server.setOffline(true);
  await renderApp({ server, url: '/discover' });
  await screen.findByText('You’re offline');

  server.setOffline(false);
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Dolomites')).toBeOnTheScreen();
});

test('skips a page that holds only Posts of a blocked author', async () => {
  const server = createFakeServer();
  const author = buildAuthor();
  insertListedPost(server, { title: 'Blocked one', author });
  insertListedPost(server, { title: 'Blocked two', author });
  insertListedPost(server, { title: 'Dolomites' });

  await renderApp({
    server,
    url: '/discover',
    storedState: { blockedAuthors: { [author.id]: author } },
  });

  expect(await screen.findByText('Dolomites')).toBeOnTheScreen();
  expect(screen.queryByText('Blocked one')).toBeNull();
});
