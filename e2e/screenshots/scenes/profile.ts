import { readFileSync } from 'node:fs';

import { abortRequests, denyPhotoAccess, expect, pickFiles, startSignedIn } from '../../fixtures';
import { defineScenes, type SceneContext } from '../defineScenes';

const LONGEST_NAME = 'Maximiliana Wolfeschlegelsteinhausen 林晓雨';
const PHOTO = { name: 'icon.png', mimeType: 'image/png', buffer: readFileSync('assets/icon.png') };

async function openProfile({ page, api, language }: SceneContext) {
  const displayName = language === 'zh' ? '林晓雨' : 'Jonas Weber';
  await startSignedIn(page, await api.createVerifiedUser({ displayName, language }), '/profile');
}

async function openProfileRow(context: SceneContext, name: string) {
  await openProfile(context);
  await context.page.getByRole('button', { name }).click();
}

defineScenes('profile', [
  {
    name: 'Profile',
    isMainScreen: true,
    async reachState(context) {
      await openProfile(context);
      await expect(context.page.getByText(context.t('profile.editName'))).toBeVisible();
    },
  },
  {
    name: 'Profile, end of the list',
    async reachState(context) {
      await openProfile(context);
      await context.page.getByText(context.t('profile.theme')).hover();
      await context.page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'Profile, signed out',
    isMainScreen: true,
    async reachState({ page, t }) {
      await page.goto('/profile');
      await expect(page.getByText(t('profile.signedOutTitle'))).toBeVisible();
    },
  },
  {
    name: 'Profile, unverified with the longest name',
    isMainScreen: true,
    async reachState({ page, api, t }) {
      const user = await api.createUnverifiedUser({ displayName: LONGEST_NAME });
      await startSignedIn(page, user, '/profile');
      await expect(page.getByText(t('auth.banner.title'))).toBeVisible();
    },
  },
  {
    name: 'Profile, admin',
    async reachState({ page, api, t }) {
      await startSignedIn(page, await api.logInAs('admin'), '/profile');
      await expect(page.getByText(t('profile.adminReview'))).toBeVisible();
    },
  },
  {
    name: 'Edit name, offline',
    async reachState(context) {
      const { page, t } = context;
      await abortRequests(page, /\/me$/);
      await openProfileRow(context, t('profile.editName'));
      await page.getByRole('button', { name: t('common.save') }).click();
      await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
    },
  },
  {
    name: 'Profile photo options',
    async reachState(context) {
      const { page, t } = context;
      await openProfile(context);
      const addButton = page.getByRole('button', { name: t('profile.photo.add') });
      await pickFiles(page, () => addButton.click(), [PHOTO]);
      await page.getByRole('button', { name: t('profile.photo.change') }).click();
      await expect(page.getByText(t('profile.photo.remove'))).toBeVisible();
    },
  },
  {
    name: 'Profile photo, access denied',
    async reachState(context) {
      await denyPhotoAccess(context.page);
      await openProfileRow(context, context.t('profile.photo.add'));
      await expect(context.page.getByText(context.t('profile.photo.deniedTitle'))).toBeVisible();
    },
  },
  {
    name: 'Sign out',
    isMainScreen: true,
    async reachState(context) {
      await openProfileRow(context, context.t('profile.signOut.action'));
      await expect(context.page.getByText(context.t('profile.signOut.message'))).toBeVisible();
    },
  },
  {
    name: 'Delete account',
    isMainScreen: true,
    async reachState(context) {
      await openProfileRow(context, context.t('profile.deletion.title'));
      await expect(context.page.getByRole('textbox')).toBeVisible();
    },
  },
  {
    name: 'Delete account, offline',
    async reachState(context) {
      const { page, t } = context;
      await abortRequests(page, /\/me$/);
      await openProfileRow(context, t('profile.deletion.title'));
      await page.getByRole('textbox').fill('DELETE');
      await page.getByRole('button', { name: t('profile.deletion.submit') }).click();
      await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
    },
  },
  {
    name: 'Blocked authors',
    isMainScreen: true,
    async reachState({ page, t }) {
      const names = ['Quick Prizes Daily', '陈子豪', LONGEST_NAME];
      const authors = names.map((displayName, id) => [id, { id: String(id), displayName }]);
      await page.addInitScript(
        (json) => localStorage.setItem('sayso:blockedAuthors', json),
        JSON.stringify(Object.fromEntries(authors)),
      );
      await page.goto('/settings/blocked-authors');
      await expect(page.getByText(t('profile.blocked.message'))).toBeVisible();
    },
  },
  {
    name: 'Blocked authors, empty',
    async reachState({ page, t }) {
      await page.goto('/settings/blocked-authors');
      await expect(page.getByText(t('profile.blocked.emptyTitle'))).toBeVisible();
    },
  },
  ...(['privacy', 'terms'] as const).map((name) => ({
    name: `Legal, ${name}`,
    isMainScreen: true,
    async reachState({ page, t }: SceneContext) {
      await page.goto(`/legal/${name}`);
      await expect(page.getByText(t(`legal.${name}.summary`))).toBeVisible();
    },
  })),
]);
