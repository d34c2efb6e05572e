import { expect, expectAccessible, test } from './fixtures';
import { ageItem } from './fixtures/database';
import { openViewer, submitPhrase } from './fixtures/viewer';

const NOT_FOUND = 'Nothing found or expired.';

test('a signed-out user opens a Post with " Blue  River seven "', async ({ page }) => {
  await page.goto('/');
  await expectAccessible(page);

  await submitPhrase(page, ' Blue  River seven ');

  await expect(
    page.getByRole('heading', { name: 'Saturday paddle on the Blue River' }),
  ).toBeVisible();
  await expect(page.getByText('Post', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('Open shows the offline banner in airplane mode', async ({ page, context }) => {
  await page.goto('/');
  await page.getByLabel('Key-phrase').waitFor();
  await context.setOffline(true);

  await submitPhrase(page, 'blue river seven');

  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expectAccessible(page);
});

test('ten wrong phrases start a cooldown that refuses a correct one', async ({ page }) => {
  await page.goto('/');
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await Promise.all([
      page.waitForResponse(/lookup/),
      submitPhrase(page, `wrong guess ${attempt}`),
    ]);
  }

  await submitPhrase(page, 'blue river seven');

  await expect(page.getByText(/You can try again in/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open', exact: true })).toBeDisabled();
  await expectAccessible(page);
});

test('a stranger’s reuse of an expired phrase reaches neither an old Viewer nor an old entry', async ({
  api,
  page,
  otherPage,
}) => {
  const item = await api.publishItem(await api.createVerifiedUser(), { kind: 'board' });
  await openViewer(page, item.phrase);
  await openViewer(otherPage, item.phrase);
  await otherPage.goto('/');

  await ageItem(item.id, 73);
  await api.publishItem(await api.createVerifiedUser(), { phrase: item.phrase, title: 'Stranger' });
  // Ageing sends no notification, so the Viewer learns of it on returning to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await otherPage.getByText(item.title).click();

  await expect(page.getByText(NOT_FOUND)).toBeVisible();
  await expect(otherPage.getByText(NOT_FOUND)).toBeVisible();
  await expectAccessible(page);
});
