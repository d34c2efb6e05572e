import { abortRequests, expect, stallRequests, startSignedIn } from '../../fixtures';
import { defineScenes, type SceneContext } from '../defineScenes';

const ITEM_PATH = /^\/(items\/[^/]+|me\/items)$/;

async function openShareScreen({ page, api }: SceneContext, options = {}, query = '') {
  const user = await api.createVerifiedUser();
  const item = await api.publishItem(user, { title: 'Three days in the Dolomites', ...options });
  await startSignedIn(page, user, `/items/${item.id}/share${query}`);
  return item;
}

async function submitPhrase({ page, t }: SceneContext, phrase: string) {
  await page.getByRole('textbox', { name: t('share.verify.label') }).fill(phrase);
  await page.getByRole('button', { name: t('share.verify.submit') }).click();
}

/** A live phrase is unique, and a scene runs in English at two screen sizes. */
async function showPhrase(context: SceneContext, phrase: string, options = {}, query = '') {
  const uniquePhrase =
    context.page.viewportSize().width < 390 ? phrase.replace(/\S+$/, 'meadow') : phrase;
  await openShareScreen(context, { phrase: uniquePhrase, ...options }, query);
  await submitPhrase(context, uniquePhrase);
  await expect(context.page.getByText(context.t('share.subtitle'))).toBeVisible();
}

defineScenes('share', [
  {
    name: 'Published',
    isMainScreen: true,
    reachState: (context) =>
      context.language === 'zh'
        ? showPhrase(context, '竹林 溪水 灯笼 清晨', { title: '周末徒步路线' }, '?published=1')
        : showPhrase(context, 'amber river maple lantern', {}, '?published=1'),
  },
  { name: 'Share again', reachState: (context) => showPhrase(context, 'misty harbour morning') },
  {
    name: 'Longest phrase and title',
    isMainScreen: true,
    reachState: (context) =>
      showPhrase(
        context,
        context.language === 'zh'
          ? '春眠不觉晓处处闻啼鸟夜来风雨声花落知多少'
          : 'donaudampfschifffahrtsgesellschaftskapitän takes the early ferry home',
        {
          title: 'Everything for the Year 9 field trip to Mount Etna: forms, packing list and maps',
        },
      ),
  },
  {
    name: 'Second phone',
    isMainScreen: true,
    async reachState(context) {
      await openShareScreen(context);
      await expect(
        context.page.getByText(context.t('share.verify.hint', { hint: 'am' })),
      ).toBeVisible();
    },
  },
  {
    name: 'Wrong phrase',
    async reachState(context) {
      await openShareScreen(context);
      await submitPhrase(context, 'amber lake birch');
      await expect(context.page.getByText(context.t('share.verify.mismatch'))).toBeVisible();
    },
  },
  {
    name: 'Loading',
    async reachState(context) {
      await stallRequests(context.page, ITEM_PATH);
      await openShareScreen(context);
      await expect(context.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'Offline',
    async reachState(context) {
      await abortRequests(context.page, ITEM_PATH);
      await openShareScreen(context);
      await expect(context.page.getByText(context.t('common.offlineTitle'))).toBeVisible();
    },
  },
  {
    name: 'Gone',
    async reachState({ page, t }) {
      await page.goto(`/items/${crypto.randomUUID()}/share`);
      await expect(page.getByText(t('share.goneMessage'))).toBeVisible();
    },
  },
]);
