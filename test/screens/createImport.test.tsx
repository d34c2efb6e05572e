import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAuthor } from '../factories';
import { buildPickedPhoto, buildPickedVideo } from '../fakes/pickedFiles';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { permissionStatuses } from '../mocks/expoCamera';
import { renderApp } from '../renderApp';
import { enterText, pressButton, renderDraft } from '../renderDraft';

const MIB = 2 ** 20;

async function pickFromLibrary(dependencies, type: 'photo' | 'video', result) {
  const { pickPhotos, pickVideos } = dependencies.mediaPicker;
  (type === 'photo' ? pickPhotos : pickVideos).mockResolvedValue(result);
  await pressButton(`Add ${type}`);
  await pressButton(/^Choose from library/);
}

/** Returns a function that ends the preparation of the picked photo. */
async function startSlowImport(dependencies) {
  let resolvePicker;
  await pickFromLibrary(dependencies, 'photo', new Promise((resolve) => (resolvePicker = resolve)));
  return () => act(async () => resolvePicker({ status: 'picked', files: [buildPickedPhoto()] }));
}

test('uploads each of several picked photos', async () => {
  const { server, dependencies } = await renderDraft('/draft/content');
  const files = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => buildPickedPhoto({ name }));

  await pickFromLibrary(dependencies, 'photo', { status: 'picked', files });

  await waitFor(() =>
    expect(server.state.media.map(({ pageName }) => pageName)).toEqual(['a.jpg', 'b.jpg', 'c.jpg']),
  );
});

test('accepts a photo of exactly 15 MiB', async () => {
  const { server, dependencies } = await renderDraft('/draft/content');
  const files = [buildPickedPhoto({ name: 'exact.jpg', bytes: 15 * MIB })];

  await pickFromLibrary(dependencies, 'photo', { status: 'picked', files });

  await waitFor(() => expect(server.state.media).toMatchObject([{ pageName: 'exact.jpg' }]));
});

test('refuses a photo of one byte over 15 MiB, naming the limit', async () => {
  const { dependencies } = await renderDraft('/draft/content');
  const files = [buildPickedPhoto({ name: 'over.jpg', bytes: 15 * MIB + 1 })];

  await pickFromLibrary(dependencies, 'photo', { status: 'picked', files });

  expect(
    await screen.findByText('“over.jpg” is too large. Photos can be up to 15 MB.'),
  ).toBeOnTheScreen();
});

test('refuses a video over 5 minutes before uploading it', async () => {
  const { server, dependencies } = await renderDraft('/draft/content');
  const files = [buildPickedVideo({ durationSec: 301 })];

  await pickFromLibrary(dependencies, 'video', { status: 'picked', files });

  expect(await screen.findByText(/Videos can be up to 5 minutes/)).toBeOnTheScreen();
  expect(server.getRequests('uploadMedia')).toEqual([]);
});

test('adds a late import to the latest segments after step 2 was left', async () => {
  const { dependencies } = await renderDraft('/create');
  await pressButton('Continue draft');
  const finishImport = await startSlowImport(dependencies);
  await pressButton('Back');
  await pressButton('Continue draft');
  await pressButton(/^Edit Text/);
  await enterText('Your text', 'Meet at noon.');
  await pressButton('Done');

  await finishImport();

  expect(await screen.findByText('Meet at noon.')).toBeOnTheScreen();
  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
});

test('saves a late import to its Board after the editor was left', async () => {
  const server = createFakeServer();
  const user = server.insertUser();
  const segments = [{ id: 'checkout', position: 0, type: 'text', text: 'Check out by ten.' }];
  server.insertItem({ id: 'board', kind: 'board', author: buildAuthor(user), segments });
  const { dependencies } = await renderApp({ server, user, url: '/items/board/edit' });
  const finishImport = await startSlowImport(dependencies);
  await pressButton('Back');

  await finishImport();

  await waitFor(() =>
    expect(server.state.items[0].item.segments).toMatchObject([
      { type: 'text' },
      { type: 'photo' },
    ]),
  );
});

test('disables Next while picked files are being prepared', async () => {
  const { dependencies } = await renderDraft('/draft/content');

  await startSlowImport(dependencies);

  expect(screen.getByText('Adding your files…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('does not add a late import of a discarded draft to the next draft', async () => {
  const { dependencies } = await renderDraft('/create');
  await pressButton('Continue draft');
  const finishImport = await startSlowImport(dependencies);
  await pressButton('Back');
  await pressButton('Discard and start over');
  await pressButton('Discard draft');
  await pressButton('New Post');

  await finishImport();

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('links to the system settings when photo access is denied', async () => {
  const { dependencies } = await renderDraft('/draft/content');
  await pickFromLibrary(dependencies, 'photo', { status: 'permission-denied' });

  await pressButton('Open settings');

  expect(dependencies.openSettings).toHaveBeenCalledTimes(1);
});

test('explains why when camera access is denied', async () => {
  permissionStatuses.camera = 'denied';
  await renderDraft('/draft/content');

  await pressButton('Add photo');
  await pressButton(/^Take a photo/);

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
});

test('uploads a photo from the camera', async () => {
  const { server } = await renderDraft('/draft/content');
  await pressButton('Add photo');
  await pressButton(/^Take a photo/);

  await pressButton('Take photo');
  await pressButton('Use photo');

  await waitFor(() => expect(server.state.media).toHaveLength(1));
});

test('records a video without sound when microphone access is denied', async () => {
  permissionStatuses.microphone = 'denied';
  const { server } = await renderDraft('/draft/content');
  await pressButton('Add video');
  await pressButton(/^Record a video/);

  await pressButton('Start recording');
  const { mute } = screen.getByTestId('camera-view').props;
  await pressButton('Stop recording');
  await pressButton('Use video');

  expect(mute).toBe(true);
  await waitFor(() => expect(server.state.media).toMatchObject([{ pageName: 'tour.mp4' }]));
});

test.each([
  ['photo', /^Take a photo/, 'Take photo', 'Discard this photo?'],
  ['video', /^Record a video/, 'Start recording', 'Discard this video?'],
])('asks before closing the camera on a %s', async (type, source, shutter, question) => {
  await renderDraft('/draft/content');
  await pressButton(`Add ${type}`);
  await pressButton(source);
  await pressButton(shutter);
  await screen.findByRole('button', { name: /Use photo|Stop recording/ });

  await pressButton('Close');

  expect(await screen.findByText(question)).toBeOnTheScreen();
});
