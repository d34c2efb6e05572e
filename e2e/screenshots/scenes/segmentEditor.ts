import { denyPhotoAccess, expect } from '../../fixtures';
import { abortRequests, stallRequests } from '../../fixtures/network';
import { createPdfFile, createPhotoFile, createVideoFile } from '../../fixtures/sampleFiles';
import { defineScenes, type SceneContext } from '../defineScenes';
import { addSampleContent, SAMPLES, startDraft } from '../draftSamples';

async function openCamera(context: SceneContext, type: 'photo' | 'video') {
  await context.page.context().grantPermissions(['camera']);
  const draft = await startDraft(context);
  await draft.openForm(type);
  await context.page.getByText(context.t(`segmentEditor.source.${type}.camera`)).click();
  const shutter = draft.getButton(context.t(`segmentEditor.camera.shutter.${type}`));
  await expect(shutter).toBeEnabled();
  return shutter;
}

async function capturePhoto(context: SceneContext) {
  const shutter = await openCamera(context, 'photo');
  await context.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await shutter.click();
  await expect(context.page.getByText('Use photo')).toBeVisible();
}

defineScenes('segmentEditor', [
  {
    name: 'Text',
    isMainScreen: true,
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.openForm('text');
      await draft
        .getField(context.t('segmentEditor.text.label'))
        .fill(SAMPLES[context.language].text);
    },
  },
  {
    name: 'Table',
    isMainScreen: true,
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.openForm('table');
      await draft.pasteRows(SAMPLES[context.language].rows);
    },
  },
  {
    name: 'Text too long',
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.openForm('text');
      await draft.getField('Your text').fill(`${SAMPLES.en.text}\n\n`.repeat(66));
    },
  },
  {
    name: 'Empty table',
    reachState: async (context) => (await startDraft(context)).openForm('table'),
  },
  {
    name: '30 segments',
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.addFiles('photo', Array(30).fill(await createPhotoFile()));
      await expect(context.page.getByTestId('segment-row')).toHaveCount(30);
      await context.page.getByText('An item holds 30 parts').waitFor();
      await draft.getButton('Add PDF').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'Cell too long',
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.openForm('table');
      await draft.pasteRows([['How to find the cabin', `${SAMPLES.en.text} `.repeat(3)]]);
    },
  },
  {
    name: 'YouTube link',
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.openForm('youtube');
      await draft.getField('YouTube link').fill('youtu.be/jNQXAC9IVRw?t=75');
    },
  },
  {
    name: 'Invalid YouTube link',
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.openForm('youtube');
      await draft.getField('YouTube link').fill('youtube.com/@lakeside');
    },
  },
  {
    name: 'Uploads',
    isMainScreen: true,
    async reachState(context) {
      const draft = await startDraft(context);
      await abortRequests(context.page, /^\/media$/);
      await draft.addFiles('pdf', [
        createPdfFile('Trail map of the north shore and the islands.pdf'),
      ]);
      await expect(context.page.getByText(context.t('segmentEditor.upload.failed'))).toBeVisible();
      await stallRequests(context.page, /^\/media$/);
      await draft.addFiles('video', [await createVideoFile()]);
      await draft.addFiles('photo', [await createPhotoFile(), await createPhotoFile()]);
    },
  },
  {
    name: 'Reorder',
    isMainScreen: true,
    async reachState(context) {
      const draft = await addSampleContent(context);
      await draft.getButton(context.t('segmentEditor.reorder')).click();
    },
  },
  {
    name: 'File over the limit',
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.addText(SAMPLES.en.text);
      await draft.addFiles('pdf', [
        { ...createPdfFile('Atlas.pdf'), buffer: Buffer.alloc(26 * 2 ** 20) },
      ]);
      await expect(context.page.getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'Video source',
    reachState: async (context) => (await startDraft(context)).openForm('video'),
  },
  {
    name: 'Photo access denied',
    async reachState(context) {
      await denyPhotoAccess(context.page);
      await (await startDraft(context)).openForm('photo');
      await context.page.getByText('Choose from library').click();
    },
  },
  {
    name: 'Camera denied',
    async reachState(context) {
      await (await startDraft(context)).openForm('photo');
      await context.page.getByText('Take a photo').click();
      await expect(context.page.getByText('Camera access is off')).toBeVisible();
    },
  },
  { name: 'Camera', isMainScreen: true, reachState: (context) => openCamera(context, 'photo') },
  { name: 'Video camera without sound', reachState: (context) => openCamera(context, 'video') },
  { name: 'Captured photo', reachState: capturePhoto },
  {
    name: 'Discard a capture',
    async reachState(context) {
      await capturePhoto(context);
      await context.page.getByRole('button', { name: 'Close' }).click();
      await expect(context.page.getByText('Discard this photo?')).toBeVisible();
    },
  },
  {
    name: 'Delete a segment',
    async reachState(context) {
      const draft = await addSampleContent(context);
      await draft.getButton('Delete Table, part 3').click();
    },
  },
  {
    name: 'Discard changes',
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.openForm('text');
      await draft.getField('Your text').fill('Welcome');
      await draft.getButton('Close').click();
    },
  },
]);
