import { expect } from '../../fixtures';
import { defineScenes } from '../defineScenes';

defineScenes('notFound', [
  {
    name: 'Unknown link',
    isMainScreen: true,
    async reachState({ page, t }) {
      await page.goto('/no-such-screen');
      await expect(page.getByText(t('shell.notFoundTitle'))).toBeVisible();
    },
  },
]);
