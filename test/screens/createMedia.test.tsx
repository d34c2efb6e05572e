import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDraftFiles } from '../fakes/createFakeDraftFiles';
import { buildPickedPhoto, buildPickedVideo } from '../fakes/pickedFiles';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { permissionStatuses } from '../mocks/expoCamera';
import { buildPdf, enterText, pressButton, renderDraft, restartApp } from '../renderDraft';

const MIB = 2 ** 20;

async function pickFromLibrary(dependencies, type: 'photo' | 'video', result) {
  const { pickPhotos, pickVideos } = dependencies.mediaPicker;
  (type === 'photo' ? pickPhotos : pickVideos).mockResolvedValue(result);
  await pressButton(`Add ${type}`);
  await pressButton(/^Choose from library/);
}

function createStalledUpload() {
  return jest.fn(() => new Promise(() => {}));
}

test('uploads each of several picked photos', async () => {
  const { server, dependencies } = await renderDraft('/draft/content');
  const files = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => buildPickedPhoto({ name }));

  await pickFromLibrary(dependencies, 'photo', { status: 'picked', files });

  await waitFor(() =>
    expect(server.state.media.map(({ pageName }) => pageName)).toEqual(['a.jpg', 'b.jpg', 'c.jpg']),
  );
});

test('accepts a photo of exactly 15 MiB and refuses one byte more', async () => {
  const { server, dependencies } = await renderDraft('/draft/content');
  const files = [
    buildPickedPhoto({ name: 'over.jpg', bytes: 15 * MIB + 1 }),
    buildPickedPhoto({ name: 'exact.jpg', bytes: 15 * MIB }),
  ];

  await pickFromLibrary(dependencies, 'photo', { status: 'picked', files });

  expect(
    await screen.findByText('“over.jpg” is too large. Photos can be up to 15 MB.'),
  ).toBeOnTheScreen();
  await waitFor(() => expect(server.state.media).toMatchObject([{ pageName: 'exact.jpg' }]));
});

test('refuses a video over 5 minutes before uploading it', async () => {
  const { server, dependencies } = await renderDraft('/draft/content');
  const files = [buildPickedVideo({ durationSec: 301 })];

  await pickFromLibrary(dependencies, 'video', { status: 'picked', files });

  expect(await screen.findByText(/Videos can be up to 5 minutes/)).toBeOnTheScreen();
  expect(server.getRequests('uploadMedia')).toEqual([]);
});

test('does not restore a discarded draft when its import finishes late', async () => {
  const { dependencies } = await renderDraft('/create');
  let finishPicking;
  await pressButton('Continue draft');
  await pickFromLibrary(dependencies, 'photo', new Promise((resolve) => (finishPicking = resolve)));
  await pressButton('Back');
  await pressButton('Discard and start over');
  await pressButton('Discard draft');
  await pressButton('New Post');

  await act(async () => finishPicking({ status: 'picked', files: [buildPickedPhoto()] }));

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

test('shows the progress of an upload', async () => {
  const uploadFile = createStalledUpload();
  await renderDraft('/draft/content', { segments: [buildPdf()], dependencies: { uploadFile } });

  act(() => uploadFile.mock.calls[0][0].onProgress({ bytesSent: 64, totalBytes: 100 }));

  expect(screen.getByText('Uploading · 64%')).toBeOnTheScreen();
});

test('aborts a cancelled upload and offers Retry', async () => {
  const uploadFile = createStalledUpload();
  await renderDraft('/draft/content', { segments: [buildPdf()], dependencies: { uploadFile } });

  await pressButton('Cancel uploading Trail map.pdf');

  expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
  expect(screen.getByText('Upload cancelled · Retry')).toBeOnTheScreen();
});

test('blocks Publish while an upload is running', async () => {
  const dependencies = { uploadFile: createStalledUpload() };

  await renderDraft('/draft/details', { segments: [buildPdf()], dependencies });

  expect(screen.getByText('Waiting for 1 upload to finish…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('retries failed uploads from step 3', async () => {
  const server = createFakeServer();
  server.failNextRequest('uploadMedia', 503, 'service_unavailable');
  await renderDraft('/draft/details', { server, segments: [buildPdf()] });

  await pressButton('Retry');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled());
});

test('names the cause when the server refuses a file', async () => {
  const server = createFakeServer();
  server.failNextRequest('uploadMedia', 422, 'corrupt_file');

  await renderDraft('/draft/content', { server, segments: [buildPdf()] });

  expect(await screen.findByText('That file is damaged and can’t be read.')).toBeOnTheScreen();
});

test('holds uploads until the email is verified', async () => {
  const server = createFakeServer();
  server.insertUser({ emailVerified: false });

  await renderDraft('/draft/content', { server, segments: [buildPdf()] });

  expect(screen.getByText('Uploads once your email is verified')).toBeOnTheScreen();
  expect(server.getRequests('uploadMedia')).toEqual([]);
});

test('does not upload a file again after a restart', async () => {
  const app = await renderDraft('/draft/content', { segments: [buildPdf()] });

  await restartApp(app, '/draft/content', ['uploadedMedia', 'Trail map.pdf']);

  expect(screen.getByText('PDF · 2.4 MB')).toBeOnTheScreen();
  expect(app.server.getRequests('uploadMedia')).toHaveLength(1);
});

test('uploads a file again when the server has cleaned it up', async () => {
  const segment = buildPdf();
  const storedState = { uploadedMedia: { [segment.file.path]: 'cleaned-up-id' } };
  const { server } = await renderDraft('/draft/details', { segments: [segment], storedState });

  await pressButton('Publish');
  await screen.findByText(/Some files have to be uploaded again/);
  await pressButton('Publish');

  await screen.findByText('It’s live');
  expect(server.state.items[0].item.segments).toMatchObject([
    { media: { pageName: 'Trail map.pdf' } },
  ]);
});

test('says so when a file is no longer on the phone', async () => {
  const dependencies = { draftFiles: createFakeDraftFiles() };

  await renderDraft('/draft/content', { segments: [buildPdf()], dependencies });

  expect(screen.getByText(/This file is no longer on this phone/)).toBeOnTheScreen();
});

test('deletes at start only the files that nothing refers to', async () => {
  const segment = buildPdf();
  const draftFiles = createFakeDraftFiles([segment.file.path, 'drafts/orphan/old.jpg']);

  await renderDraft('/', { segments: [segment], dependencies: { draftFiles } });

  expect(draftFiles.listPaths()).toEqual([segment.file.path]);
});

test('deletes the files of a deleted account', async () => {
  const { dependencies } = await renderDraft('/settings/delete-account', {
    segments: [buildPdf()],
  });

  await enterText('Type “DELETE” to confirm', 'DELETE');
  await pressButton(/^Delete/);

  await waitFor(() => expect(dependencies.draftFiles.listPaths()).toEqual([]));
});

test('previews a file that has not been uploaded', async () => {
  const dependencies = { uploadFile: createStalledUpload() };
  const app = await renderDraft('/draft/preview', { segments: [buildPdf()], dependencies });

  fireEvent.press(screen.getByText('Trail map.pdf'));

  await waitFor(() =>
    expect(app.dependencies.pdfViewer.openPdf).toHaveBeenCalledWith(
      expect.objectContaining({ url: expect.stringMatching(/^file:.*Trail map\.pdf$/) }),
    ),
  );
});
