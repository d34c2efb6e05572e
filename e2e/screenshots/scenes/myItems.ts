import { abortRequests, expect, stallRequests, startSignedIn, stubResponse } from '../../fixtures';
import { publishHouseGuide } from '../../fixtures/boards';
import { ageItem } from '../../fixtures/database';
import { defineScenes, type SceneContext } from '../defineScenes';

const LIST_PATH = /^\/me\/items$/;
const TITLES = {
  en: ['Year 9 volcano pack', 'Three days in the Dolomites', 'Lakeside cabin guide'],
  zh: ['九年级火山课资料', '周末徒步路线', '湖边小屋入住指南'],
};

async function showItems({ page, api, language }: SceneContext) {
  const user = await api.createVerifiedUser();
  const admin = await api.logInAs('admin');
  const [pendingTitle, listedTitle, boardTitle] = TITLES[language];
  const listing = { category: 'travel', language };
  const pending = await api.publishItem(user, { title: pendingTitle, lifetimeHours: 4, listing });
  const listed = await api.publishItem(user, { title: listedTitle, lifetimeHours: 168, listing });
  const board = await publishHouseGuide(api, user, { title: boardTitle });
  await api.send('POST', `/admin/listings/${listed.id}/review`, {
    user: admin,
    data: { state: 'approved' },
  });
  await ageItem(pending.id, 3.3);
  await ageItem(listed.id, 48);
  await ageItem(board.id, 3);

  await startSignedIn(page, user, '/my-items');
  await expect(page.getByText(boardTitle)).toBeVisible();
  return { user, admin, pending, listed, board };
}

async function openActions(context: SceneContext, ...buttonNames: string[]) {
  const { listed } = await showItems(context);
  for (const name of [context.t('myItems.actionsLabel', { title: listed.title }), ...buttonNames]) {
    await context.page.getByRole('button', { name, exact: true }).click();
  }
}

async function openList({ page, api }: SceneContext, expectedText: string) {
  await startSignedIn(page, await api.createVerifiedUser(), '/my-items');
  await expect(page.getByText(expectedText)).toBeVisible();
}

defineScenes('myItems', [
  { name: 'Live', isMainScreen: true, reachState: showItems },
  {
    name: 'Rejected, removed and longest title',
    async reachState({ page, api, t }) {
      const user = await api.createVerifiedUser();
      const admin = await api.logInAs('admin');
      const listing = { category: 'learning', language: 'en' };
      const removed = await api.publishItem(user, { title: 'Cheap concert tickets', listing });
      const rejected = await api.publishItem(user, {
        title: 'Everything for the Year 9 field trip to Mount Etna: forms, packing list and maps',
        listing,
      });
      await api.send('POST', `/admin/items/${removed.id}/remove`, { user: admin });
      await api.send('POST', `/admin/listings/${rejected.id}/review`, {
        user: admin,
        data: {
          state: 'rejected',
          note: 'The consent form shows pupils’ names. Take it out and ask again.',
        },
      });
      await startSignedIn(page, user, '/my-items');
      await expect(page.getByText(t('myItems.removed'))).toBeVisible();
    },
  },
  { name: 'Actions', isMainScreen: true, reachState: (context) => openActions(context) },
  { name: 'Delete', reachState: (context) => openActions(context, context.t('common.delete')) },
  {
    name: 'Withdraw listing',
    reachState: (context) => openActions(context, context.t('myItems.withdraw.action')),
  },
  {
    name: 'Request listing',
    isMainScreen: true,
    async reachState({ page, api, t, language }) {
      const user = await api.createVerifiedUser();
      const { title } = await api.publishItem(user, { title: TITLES[language][1] });
      await startSignedIn(page, user, '/my-items');
      await page.getByRole('button', { name: t('myItems.actionsLabel', { title }) }).click();
      await page.getByRole('button', { name: t('myItems.request.action') }).click();
      await page.getByRole('radio', { name: t('listing.category.travel') }).click();
    },
  },
  {
    name: 'Expired today',
    isMainScreen: true,
    async reachState(context) {
      const { page, t } = context;
      const { pending, board } = await showItems(context);
      // The phone must list the items before they expire, so they first get a few more seconds.
      await ageItem(pending.id, 0.7 - 12 / 3600);
      await ageItem(board.id, 69 - 12 / 3600);
      await page.getByRole('radio', { name: t('myItems.expiredToday') }).click();
      await expect(page.getByText(board.title)).toBeVisible({ timeout: 30_000 });
    },
  },
  {
    name: 'Nothing expired',
    async reachState(context) {
      await openList(context, context.t('myItems.emptyTitle'));
      await context.page.getByRole('radio', { name: context.t('myItems.expiredToday') }).click();
    },
  },
  { name: 'Empty', reachState: (context) => openList(context, context.t('myItems.emptyTitle')) },
  {
    name: 'Loading',
    async reachState(context) {
      await stallRequests(context.page, LIST_PATH);
      await openList(context, context.t('myItems.expiredToday'));
    },
  },
  {
    name: 'Offline',
    async reachState(context) {
      await abortRequests(context.page, LIST_PATH);
      await openList(context, context.t('common.offlineTitle'));
    },
  },
  {
    name: 'Offline after a restart',
    isMainScreen: true,
    async reachState(context) {
      const { page, t } = context;
      const { board } = await showItems(context);
      await page.goto(`/items/${board.id}/share`);
      await page.getByRole('textbox', { name: t('share.verify.label') }).fill(board.phrase);
      await page.getByRole('button', { name: t('share.verify.submit') }).click();
      await page.waitForFunction(
        (phrase) => localStorage.getItem('sayso:ownedItems')?.includes(phrase),
        board.phrase,
      );
      await abortRequests(page, LIST_PATH);
      await page.goto('/my-items');
      await expect(page.getByText(board.phrase)).toBeVisible();
    },
  },
  {
    name: 'Error',
    async reachState(context) {
      await stubResponse(context.page, LIST_PATH, {
        status: 500,
        json: { code: 'internal_error' },
      });
      await openList(context, context.t('common.errorTitle'));
    },
  },
  {
    name: 'Signed out',
    async reachState({ page, t }) {
      await page.goto('/my-items');
      await expect(page.getByText(t('myItems.signedOutTitle'))).toBeVisible();
    },
  },
]);
