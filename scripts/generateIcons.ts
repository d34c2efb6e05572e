import path from 'node:path';

import { chromium } from '@playwright/test';

import { COLORS } from '@/constants/tokens';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/settings';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;

// Both shapes are drawn on a 100 by 100 grid. The bubble's sharp corner is its tail.
const BUBBLE_PATH =
  'M34 0H66A34 34 0 0 1 100 34V66A34 34 0 0 1 66 100H7A7 7 0 0 1 0 93V34A34 34 0 0 1 34 0Z';

function drawKey(color: string): string {
  return `<g fill="none" stroke="${color}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="33" cy="50" r="12"/><path d="M46 50H79V60M66 50V58"/></g>`;
}

const COLOR_MARK = `
  <linearGradient id="fill" x2="1" y2="1">
    <stop stop-color="${COLORS.dark.accent}"/><stop offset="1" stop-color="${COLORS.light.accent}"/>
  </linearGradient>
  <path d="${BUBBLE_PATH}" fill="url(#fill)"/>${drawKey('#fff')}`;

// Android tints a themed icon by its alpha channel, so the key is cut out of the bubble.
const MONOCHROME_MARK = `
  <mask id="key"><rect width="100" height="100" fill="#fff"/>${drawKey('#000')}</mask>
  <path d="${BUBBLE_PATH}" fill="#fff" mask="url(#key)"/>`;

const BACKGROUND = `
  <radialGradient id="glow" cy="0.3" r="0.8">
    <stop stop-color="#4D1A52"/><stop offset="1" stop-color="${COLORS.dark.background}"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#glow)"/>`;

function centerMark(mark: string, scale: number): string {
  const offset = 50 * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${mark}</g>`;
}

// Android masks adaptive icons and the splash image to a circle of 61% of their width.
const DRAWING_BY_FILE_NAME = {
  'icon.png': BACKGROUND + centerMark(COLOR_MARK, 0.64),
  'adaptive-icon.png': centerMark(COLOR_MARK, 0.43),
  'monochrome-icon.png': centerMark(MONOCHROME_MARK, 0.43),
  'splash-icon.png': centerMark(COLOR_MARK, 0.6),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [fileName, drawing] of Object.entries(DRAWING_BY_FILE_NAME)) {
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${drawing}</svg>`,
    );
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
