import { expect, expectAccessible, startSignedIn, test } from './fixtures';
import {
  changeWifiPassword,
  publishHouseGuide,
  publishOldBoard,
  startInBoardEditor,
  TRAIL_MAP_PDF,
} from './fixtures/boards';
import { pressButton } from './fixtures/controls';
import { ageItem } from './fixtures/database';
import { openPhrase } from './fixtures/openPhrase';

test('a segment that the host deletes disappears for a guest, marked "Updated"', async ({
  page,
  otherPage: guestPage,
  api,
}) => {
  const host = await api.createVerifiedUser();
  const board = await publishHouseGuide(api, host);
  await openPhrase(guestPage, board.phrase);
  await expect(guestPage.getByText('The key is in the lockbox')).toBeVisible();
  await startSignedIn(page, host, '/my-items');

  await page.getByText(board.title).click();
  await pressButton(page, 'Delete Text, part 1');
  await pressButton(page, 'Delete');

  await expect(guestPage.getByText('Updated', { exact: true })).toBeVisible();
  await expect(guestPage.getByText('The key is in the lockbox')).toBeHidden();
  await expectAccessible(page);
});

test('a host publishes a house guide and keeps its Wi-Fi table up to date', async ({
  page,
  otherPage: guestPage,
  api,
}) => {
  await startSignedIn(page, await api.createVerifiedUser(), '/create');
  await page.getByText('Keep it up to date').click();
  await pressButton(page, 'Add table');
  await page.getByLabel('Row 2 label').fill('Password');
  await page.getByLabel('Row 2 value').fill('loon-paddle-42');
  await page.getByLabel('Row 1 label').fill('Wi-Fi');
  await page.getByLabel('Row 1 value').fill('Lakeside-5G');
  await pressButton(page, 'Done');
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Title' }).fill('House guide');
  const phrase = await page.getByRole('textbox', { name: 'Key-phrase' }).inputValue();
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'It’s live' })).toBeVisible();
  await pressButton(page, 'Done');
  await openPhrase(guestPage, phrase);
  await expect(guestPage.getByText('loon-paddle-42')).toBeVisible();

  await page.getByRole('button', { name: /^House guide/ }).click();
  await changeWifiPassword(page, 'heron-canoe-7');

  await expect(guestPage.getByText('heron-canoe-7')).toBeVisible();
});

test('a Post refuses a segment change with 409 and keeps its content', async ({ page, api }) => {
  const user = await api.createVerifiedUser();
  const post = await api.publishItem(user, { segments: [{ type: 'text', text: 'As published' }] });

  const response = await api.request.patch(`/items/${post.id}/segments`, {
    headers: { Authorization: `Bearer ${user.token}` },
    data: { expectedVersion: post.version, segments: [{ type: 'text', text: 'Changed' }] },
  });

  expect(response.status()).toBe(409);
  await openPhrase(page, post.phrase);
  await expect(page.getByText('As published')).toBeVisible();
});

test('extending a 28-day-old Board by 7 days stops at 30 days and disables Extend', async ({
  page,
  api,
}) => {
  const host = await api.createVerifiedUser();
  const board = await publishOldBoard(api, host);
  await startInBoardEditor(page, host, board);

  await pressButton(page, 'Extend');
  await page.getByRole('radio', { name: /\+7 days.*Stops at the 30-day limit/ }).click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Extend' }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Extend' })).toBeDisabled();
  const { expiresAt, originalCreatedAt } = await api.send('GET', `/items/${board.id}`, {
    user: host,
  });
  expect((Date.parse(expiresAt) - Date.parse(originalCreatedAt)) / 3_600_000).toBe(720);
});

test('after expiry and cleanup, neither the phrase nor the media URL answers', async ({
  page,
  api,
}) => {
  const user = await api.createVerifiedUser();
  const media = await api.uploadMedia(user, TRAIL_MAP_PDF);
  const post = await api.publishItem(user, {
    lifetimeHours: 4,
    segments: [{ type: 'pdf', mediaId: media.id }],
  });
  expect((await api.request.get(media.url)).status()).toBe(200);

  await ageItem(post.id, 5);
  await api.send('POST', '/dev/cleanup');

  await openPhrase(page, post.phrase);
  await expect(page.getByText('Nothing found or expired.')).toBeVisible();
  expect((await api.request.get(media.url)).status()).toBe(404);
});

test('edits from two phones are both kept', async ({ page, otherPage, api }) => {
  const host = await api.createVerifiedUser();
  const board = await publishHouseGuide(api, host);
  await startInBoardEditor(page, host, board);
  await startInBoardEditor(otherPage, host, board);
  await otherPage.getByRole('button', { name: /^Edit Text/ }).click();
  await otherPage.getByLabel('Your text').fill('The key is under the mat.');
  const otherSave = otherPage.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await pressButton(otherPage, 'Done');
  await otherSave;

  await changeWifiPassword(page, 'heron-canoe-7');
  await expect(page.getByText('Changed on another phone')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Apply my changes');

  await expect(page.getByText('All changes saved')).toBeVisible();
  await pressButton(page, 'View');
  await expect(page.getByText('heron-canoe-7')).toBeVisible();
  await expect(page.getByText('The key is under the mat.').last()).toBeVisible();
});

test('a creator shares again from a second phone by typing the phrase once', async ({
  page,
  api,
}) => {
  const user = await api.createVerifiedUser();
  const post = await api.publishItem(user);
  await startSignedIn(page, user, '/my-items');
  await expect(page.getByText('am•••')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, `Actions for ${post.title}`);
  await pressButton(page, 'Share again');
  await expect(page.getByText('It starts with “am”.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Key-phrase' }).fill(post.phrase.toUpperCase());
  await pressButton(page, 'Continue');

  await expect(page.getByLabel(`Key-phrase: ${post.phrase}`)).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Back');
  await expect(page.getByText(post.phrase)).toBeVisible();
});
