import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDraftFiles } from './fakes/createFakeDraftFiles';
import { createFakeServer } from './fakeServer/createFakeServer';
import { renderApp } from './renderApp';

export function buildText(text: string) {
  return { id: randomUUID(), type: 'text', text };
}

export function buildPdf(name = 'Trail map.pdf') {
  const file = { path: `drafts/${randomUUID()}/${name}`, name, bytes: 2_500_000 };
  return { id: randomUUID(), type: 'pdf', file };
}

/** Starts the app with a stored draft. The literal is the stored format, which must stay readable. */
export async function renderDraft(
  url: string,
  { server = createFakeServer(), dependencies = {}, storedState = {}, ...overrides } = {},
) {
  const user = server.state.accounts[0]?.user ?? server.insertUser();
  const draft = {
    kind: 'post',
    segments: [buildText('Meet at the north gate.')],
    title: 'Saturday picnic',
    phrase: 'amber river maple lantern',
    lifetime: { lifetimeHours: 24 },
    listing: null,
    commentsEnabled: true,
    publishAttempt: null,
    ...overrides,
  };
  const draftFiles = createFakeDraftFiles(draft.segments.flatMap(({ file }) => file?.path ?? []));
  const app = await renderApp({
    server,
    url,
    user,
    dependencies: { draftFiles, ...dependencies },
    storedState: { drafts: { [user.id]: draft }, ...storedState },
  });
  return { ...app, user };
}

/** Restarts the app once the slice `sliceName` has been stored with `expectedText` in it. */
export async function restartApp(app, url: string, [sliceName, expectedText]: [string, string]) {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`sayso:${sliceName}`)).toContain(expectedText),
  );
  app.unmount();
  return renderApp({ server: app.server, dependencies: app.dependencies, url });
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function publishDraft() {
  await pressButton('Publish');
  await screen.findByText('It’s live');
}

export function listPublishedTitles(server) {
  return server.state.items.map(({ item }) => item.title);
}
