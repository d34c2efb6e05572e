import { randomUUID } from 'node:crypto';

import { expect, expectAccessible, startSignedIn, test } from './fixtures';

async function publishPendingPost(api, listing) {
  const author = await api.createVerifiedUser();
  return api.publishItem(author, { title: `茶馆地图 ${randomUUID().slice(0, 8)}`, listing });
}

async function publishListedPost(api, listing) {
  const post = await publishPendingPost(api, listing);
  const user = await api.logInAs('admin');
  await api.send('POST', `/admin/listings/${post.id}/review`, {
    user,
    data: { state: 'approved' },
  });
  return post;
}

async function openAdminReview(page, api) {
  await startSignedIn(page, await api.logInAs('admin'));
  await page.goto('/profile');
  await page.getByRole('button', { name: /Admin review/ }).click();
}

/** The list renders only the rows near the screen, so a row further down needs scrolling. */
async function scrollToRow(page, testId) {
  const row = page.getByTestId(testId);
  await page.mouse.move(195, 500);
  await expect(async () => {
    if ((await row.count()) === 0) await page.mouse.wheel(0, 500);
    await expect(row).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  return row;
}

test('lists an approved Chinese Post under its category', async ({ page, otherPage, api }) => {
  const post = await publishPendingPost(api, { category: 'events', language: 'zh' });
  await openAdminReview(page, api);
  const card = await scrollToRow(page, `pending-listing-${post.id}`);
  await expectAccessible(page);

  await card.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Approved. It’s on Discover now.')).toBeVisible();
  await otherPage.goto('/discover');
  await otherPage.getByRole('radio', { name: '中文' }).click();
  await otherPage.getByRole('radio', { name: 'Events' }).click();

  await expect(otherPage.getByText(post.title)).toBeVisible();
  await expectAccessible(otherPage);
});

test('opens a listed Post signed out without revealing its phrase', async ({ page, api }) => {
  const post = await publishListedPost(api, { category: 'gaming', language: 'en' });
  await page.goto('/discover');
  await page.getByRole('radio', { name: 'Gaming' }).click();

  await page.getByText(post.title).click();

  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
  expect(await page.content()).not.toContain(post.phrase);
});

test('ends lookup when an admin removes a reported Post', async ({ page, api }) => {
  const post = await publishListedPost(api, { category: 'news', language: 'en' });
  await api.send('POST', '/reports', { data: { itemId: post.id, reason: 'spam' } });
  await openAdminReview(page, api);
  await page.getByRole('radio', { name: 'Reports' }).click();
  const card = await scrollToRow(page, `report-group-${post.id}`);

  await card.getByRole('button', { name: 'Remove Post' }).click();
  await page.getByRole('button', { name: 'Remove item' }).click();

  await expect(page.getByText('Item removed')).toBeVisible();
  const response = await api.request.post('/lookup', { data: { phrase: post.phrase } });
  expect(response.status()).toBe(404);
});
