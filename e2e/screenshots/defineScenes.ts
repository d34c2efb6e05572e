import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';

import { expect, test as flowTest, type Api } from '../fixtures';
import { findAccessibilityViolations } from '../fixtures/accessibility';

type ColorScheme = 'light' | 'dark';

export type SceneOptions = {
  /** The state is reached once and captured in each of these. */
  colorSchemes: ColorScheme[];
  safeAreaInsets: { top: number; bottom: number };
};

export type SceneContext = {
  page: Page;
  api: Api;
  language: 'en' | 'zh';
  /** Main screens also run in Chinese, so find their controls by translated text. */
  t: TFunction;
};

export type Scene = {
  name: string;
  /** A main screen is also captured in Chinese and at 320×568. */
  isMainScreen?: boolean;
  /** Leaves the page in the state to capture, and waits for something that only it shows. */
  reachState(context: SceneContext): Promise<unknown>;
};

// Sheets, springs and image fades have no event that tells when they have finished.
const ANIMATION_DURATION_MS = 700;

const test = flowTest.extend<SceneOptions>({
  colorSchemes: [['light'], { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],
});

async function setSafeAreaInsets(page: Page, insets: SceneOptions['safeAreaInsets']) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function applyColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Declares one feature's scenes. `npm run screenshots -- <feature>` captures them alone. */
export function defineScenes(feature: string, scenes: Scene[]): void {
  test.describe(feature, () => {
    for (const scene of scenes) {
      const details = { tag: scene.isMainScreen ? ['@main'] : [] };

      test(scene.name, details, async ({ page, api, locale, colorSchemes, safeAreaInsets }) => {
        const language = locale?.startsWith('zh') ? 'zh' : 'en';
        await setSafeAreaInsets(page, safeAreaInsets);
        await scene.reachState({ page, api, language, t: createI18n(language).t });
        await page.mouse.move(0, 0);

        for (const colorScheme of colorSchemes) {
          await applyColorScheme(page, colorScheme);
          const body = await page.screenshot();
          await test.info().attach(`scene:${colorScheme}`, { body, contentType: 'image/png' });
          expect.soft(await findAccessibilityViolations(page), colorScheme).toEqual([]);
        }
      });
    }
  });
}
