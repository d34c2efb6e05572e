import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMedia } from '../factories';
import { createFakeDraftFiles } from '../fakes/createFakeDraftFiles';
import { createFakeServer } from '../fakeServer/createFakeServer';
import { buildPdf, enterText, pressButton, renderDraft, restartApp } from '../renderDraft';

function createStalledUpload() {
  return jest.fn(() => new Promise(() => {}));
}

test('shows the progress of an upload', async () => {
  const uploadFile = createStalledUpload();
  await renderDraft('/draft/content', { segments: [buildPdf()], dependencies: { uploadFile } });

  act(() => uploadFile.mock.calls[0][0].onProgress({ bytesSent: 64, totalBytes: 100 }));

  expect(screen.getByText('Uploading · 64%')).toBeOnTheScreen();
});

test('aborts a cancelled upload', async () => {
  const uploadFile = createStalledUpload();
  await renderDraft('/draft/content', { segments: [buildPdf()], dependencies: { uploadFile } });

  await pressButton('Cancel uploading Trail map.pdf');

  expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
});

test('starts a cancelled upload again on Retry', async () => {
  const uploadFile = createStalledUpload();
  await renderDraft('/draft/content', { segments: [buildPdf()], dependencies: { uploadFile } });
  await pressButton('Cancel uploading Trail map.pdf');

  await pressButton('Retry Trail map.pdf. Upload cancelled.');

  expect(uploadFile).toHaveBeenCalledTimes(2);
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

function renderCleanedUpDraft(options = {}) {
  const segment = buildPdf();
  const storedState = { uploadedMedia: { [segment.file.path]: 'cleaned-up-id' } };
  return renderDraft('/draft/details', { segments: [segment], storedState, ...options });
}

test('publishes with one tap when the server has cleaned up a file', async () => {
  const { server } = await renderCleanedUpDraft();

  await pressButton('Publish');

  await screen.findByText('It’s live');
  expect(server.state.items[0].item.segments).toMatchObject([
    { media: { pageName: 'Trail map.pdf' } },
  ]);
});

test('waits for another tap on Publish after a repeated upload has failed', async () => {
  const { server } = await renderCleanedUpDraft();
  server.failNextRequest('uploadMedia', 503, 'service_unavailable');
  await pressButton('Publish');

  await pressButton('Retry');

  await screen.findByRole('button', { name: 'Publish', disabled: false });
  expect(server.getRequests('publishItem')).toHaveLength(1);
});

test('resumes a publish once when the server keeps refusing the files', async () => {
  const { server } = await renderCleanedUpDraft();
  server.handlers.uploadMedia = () => buildMedia();

  await pressButton('Publish');

  await waitFor(() => expect(server.getRequests('uploadMedia')).toHaveLength(2));
  await screen.findByRole('button', { name: 'Publish', disabled: false });
  expect(server.getRequests('publishItem')).toHaveLength(2);
});

test('does not start a cancelled upload after a restart', async () => {
  const uploadFile = createStalledUpload();
  const app = await renderDraft('/draft/content', {
    segments: [buildPdf()],
    dependencies: { uploadFile },
  });
  await pressButton('Cancel uploading Trail map.pdf');

  await restartApp(app, '/draft/content', ['cancelledUploads', 'Trail map.pdf']);

  expect(uploadFile).toHaveBeenCalledTimes(1);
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
