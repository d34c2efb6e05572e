import { expect, test } from './fixtures';

test('a desktop browser shows the app at phone size', async ({ page }) => {
  await page.setViewportSize({ width: 1440, height: 1000 });

  await page.goto('/');

  const phone = page.getByTitle('Sayso on a phone').contentFrame();
  await expect(phone.getByRole('tab', { name: 'Discover' })).toBeVisible();
  expect(await phone.locator('#root').boundingBox()).toMatchObject({ width: 390, height: 844 });
});
