import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import type { FullConfig, Reporter, Suite, TestCase } from '@playwright/test/reporter';

import { CHROMIUM_LAUNCH_OPTIONS } from '../settings';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const CAPTURES_PER_SHEET = 8;

const SHEET_STYLE = `
  body { margin: 0; width: max-content; padding: 24px; background: #8c8190; font: 600 20px sans-serif;
    display: grid; grid-template-columns: repeat(4, max-content); gap: 24px; color: #fff; }
  figure { margin: 0; width: min-content; }
  figcaption { margin-top: 8px; text-align: center; }
  img { display: block; zoom: 0.5; border-radius: 48px; }`;

type Capture = { sceneName: string; image: Buffer };

function toFileName(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]+/g, '-');
}

/** Groups the captures by sheet name, such as `discover-english-dark`, in declaration order. */
function groupCaptures(tests: TestCase[]): Map<string, Capture[]> {
  const capturesBySheet = new Map<string, Capture[]>();
  for (const { parent, title, results } of tests) {
    for (const { name, body } of results.at(-1)?.attachments ?? []) {
      if (!name.startsWith('scene:') || !body) continue;
      const colorScheme = name.slice('scene:'.length);
      const sheetName = toFileName(`${parent.title} ${parent.project()?.name} ${colorScheme}`);
      const captures = capturesBySheet.get(sheetName) ?? [];
      capturesBySheet.set(sheetName, [...captures, { sceneName: title, image: body }]);
    }
  }
  return capturesBySheet;
}

async function renderSheet(page: Page, captures: Capture[]): Promise<Buffer> {
  const figures = captures.map(
    ({ sceneName, image }) =>
      `<figure><img src="data:image/png;base64,${image.toString('base64')}">
       <figcaption>${sceneName}</figcaption></figure>`,
  );
  await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`);
  return page.locator('body').screenshot();
}

async function writeSheets(page: Page, sheetName: string, captures: Capture[]): Promise<void> {
  const sceneDirectory = path.join(OUTPUT_DIRECTORY, 'scenes', sheetName);
  await mkdir(sceneDirectory, { recursive: true });
  for (const { sceneName, image } of captures) {
    await writeFile(path.join(sceneDirectory, `${toFileName(sceneName)}.png`), image);
  }

  for (const fileName of await readdir(OUTPUT_DIRECTORY)) {
    if (fileName.startsWith(`${sheetName}-`)) await rm(path.join(OUTPUT_DIRECTORY, fileName));
  }
  for (let start = 0; start < captures.length; start += CAPTURES_PER_SHEET) {
    const sheet = await renderSheet(page, captures.slice(start, start + CAPTURES_PER_SHEET));
    const fileName = `${sheetName}-${start / CAPTURES_PER_SHEET + 1}.png`;
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), sheet);
    console.log(`Wrote screenshots/${fileName}`);
  }
}

/** Writes each capture to screenshots/scenes, and contact sheets of them to screenshots. */
export default class ContactSheetReporter implements Reporter {
  private tests: TestCase[] = [];

  onBegin(_config: FullConfig, suite: Suite): void {
    this.tests = suite.allTests();
  }

  async onEnd(): Promise<void> {
    const capturesBySheet = groupCaptures(this.tests);
    if (capturesBySheet.size === 0) return;

    const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
    const page = await browser.newPage();
    for (const [sheetName, captures] of capturesBySheet) {
      await writeSheets(page, sheetName, captures);
    }
    await browser.close();
  }
}
