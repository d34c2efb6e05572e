import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getTimestampInHours } from '../factories';
import { createFakeServer, FAKE_PASSWORD } from '../fakeServer/createFakeServer';
import { renderApp } from '../renderApp';
import {
  buildPdf,
  listPublishedTitles,
  publishDraft,
  enterText,
  pressButton,
  renderDraft,
  restartApp,
} from '../renderDraft';

/** Fails when the field would need a tap before typing. */
async function enterFocusedText(label: string, text: string) {
  expect(await screen.findByLabelText(label)).toHaveProp('autoFocus', true);
  await enterText(label, text);
}

test('takes a text Post from the Create tab to the Share screen in 6 taps', async () => {
  const server = createFakeServer();
  await renderApp({ server, user: server.insertUser() });

  fireEvent.press(screen.getByRole('tab', { name: 'Create' }));
  await pressButton('New Post');
  await pressButton('Add text');
  await enterFocusedText('Your text', 'Hello');
  await pressButton('Done');
  await pressButton('Next');
  await enterFocusedText('Title', 'Greeting');
  await pressButton('Publish');

  expect(await screen.findByText('It’s live')).toBeOnTheScreen();
});

test('sends the choices of step 3', async () => {
  const { server } = await renderDraft('/draft/details');
  await enterText('Key-phrase', ' Quiet  Pine cabin trail ');
  fireEvent.press(screen.getByRole('radio', { name: '3 days' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Allow comments' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Request Discover listing' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Food' }));
  fireEvent.press(screen.getByRole('radio', { name: '中文' }));
  await pressButton('Done');

  await publishDraft();

  expect(server.getRequests('publishItem')[0].body).toMatchObject({
    phrase: 'quiet pine cabin trail',
    lifetimeHours: 72,
    commentsEnabled: false,
    listing: { category: 'food', language: 'zh' },
  });
});

test('publishes each segment type from its stored format', async () => {
  const file = { path: 'drafts/1/lake.jpg', name: 'lake.jpg', bytes: 1000 };
  const segments = [
    { id: 'a', type: 'text', text: 'Hello' },
    { id: 'b', type: 'table', rows: [['Wi-Fi', 'Lakeside-5G']] },
    { id: 'c', type: 'youtube', youtubeId: 'aqz-KE-bpKQ', startSec: 5, title: null },
    { id: 'd', type: 'photo', file },
  ];
  const { server } = await renderDraft('/draft/details', { segments });

  await publishDraft();

  expect(server.state.items[0].item.segments).toMatchObject([
    { text: 'Hello' },
    { rows: [['Wi-Fi', 'Lakeside-5G']] },
    { youtubeId: 'aqz-KE-bpKQ', startSec: 5 },
    { type: 'photo', media: { pageName: 'lake.jpg' } },
  ]);
});

test('publishes a title with a pasted line break as one line', async () => {
  const { server } = await renderDraft('/draft/details', { title: 'Saturday \r\npicnic\n' });

  await publishDraft();

  expect(listPublishedTitles(server)).toEqual(['Saturday picnic']);
});

test('sends a custom time instead of the preset', async () => {
  const { server } = await renderDraft('/draft/details');
  const expiresAt = getTimestampInHours(30);
  fireEvent.press(screen.getByRole('radio', { name: 'Pick a time' }));
  await enterText('Date and time it disappears', expiresAt);

  await publishDraft();

  const [{ body }] = server.getRequests('publishItem');
  expect([body.expiresAt, body.lifetimeHours]).toEqual([expiresAt, undefined]);
});

test('sends no listing for a Board that was a listed Post before', async () => {
  const listing = { category: 'food', language: 'en' };
  const { server } = await renderDraft('/draft/details', { kind: 'board', listing });

  await publishDraft();

  expect(server.state.items[0].listing).toBeNull();
});

test.each([
  [{ title: '  ' }, 'Add a title to publish.'],
  [{ title: 'a'.repeat(81) }, 'Shorten the title to publish.'],
  [{ phrase: 'two words' }, 'Fix the key-phrase to publish.'],
  [{ lifetime: { expiresAt: getTimestampInHours(0.5) } }, 'Pick another time to publish.'],
])('disables Publish for %j and says why', async (overrides, reason) => {
  await renderDraft('/draft/details', overrides);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('warns about a weak phrase without refusing it', async () => {
  await renderDraft('/draft/details', { phrase: 'happy birthday' });

  expect(screen.getByText(/A stranger could guess this/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('publishes with a suggested phrase after the first was taken', async () => {
  const server = createFakeServer();
  server.insertItem({ phrase: 'amber river maple lantern' });
  await renderDraft('/draft/details', { server });
  await pressButton('Publish');
  await screen.findByText('Phrase taken, choose another.');

  await pressButton('Suggest');
  await publishDraft();

  expect(server.state.items[1].phrase).toMatch(/^[a-z]+( [a-z]+){3}$/);
});

test('deletes the draft files after publishing', async () => {
  const { dependencies } = await renderDraft('/draft/details', { segments: [buildPdf()] });

  await publishDraft();

  expect(dependencies.draftFiles.listPaths()).toEqual([]);
});

test('keeps a half-typed title across a restart', async () => {
  const app = await renderDraft('/draft/details');
  await enterText('Title', 'Sunday pic');

  await restartApp(app, '/draft/details', ['drafts', 'Sunday pic']);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunday pic');
});

test('keeps the draft through an expired session', async () => {
  const { server, user } = await renderDraft('/draft/details');
  server.state.sessions.clear();
  await pressButton('Publish');

  await enterText('Email', user.email);
  await enterText('Password', FAKE_PASSWORD);
  await pressButton('Sign in');
  await publishDraft();

  expect(listPublishedTitles(server)).toEqual(['Saturday picnic']);
});

test('stays on step 3 while the request runs', async () => {
  const { server } = await renderDraft('/draft/content');
  server.handlers.publishItem = () => new Promise(() => {});
  await pressButton('Next');
  await pressButton('Publish');
  await screen.findByRole('button', { name: 'Publishing…' });

  await act(async () => router.back());

  expect(screen.getByText('Name it and set a timer')).toBeOnTheScreen();
});

test('removes the Create steps from the history after publishing', async () => {
  await renderDraft('/draft/content');
  await pressButton('Next');
  await publishDraft();

  await act(async () => router.back());

  expect(router.canDismiss()).toBe(false);
});
