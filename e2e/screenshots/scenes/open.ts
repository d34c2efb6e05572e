import { abortRequests, expect, stallRequests, stubResponse } from '../../fixtures';
import { openViewer, submitPhrase } from '../../fixtures/viewer';
import { defineScenes, type SceneContext } from '../defineScenes';

async function fillRecentPhrases({ page, t }: SceneContext) {
  for (const phrase of ['山间 小路 清晨', 'red lava monday', 'quiet pine cabin']) {
    await openViewer(page, phrase, t);
  }
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByText(t('open.recentTitle'))).toBeVisible();
}

async function submitUnknownPhrase({ page }: SceneContext) {
  await page.goto('/');
  await submitPhrase(page, 'green river seven');
}

defineScenes('open', [
  {
    name: 'First launch',
    isMainScreen: true,
    async reachState({ page, t }) {
      await page.goto('/');
      await expect(page.getByText(t('open.recentEmptyTitle'))).toBeVisible();
    },
  },
  { name: 'Recent phrases', isMainScreen: true, reachState: fillRecentPhrases },
  {
    name: 'Clear recent phrases',
    async reachState(context) {
      await fillRecentPhrases(context);
      await context.page.getByRole('button', { name: 'Clear' }).click();
    },
  },
  {
    name: 'Looking up',
    async reachState(context) {
      await stallRequests(context.page, /lookup/);
      await submitUnknownPhrase(context);
    },
  },
  { name: 'Not found', reachState: submitUnknownPhrase },
  {
    name: 'Cooldown',
    async reachState(context) {
      await stubResponse(context.page, /lookup/, { status: 429, json: { code: 'rate_limited' } });
      await submitUnknownPhrase(context);
    },
  },
  {
    name: 'Offline',
    async reachState(context) {
      await abortRequests(context.page, /lookup/);
      await submitUnknownPhrase(context);
    },
  },
  {
    name: 'Scanner',
    isMainScreen: true,
    async reachState({ page }) {
      await page.context().grantPermissions(['camera']);
      await page.goto('/scan');
      await expect(page.locator('video')).toBeVisible();
    },
  },
  {
    name: 'Camera denied',
    async reachState({ page }) {
      await page.goto('/scan');
      await expect(page.getByText('Camera access is off')).toBeVisible();
    },
  },
]);
