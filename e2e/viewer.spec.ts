import { expect, expectAccessible, startSignedIn, test } from './fixtures';
import { pressButton } from './fixtures/controls';
import { openViewer, publishPhotos } from './fixtures/viewer';

const NOT_FOUND = 'Nothing found or expired.';

async function publishListedPost(api) {
  const listing = { category: 'other', language: 'en' };
  const item = await api.publishItem(await api.createVerifiedUser(), { listing });
  const admin = await api.logInAs('admin');
  const review = { user: admin, data: { state: 'approved' } };
  await api.send('POST', `/admin/listings/${item.id}/review`, review);
  return { item, admin };
}

test('a live edit above the reader keeps their scroll position', async ({ api, page }) => {
  const user = await api.createVerifiedUser();
  const segments = Array.from({ length: 10 }, (_, index) => ({
    type: 'text',
    text: `Step ${index}${'\nKeep to the marked trail.'.repeat(8)}`,
  }));
  const board = await api.publishItem(user, { kind: 'board', segments });
  await openViewer(page, board.phrase);
  const paragraph = page.getByText('Step 6');
  await paragraph.evaluate((element) => element.scrollIntoView());
  const initialTop = (await paragraph.boundingBox()).y;

  const data = { expectedVersion: board.version, segments: board.segments.slice(1) };
  await api.send('PATCH', `/items/${board.id}/segments`, { user, data });

  await expect(page.getByRole('status')).toHaveText(/Updated/);
  expect((await paragraph.boundingBox()).y).toBe(initialTop);
});

test('photos load as they scroll into view, not before', async ({ api, page }) => {
  const item = await publishPhotos(api, 8);
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));
  const listRequestedIndexes = () =>
    item.segments.flatMap(({ media }, index) =>
      requestedPaths.includes(media.previewUrl) ? index : [],
    );

  await openViewer(page, item.phrase);
  await expect.poll(listRequestedIndexes).toEqual([0, 1, 2]);
  await page.getByRole('button', { name: 'Photo 8 of 8' }).scrollIntoViewIfNeeded();

  await expect.poll(listRequestedIndexes).toContain(7);
});

test('a full-screen photo swipes to the next', async ({ api, page }) => {
  await openViewer(page, (await publishPhotos(api, 2)).phrase);
  await pressButton(page, 'Photo 1 of 2');
  await expect(page.getByText('1 of 2')).toBeVisible();
  await expectAccessible(page);

  await page.mouse.move(370, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a signed-out comment leads to Sign in and back', async ({ api, page }) => {
  const item = await api.publishItem(await api.createVerifiedUser());
  const reader = await api.createVerifiedUser();
  await openViewer(page, item.phrase);
  await pressButton(page, 'Comment');

  await pressButton(page, 'Sign in to comment');
  await page.getByLabel('Email').fill(reader.email);
  await page.getByLabel('Password', { exact: true }).fill(reader.password);
  await pressButton(page, 'Sign in');
  await page.getByLabel('Your comment').fill('Found the key, thanks!');
  await pressButton(page, 'Send');

  await expect(page.getByLabel('Your comment')).toHaveValue('');
  await expect(page.getByText('Found the key, thanks!')).toBeVisible();
  await expectAccessible(page);
});

test('an upvote survives a restart', async ({ api, page }) => {
  const { item } = await publishListedPost(api);
  await startSignedIn(page, await api.createVerifiedUser(), `/items/${item.id}`);

  await Promise.all([page.waitForResponse(/vote/), page.getByRole('switch').click()]);
  await page.reload();

  await expect(page.getByRole('switch', { name: 'Upvote, 1 vote' })).toBeChecked();
});

test('a signed-out user reports an item', async ({ api, page }) => {
  await openViewer(page, (await api.publishItem(await api.createVerifiedUser())).phrase);
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: /Spam/ }).click();
  await expectAccessible(page);

  await pressButton(page, 'Send report');

  await expect(page.getByText('Thanks. A moderator will take a look.')).toBeVisible();
});

test('an admin’s removal clears a recipient’s open Viewer', async ({ api, page, otherPage }) => {
  const { item, admin } = await publishListedPost(api);
  await openViewer(page, item.phrase);
  await startSignedIn(otherPage, admin, `/items/${item.id}`);

  await pressButton(otherPage, 'More actions');
  await pressButton(otherPage, 'Remove');
  await otherPage
    .getByRole('dialog', { name: /^Remove/ })
    .getByRole('button', { name: 'Remove' })
    .click();

  await expect(page.getByText(NOT_FOUND)).toBeVisible();
  await expect(page.getByText('The key is in the lockbox')).toBeHidden();
});
