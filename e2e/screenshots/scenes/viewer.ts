import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { abortRequests, expect, stallRequests, startSignedIn } from '../../fixtures';
import { openViewer } from '../../fixtures/viewer';
import { defineScenes, type Scene, type SceneContext } from '../defineScenes';

const POST_PHRASE = 'blue river seven';
const COMMENTS = /comments$/;

function pressTopmostButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

function scrollToEnd(page: Page) {
  return page.getByTestId('segment-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
}

/** A scene that starts in the Viewer of the seeded Post. */
function definePostScene(name: string, act: Scene['reachState'], isMainScreen = false): Scene {
  async function reachState(context: SceneContext) {
    await openViewer(context.page, POST_PHRASE, context.t);
    await act(context);
  }
  return { name, isMainScreen, reachState };
}

function openComments({ page }: SceneContext) {
  return pressTopmostButton(page, /comment|评论/i);
}

async function openOwnBoard({ page, api }: SceneContext) {
  const user = await api.createVerifiedUser();
  const board = await api.publishItem(user, { kind: 'board' });
  await startSignedIn(page, user, `/items/${board.id}`);
  await expect(page.getByRole('heading', { name: board.title })).toBeVisible();
  return { user, board };
}

defineScenes('viewer', [
  {
    name: 'Board',
    isMainScreen: true,
    reachState: ({ page, t, language }) =>
      openViewer(page, language === 'zh' ? '山间 小路 清晨' : 'quiet pine cabin', t),
  },
  definePostScene('Video, YouTube and PDF', ({ page }) => scrollToEnd(page), true),
  definePostScene(
    'Full-screen photo',
    ({ page }) => pressTopmostButton(page, /Photo 1|第 1 张/),
    true,
  ),
  {
    name: 'Updated',
    async reachState(context) {
      const { user, board } = await openOwnBoard(context);
      const segments = [...board.segments, { type: 'text', text: 'New: map at example.com/lake' }];
      const data = { expectedVersion: board.version, segments };
      await context.api.send('PATCH', `/items/${board.id}/segments`, { user, data });
      await expect(context.page.getByText('Updated')).toBeVisible();
    },
  },
  {
    name: 'Longest content',
    isMainScreen: true,
    async reachState({ page, api, t }) {
      const user = await api.createVerifiedUser({
        displayName: 'Maximiliane Featherstonehaugh-Villanueva',
      });
      const item = await api.publishItem(user, {
        title:
          'Donaudampfschifffahrtsgesellschaftskapitän 🚢 多瑙河游船完整指南 and all else you asked',
        lifetimeHours: 4,
        segments: [
          {
            type: 'text',
            text: `Tickets: https://example.com/${'danube-cruise-'.repeat(5)}，提前订。`,
          },
          {
            type: 'table',
            rows: [
              ['Schiffsanlegestellenverzeichnis', 'x7Kq'.repeat(20)],
              ['Only a label', ''],
              ['集合地点', '维也纳帝国大桥码头五号登船口，请提前二十分钟到达。'],
            ],
          },
        ],
      });
      await openViewer(page, item.phrase, t);
    },
  },
  {
    name: 'Loading',
    async reachState({ page }) {
      await stallRequests(page, /^\/items/);
      await page.goto(`/items/${randomUUID()}`);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'Media loading',
    async reachState({ page }) {
      await stallRequests(page, /^\/media/);
      await openViewer(page, POST_PHRASE);
    },
  },
  {
    name: 'Media failed, reconnecting',
    async reachState({ page }) {
      await abortRequests(page, /^\/(media|items)/);
      await openViewer(page, 'quiet pine cabin');
      await expect(page.getByText('Reconnecting…')).toBeVisible();
    },
  },
  {
    name: 'Offline',
    async reachState({ page }) {
      await abortRequests(page, /^\/items/);
      await page.goto(`/items/${randomUUID()}`);
      await expect(page.getByText('You’re offline')).toBeVisible();
    },
  },
  {
    name: 'Expired',
    async reachState({ page }) {
      await page.goto(`/items/${randomUUID()}`);
      await expect(page.getByText('Nothing found or expired.')).toBeVisible();
    },
  },
  {
    name: 'Owner menu',
    async reachState(context) {
      await openOwnBoard(context);
      await pressTopmostButton(context.page, 'More actions');
    },
  },
  definePostScene('Block', async ({ page }) => {
    await pressTopmostButton(page, 'More actions');
    await pressTopmostButton(page, /^Block /);
  }),
  definePostScene('Blocked', async ({ page }) => {
    for (const name of ['More actions', /^Block /, /^Block$/]) await pressTopmostButton(page, name);
  }),
  definePostScene(
    'Report',
    async ({ page, t }) => {
      await pressTopmostButton(page, t('interaction.report'));
      await page.getByRole('radio').first().click();
    },
    true,
  ),
  definePostScene('Comments, signed out', openComments, true),
  definePostScene('Comments loading', async (context) => {
    await stallRequests(context.page, COMMENTS);
    await openComments(context);
  }),
  definePostScene('Comments offline', async (context) => {
    await abortRequests(context.page, COMMENTS);
    await openComments(context);
  }),
  definePostScene('Comment menu', async (context) => {
    await openComments(context);
    await pressTopmostButton(context.page, /^Actions for the comment/);
  }),
  {
    name: 'First comment failed',
    async reachState(context) {
      const { page } = context;
      await openOwnBoard(context);
      await openComments(context);
      await expect(page.getByText('No comments yet')).toBeVisible();
      await abortRequests(page, COMMENTS);
      // A click waits for the sheet to stop rising. Focusing earlier would scroll the page.
      await page.getByLabel('Your comment').click();
      await page.getByLabel('Your comment').fill('Shout if the lockbox sticks.');
      await pressTopmostButton(page, 'Send');
    },
  },
]);
