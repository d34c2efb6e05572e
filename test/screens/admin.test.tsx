import { screen, userEvent } from '@testing-library/react-native';

import { buildAuthor, buildTextSegment } from '../factories';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { renderApp } from '../renderApp';

async function renderAdmin(itemOverrides) {
  const server = createFakeServer();
  const record = server.insertItem(itemOverrides);
  await renderApp({ server, url: '/admin', user: server.insertUser({ role: 'admin' }) });
  return { server, record };
}

function renderPendingListing() {
  return renderAdmin({
    segments: [buildTextSegment('Rinse the lentils.'), buildTextSegment('Serve with rice.', 1)],
    listing: { state: 'pending', category: 'food', language: 'zh', note: null },
  });
}

async function renderReports(itemOverrides = {}) {
  const result = await renderAdmin({
    reports: [{ reason: 'spam' }, { reason: 'spam', text: 'Sells followers' }],
    ...itemOverrides,
  });
  await userEvent.press(screen.getByRole('radio', { name: 'Reports' }));
  return result;
}

async function pressLastButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons.at(-1));
}

test('sends a user without the admin role to Profile', async () => {
  const server = createFakeServer();

  const app = await renderApp({ server, url: '/admin', user: server.insertUser() });

  expect(app.getPathname()).toBe('/profile');
});

test('shows a pending Post with its full content, category and language', async () => {
  await renderPendingListing();

  expect(await screen.findByText('Serve with rice.')).toBeOnTheScreen();
  expect(screen.getByText('Food')).toBeOnTheScreen();
  expect(screen.getByText('中文')).toBeOnTheScreen();
});

test('takes an approved Post out of the queue', async () => {
  const { record } = await renderPendingListing();

  await pressLastButton('Approve');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(record.listing.state).toBe('approved');
});

test('says so when another admin decided first', async () => {
  const { record } = await renderPendingListing();
  await screen.findByText('Serve with rice.');
  record.listing.state = 'rejected';

  await pressLastButton('Approve');

  expect(await screen.findByText('Another admin has already decided this.')).toBeOnTheScreen();
});

test('requires a note to reject', async () => {
  await renderPendingListing();
  await pressLastButton('Reject');
  await screen.findByLabelText('Note to the author');

  await pressLastButton('Reject');

  expect(await screen.findByText('Tell the author why.')).toBeOnTheScreen();
});

test('sends the rejection note', async () => {
  const { record } = await renderPendingListing();
  await pressLastButton('Reject');
  await userEvent.paste(await screen.findByLabelText('Note to the author'), 'Add quantities. ');

  await pressLastButton('Reject');

  await screen.findByText('Nothing to review');
  expect(record.listing).toMatchObject({ state: 'rejected', note: 'Add quantities.' });
});

test('groups the reports of one item', async () => {
  await renderReports();

  expect(await screen.findByText('2 reports')).toBeOnTheScreen();
  expect(screen.getByText('Spam · 2')).toBeOnTheScreen();
  expect(screen.getByText('Sells followers')).toBeOnTheScreen();
});

test('leaves the item live when its reports are dismissed', async () => {
  const { record } = await renderReports();

  await pressLastButton('Dismiss');

  await screen.findByText('No open reports');
  expect(record.status).toBe('live');
});

test('removes a reported item after confirmation', async () => {
  const { record } = await renderReports();
  await pressLastButton('Remove Post');

  await pressLastButton('Remove item');

  await screen.findByText('Item removed');
  expect(record.status).toBe('removed');
});

test('suspends the author of a reported comment, not the author of the item', async () => {
  const comment = {
    id: 'comment-1',
    text: 'Buy now',
    author: buildAuthor({ id: 'commenter-1' }),
    createdAt: new Date().toISOString(),
  };
  const { server } = await renderReports({
    comments: [comment],
    reports: [{ reason: 'spam', commentId: 'comment-1' }],
  });
  await pressLastButton('Suspend');
  await screen.findByText('Suspend this author?');

  await pressLastButton('Suspend');

  await screen.findByText('Author suspended');
  expect(server.getRequests('suspendUser')[0].params).toEqual({ id: 'commenter-1' });
});
