import { expect, startSignedIn } from '../../fixtures';
import { DraftPage } from '../../fixtures/drafts';
import { abortRequests, stallRequests } from '../../fixtures/network';
import { createPdfFile } from '../../fixtures/sampleFiles';
import { defineScenes, type SceneContext } from '../defineScenes';
import { addSampleContent, SAMPLES, startDraft } from '../draftSamples';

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
    name: 'Phrase taken',
    async reachState(context) {
      const draft = await reachDetails(context, { phrase: 'blue river seven' });
      await draft.getPublishButton().click();
      await expect(context.page.getByText('Phrase taken')).toBeVisible();
    },
  },
  {
    name: 'Publishing the longest title and phrase',
    async reachState(context) {
      const draft = await reachDetails(context, { phrase: 'internationalization '.repeat(8) });
      await draft.getField('Title').fill(`${SAMPLES.en.text} 🌲🌲🌲🌲`);
      await stallRequests(context.page, /^\/items$/);
      await draft.getPublishButton().click();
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
    name: 'Edited after a lost response',
    async reachState(context) {
      const draft = await reachDetails(context);
      await context.page.route('**/items', async (route) => {
        await route.fetch();
        await route.abort();
      });
      await draft.getPublishButton().click();
      await expect(context.page.getByText('You’re offline')).toBeVisible();
      await draft.getButton('Suggest').click();
      await draft.getPublishButton().click();
      await expect(context.page.getByText('Already published')).toBeVisible();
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
