import { act, screen } from '@testing-library/react-native';

import { buildAuthor } from '../factories';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { setIsOnline } from '../mocks/expoNetwork';
import {
  buildText,
  enterText,
  listPublishedTitles,
  pressButton,
  publishDraft,
  renderDraft,
  restartApp,
} from '../renderDraft';

async function publishWithoutResponse(server) {
  const { publishItem } = server.handlers;
  server.handlers.publishItem = (request) => {
    server.handlers.publishItem = publishItem;
    publishItem(request);
    throw new Error('Network Error');
  };
  await pressButton('Publish');
  await screen.findByText('You’re offline');
}

async function publishOffline(server) {
  server.setOffline(true);
  await pressButton('Publish');
  await screen.findByText('You’re offline');
  server.setOffline(false);
}

test('does not publish by itself when the connection returns', async () => {
  const { server } = await renderDraft('/draft/details');
  act(() => setIsOnline(false));
  await publishOffline(server);

  await act(async () => setIsOnline(true));

  expect(server.getRequests('publishItem')).toEqual([]);
});

test('publishes once when a lost response is retried after a restart', async () => {
  const app = await renderDraft('/draft/details');
  await publishWithoutResponse(app.server);
  const [{ item }] = app.server.state.items;

  await restartApp(app, '/draft/details', ['drafts', 'idempotencyKey']);
  await publishDraft();

  expect(app.server.state.items).toMatchObject([{ item: { id: item.id } }]);
});

test.each([
  ['Replace it', ['quiet pine cabin trail']],
  ['Keep both', ['amber river maple lantern', 'quiet pine cabin trail']],
])('follows "%s" when the phrase is changed after a lost response', async (choice, phrases) => {
  const { server } = await renderDraft('/draft/details');
  await publishWithoutResponse(server);
  await enterText('Key-phrase', 'quiet pine cabin trail');
  await pressButton('Publish');

  await pressButton(choice);

  await screen.findByText('It’s live');
  expect(server.state.items.map(({ phrase }) => phrase)).toEqual(phrases);
});

test('deletes nothing after a lost response when the replacement is cancelled', async () => {
  const { server } = await renderDraft('/draft/details');
  await publishWithoutResponse(server);
  await enterText('Title', 'Sunday picnic');
  await pressButton('Publish');

  await pressButton('Cancel');

  expect(listPublishedTitles(server)).toEqual(['Saturday picnic']);
});

test('does not offer to replace the item of another author that has the same segment id', async () => {
  const segments = [buildText('Meet at the north gate.')];
  const { server } = await renderDraft('/draft/details', { segments });
  await publishOffline(server);
  server.insertItem({ title: 'Copy', phrase: 'amber river maple lantern', segments });

  await enterText('Key-phrase', 'quiet pine cabin trail');
  await publishDraft();

  expect(listPublishedTitles(server)).toEqual(['Copy', 'Saturday picnic']);
});

test('keeps an older own item that has the phrase of an offline attempt', async () => {
  const server = createFakeServer();
  const author = buildAuthor(server.insertUser());
  server.insertItem({ author, title: 'Older item', phrase: 'amber river maple lantern' });
  await renderDraft('/draft/details', { server });
  await publishOffline(server);

  await enterText('Key-phrase', 'quiet pine cabin trail');
  await publishDraft();

  expect(listPublishedTitles(server)).toEqual(['Older item', 'Saturday picnic']);
});
