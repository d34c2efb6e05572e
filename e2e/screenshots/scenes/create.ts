import { denyPhotoAccess, expect, startSignedIn } from '../../fixtures';
import { DraftPage } from '../../fixtures/drafts';
import { abortRequests, stallRequests } from '../../fixtures/network';
import { createPdfFile, createPhotoFile, createVideoFile } from '../../fixtures/sampleFiles';
import { defineScenes, type SceneContext } from '../defineScenes';

const SAMPLES = {
  en: {
    title: 'Lakeside cabin guide',
    text: 'Welcome! The key is in the lockbox by the porch. Help yourself to firewood.',
    rows: [
      ['Wi-Fi', 'Lakeside-5G'],
      ['Password', 'loon-paddle-42'],
      ['Check-out', 'Sunday, 11:00'],
    ],
  },
  zh: {
    title: '湖边小屋入住指南',
    text: '欢迎入住！钥匙在门廊的密码盒里，柴火可以随意取用。',
    rows: [
      ['无线网', 'Lakeside-5G'],
      ['密码', 'loon-paddle-42'],
      ['退房', '周日 11:00'],
    ],
  },
};

async function startDraft({ page, api, t }: SceneContext, kind?: 'post' | 'board') {
  const draft = new DraftPage(page, t);
  await draft.start(await api.createVerifiedUser(), kind);
  return draft;
}

async function reachDetails(
  context: SceneContext,
  details: { kind?: 'board'; phrase?: string } = {},
) {
  const { title, text } = SAMPLES[context.language];
  const draft = await startDraft(context, details.kind);
  await draft.addText(text);
  await draft.enterDetails({ title, phrase: details.phrase });
  return draft;
}

async function addSampleContent(context: SceneContext) {
  const draft = await startDraft(context, 'board');
  await draft.addText(SAMPLES[context.language].text);
  await draft.addFiles('photo', [await createPhotoFile()]);
  await draft.addTable(SAMPLES[context.language].rows);
  return draft;
}

async function openCamera(context: SceneContext, type: 'photo' | 'video') {
  await context.page.context().grantPermissions(['camera']);
  const draft = await startDraft(context);
  await draft.openForm(type);
  await context.page.getByText(context.t(`segmentEditor.source.${type}.camera`)).click();
  const shutter = draft.getButton(context.t(`segmentEditor.camera.shutter.${type}`));
  await expect(shutter).toBeEnabled();
  return shutter;
}

defineScenes('create', [
  {
    name: 'Signed out',
    async reachState({ page, t }) {
      await page.goto('/create');
      await expect(page.getByText(t('create.signedOut.title'))).toBeVisible();
    },
  },
  {
    name: 'Post or Board',
    isMainScreen: true,
    async reachState({ page, api, t }) {
      await startSignedIn(page, await api.createVerifiedUser(), '/create');
      await expect(page.getByText(t('create.kind.heading'))).toBeVisible();
    },
  },
  {
    name: 'Resume a draft',
    isMainScreen: true,
    async reachState(context) {
      const draft = await reachDetails(context);
      await draft.getButton(context.t('common.back')).click();
      await draft.getButton(context.t('common.back')).click();
    },
  },
  { name: 'No content', reachState: (context) => startDraft(context) },
  {
    name: 'Content',
    isMainScreen: true,
    async reachState(context) {
      const draft = await addSampleContent(context);
      await draft.addYoutubeLink('https://youtu.be/jNQXAC9IVRw');
    },
  },
  {
    name: 'Preview',
    isMainScreen: true,
    async reachState(context) {
      const draft = await addSampleContent(context);
      await draft.getButton(context.t('create.preview.title')).click();
    },
  },
  { name: 'Details', isMainScreen: true, reachState: (context) => reachDetails(context) },
  {
    name: 'Listing sheet',
    async reachState(context) {
      await reachDetails(context);
      await context.page.getByRole('switch', { name: 'Request Discover listing' }).click();
      await context.page.getByRole('radio', { name: 'Travel' }).click();
    },
  },
  {
    name: 'Listing and weak phrase',
    async reachState(context) {
      const draft = await reachDetails(context, { phrase: 'happy birthday' });
      await context.page.getByRole('switch', { name: 'Request Discover listing' }).click();
      await context.page.getByRole('radio', { name: 'Travel' }).click();
      await draft.finishForm();
    },
  },
  {
    name: 'Board with invalid fields',
    async reachState(context) {
      await reachDetails(context, { kind: 'board', phrase: 'lake' });
      await context.page.getByRole('radio', { name: 'Pick a time' }).click();
      await context.page.getByLabel('Date and time it disappears').fill('2040-01-01T12:00');
    },
  },
  {
    name: 'Offline publish',
    async reachState(context) {
      const draft = await reachDetails(context);
      await abortRequests(context.page, /^\/items$/);
      await draft.getPublishButton().click();
      await expect(context.page.getByText('You’re offline')).toBeVisible();
    },
  },
  {
    name: 'Unverified',
    async reachState({ page, api }) {
      const draft = new DraftPage(page);
      await draft.start(await api.createUnverifiedUser());
      await draft.addText(SAMPLES.en.text);
      await draft.enterDetails({ title: SAMPLES.en.title });
    },
  },
  {
    name: 'Publish blocked by an upload',
    async reachState(context) {
      const draft = await startDraft(context);
      await abortRequests(context.page, /^\/media$/);
      await draft.addFiles('pdf', [createPdfFile('Trail map.pdf')]);
      await draft.enterDetails({ title: SAMPLES.en.title });
    },
  },
  {
    name: 'Discard the draft',
    async reachState(context) {
      const draft = await startDraft(context);
      await draft.addText(SAMPLES.en.text);
      await draft.getButton('Back').click();
      await draft.getButton('Discard and start over').click();
    },
  },
]);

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
  {
    name: 'Captured photo',
    async reachState(context) {
      const shutter = await openCamera(context, 'photo');
      await context.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
      await shutter.click();
      await expect(context.page.getByText('Use photo')).toBeVisible();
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
