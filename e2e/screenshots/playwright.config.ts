import { defineConfig } from '@playwright/test';

import type { SceneOptions } from './defineScenes';
import flowConfig from '../../playwright.config';

const MAIN_SCREENS = /@main/;

export default defineConfig<SceneOptions>({
  ...flowConfig,
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: '../../test-results/screenshots',
  reporter: [['list'], ['./ContactSheetReporter.ts']],
  use: { ...flowConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'english', use: { colorSchemes: ['light', 'dark'] } },
    { name: 'chinese', grep: MAIN_SCREENS, use: { locale: 'zh-CN', colorSchemes: ['light'] } },
    {
      name: 'small',
      grep: MAIN_SCREENS,
      use: {
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
        colorScheme: 'dark',
        colorSchemes: ['dark'],
      },
    },
  ],
});
