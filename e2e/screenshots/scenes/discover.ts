import { abortRequests, expect, stallRequests, stubResponse } from '../../fixtures';
import { defineScenes } from '../defineScenes';

const DISCOVER_PATH = /^\/discover$/;

defineScenes('discover', [
  {
    name: 'Feed',
    isMainScreen: true,
    async reachState({ page }) {
      await page.goto('/discover');
      await expect(page.locator('img[src*="/media/"]').first()).toBeVisible();
    },
  },
  {
    name: 'Loading',
    async reachState({ page }) {
      await stallRequests(page, DISCOVER_PATH);
      await page.goto('/discover');
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'Empty category',
    async reachState({ page, t }) {
      await stubResponse(page, DISCOVER_PATH, { json: { items: [], nextCursor: null } });
      await page.goto('/discover');
      await page.getByRole('radio', { name: t('listing.category.food') }).click();
      await expect(page.getByText(t('discover.emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'Offline',
    async reachState({ page, t }) {
      await abortRequests(page, DISCOVER_PATH);
      await page.goto('/discover');
      await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
    },
  },
  {
    name: 'Offline with Posts loaded',
    async reachState({ page, t }) {
      await page.goto('/discover');
      await expect(page.locator('img[src*="/media/"]').first()).toBeVisible();
      await abortRequests(page, DISCOVER_PATH);
      await page.getByRole('tab', { name: t('shell.tabs.open') }).click();
      await page.getByRole('tab', { name: t('shell.tabs.discover') }).click();
      await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
    },
  },
  {
    name: 'Server error',
    async reachState({ page, t }) {
      await stubResponse(page, DISCOVER_PATH, { status: 500, json: { code: 'internal_error' } });
      await page.goto('/discover');
      await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
    },
  },
]);
