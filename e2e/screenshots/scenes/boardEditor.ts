import { abortRequests, expect, pickFiles, stallRequests, startSignedIn } from '../../fixtures';
import {
  publishHouseGuide,
  publishOldBoard,
  startInBoardEditor,
  TRAIL_MAP_PDF,
} from '../../fixtures/boards';
import { defineScenes, type SceneContext } from '../defineScenes';

const SAVE_PATH = /\/segments$/;
const ITEM_PATH = /^\/items\/[^/]+$/;

async function openEditor({ page, api }: SceneContext, publishBoard = publishHouseGuide) {
  const host = await api.createVerifiedUser();
  const board = await publishBoard(api, host);
  await startInBoardEditor(page, host, board);
  return { host, board };
}

async function pressButton({ page }: SceneContext, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
}

async function editText(context: SceneContext) {
  await pressButton(context, /The key is in the lockbox/);
  await context.page
    .getByLabel(context.t('segmentEditor.text.label'))
    .fill('The key is under the mat.');
  await pressButton(context, context.t('common.done'));
}

async function causeConflict(context: SceneContext, publishBoard = publishHouseGuide) {
  const { host, board } = await openEditor(context, publishBoard);
  const [text, ...otherSegments] = board.segments;
  const segments = [{ ...text, text: 'Ring Mara for the key.' }, ...otherSegments];
  await context.api.send('PATCH', `/items/${board.id}/segments`, {
    user: host,
    data: { expectedVersion: 1, segments },
  });
  await editText(context);
  await expect(context.page.getByText(context.t('boardEditor.conflict.title'))).toBeVisible();
}

async function openMissingBoard({ page, api }: SceneContext) {
  await startSignedIn(page, await api.createVerifiedUser(), `/items/${crypto.randomUUID()}/edit`);
}

defineScenes('boardEditor', [
  { name: 'Saved', isMainScreen: true, reachState: (context) => openEditor(context) },
  {
    name: 'Saving',
    async reachState(context) {
      await stallRequests(context.page, SAVE_PATH);
      await openEditor(context);
      await editText(context);
    },
  },
  {
    name: 'Save failed',
    isMainScreen: true,
    async reachState(context) {
      await abortRequests(context.page, SAVE_PATH);
      await openEditor(context);
      await editText(context);
      await expect(context.page.getByText(context.t('boardEditor.failedTitle'))).toBeVisible();
    },
  },
  {
    name: 'Upload failed',
    async reachState(context) {
      await abortRequests(context.page, /^\/media$/);
      await openEditor(context);
      await pickFiles(context.page, () => pressButton(context, 'Add PDF'), [TRAIL_MAP_PDF]);
      await expect(
        context.page.getByText(context.t('boardEditor.status.uploadFailed')),
      ).toBeVisible();
    },
  },
  {
    name: 'Uploading',
    async reachState(context) {
      await stallRequests(context.page, /^\/media$/);
      await openEditor(context);
      await pickFiles(context.page, () => pressButton(context, 'Add PDF'), [TRAIL_MAP_PDF]);
      await expect(context.page.getByText(context.t('boardEditor.status.uploading'))).toBeVisible();
    },
  },
  { name: 'Conflict', isMainScreen: true, reachState: (context) => causeConflict(context) },
  {
    name: 'Both versions kept',
    async reachState(context) {
      await causeConflict(context);
      await pressButton(context, context.t('boardEditor.conflict.apply'));
    },
  },
  {
    name: 'Too many parts after a merge',
    async reachState(context) {
      const segments = Array.from({ length: 30 }, (_segment, index) => ({
        type: 'text',
        text: index === 0 ? 'The key is in the lockbox.' : `Day ${index}: breakfast at eight.`,
      }));
      await causeConflict(context, (api, host) => publishHouseGuide(api, host, { segments }));
      await pressButton(context, context.t('boardEditor.conflict.apply'));
      await expect(context.page.getByText(/^A Board holds up to/)).toBeVisible();
    },
  },
  {
    name: 'Discard changes',
    async reachState(context) {
      await causeConflict(context);
      await pressButton(context, context.t('boardEditor.conflict.discard'));
    },
  },
  {
    name: 'Extend',
    isMainScreen: true,
    async reachState(context) {
      await openEditor(context, publishOldBoard);
      await pressButton(context, context.t('boardEditor.extend.action'));
    },
  },
  {
    name: 'At the 30-day limit',
    async reachState(context) {
      await openEditor(context, publishOldBoard);
      await pressButton(context, 'Extend');
      await context.page.getByRole('dialog').getByRole('button', { name: 'Extend' }).click();
      await expect(context.page.getByText(/^Boards last up to/)).toBeVisible();
    },
  },
  {
    name: 'Deleting the last segment',
    async reachState(context) {
      const segments = [{ type: 'text', text: 'The key is in the lockbox.' }];
      await openEditor(context, (api, host) => publishHouseGuide(api, host, { segments }));
      await pressButton(context, 'Delete Text, part 1');
    },
  },
  {
    name: 'Loading',
    async reachState(context) {
      await stallRequests(context.page, ITEM_PATH);
      await openMissingBoard(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'Offline',
    async reachState(context) {
      await abortRequests(context.page, ITEM_PATH);
      await openMissingBoard(context);
      await expect(context.page.getByText(context.t('common.offlineTitle'))).toBeVisible();
    },
  },
  {
    name: 'Not editable',
    async reachState({ page, api, t }) {
      const user = await api.createVerifiedUser();
      const post = await api.publishItem(user);
      await startSignedIn(page, user, `/items/${post.id}/edit`);
      await expect(page.getByText(t('boardEditor.notEditableTitle'))).toBeVisible();
    },
  },
  {
    name: 'Gone',
    async reachState(context) {
      await openMissingBoard(context);
      await expect(context.page.getByText(context.t('boardEditor.goneMessage'))).toBeVisible();
    },
  },
]);
