import { abortRequests, expect, stallRequests, startSignedIn, stubResponse } from '../../fixtures';
import { defineScenes } from '../defineScenes';

const ADMIN_PATH = /^\/admin\//;

async function openAdmin({ page, api }) {
  await startSignedIn(page, await api.logInAs('admin'));
  await page.goto('/admin');
}

async function openReports(scene) {
  const { page, t } = scene;
  await openAdmin(scene);
  await page.getByRole('radio', { name: t('admin.reportsTab') }).click();
  await expect(page.getByText(t('admin.openItem')).first()).toBeVisible();
}

defineScenes('admin', [
  {
    name: 'Pending listings',
    isMainScreen: true,
    async reachState(scene) {
      await openAdmin(scene);
      await expect(scene.page.getByTestId(/pending-listing/).first()).toBeVisible();
    },
  },
  {
    name: 'Rejection note',
    async reachState(scene) {
      const { page, t } = scene;
      await openAdmin(scene);
      await page
        .getByRole('button', { name: t('admin.reject') })
        .first()
        .click();
      await page.getByLabel(t('admin.noteLabel')).click();
      await page.getByLabel(t('admin.noteLabel')).fill('Please add the quantities.');
    },
  },
  { name: 'Reports', isMainScreen: true, reachState: openReports },
  {
    name: 'Suspend author',
    async reachState(scene) {
      const { page, t } = scene;
      await openReports(scene);
      await page
        .getByRole('button', { name: t('admin.suspend') })
        .first()
        .click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
  {
    name: 'Loading',
    async reachState(scene) {
      await stallRequests(scene.page, ADMIN_PATH);
      await openAdmin(scene);
      await expect(scene.page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'Empty',
    async reachState(scene) {
      await stubResponse(scene.page, ADMIN_PATH, { json: { items: [], nextCursor: null } });
      await openAdmin(scene);
      await expect(scene.page.getByText(scene.t('admin.listingsEmptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'Offline',
    async reachState(scene) {
      await abortRequests(scene.page, ADMIN_PATH);
      await openAdmin(scene);
      await expect(scene.page.getByText(scene.t('common.offlineTitle'))).toBeVisible();
    },
  },
]);
