import { createUniqueEmail, createUniquePhrase, expect, expectAccessible, test } from './fixtures';
import { DraftPage } from './fixtures/drafts';
import { abortRequests } from './fixtures/network';
import { openPhrase } from './fixtures/openPhrase';
import { createPdfFile, createPhotoFile, createVideoFile } from './fixtures/sampleFiles';
import { API_URL } from './settings';

const WIFI_ROWS = [
  ['Wi-Fi', 'Lakeside-5G'],
  ['Password', 'loon-paddle-42'],
];

async function publishDraft(draft: DraftPage) {
  await draft.getPublishButton().click();
  await expect(draft.page.getByText('It’s live')).toBeVisible();
}

test('a new user publishes text and a table that a signed-out reader opens', async ({
  page,
  otherPage,
  api,
}) => {
  const draft = new DraftPage(page);
  const email = createUniqueEmail();
  await page.goto('/create');
  await draft.getButton('Create account').click();
  await draft.getField('Display name').fill('Mara Lindqvist');
  await draft.getField('Email').fill(email);
  await draft.getField('Password').fill('correct horse battery');
  await draft.getField('Password').press('Enter');
  await expect(page.getByText('Check your email')).toBeVisible();
  await draft.getField('6-digit code').fill(await api.readMailedCode(email));
  await draft.getButton('I’ve verified').click();

  await draft.getButton('New Post').click();
  await draft.addText('The key is in the lockbox by the porch.');
  await draft.addTable(WIFI_ROWS);
  await expectAccessible(page);
  await draft.enterDetails({ title: 'Lakeside cabin guide' });
  await expectAccessible(page);
  const suggestedPhrase = await draft.getField('Key-phrase').inputValue();
  await publishDraft(draft);
  await openPhrase(otherPage, suggestedPhrase);

  await expect(otherPage.getByRole('heading', { name: 'Lakeside cabin guide' })).toBeVisible();
  await expect(otherPage.getByText('The key is in the lockbox by the porch.')).toBeVisible();
  await expect(otherPage.getByText('loon-paddle-42')).toBeVisible();
});

test('a signed-out reader sees all six segment types', async ({ page, otherPage, api }) => {
  const draft = new DraftPage(page);
  const phrase = createUniquePhrase();
  await otherPage.setViewportSize({ width: 390, height: 1600 });
  await draft.start(await api.createVerifiedUser());
  await draft.addText('Welcome to the lake.');
  await draft.addTable(WIFI_ROWS);
  await draft.addFiles('photo', [await createPhotoFile()]);
  await draft.addFiles('video', [await createVideoFile()]);
  await draft.addYoutubeLink('youtu.be/jNQXAC9IVRw?t=5');
  await draft.addFiles('pdf', [createPdfFile('入住指南.pdf')]);
  await draft.getButton('Preview').click();
  await expectAccessible(page);
  await draft.getButton('Back').click();

  await draft.enterDetails({ title: 'Everything', phrase });
  await publishDraft(draft);
  await openPhrase(otherPage, phrase);

  await expect(otherPage.getByText('Welcome to the lake.')).toBeVisible();
  await expect(otherPage.getByText('Lakeside-5G')).toBeVisible();
  await expect(otherPage.locator('img[src*="/media/"]')).toHaveJSProperty('naturalWidth', 1080);
  await expect(otherPage.getByRole('button', { name: /Play video/ })).toBeVisible();
  await expect(otherPage.getByText('Me at the zoo')).toBeVisible();
  await expect(otherPage.getByText('入住指南.pdf')).toBeVisible();
});

test('a failed upload blocks Publish until its retry succeeds', async ({ page, api }) => {
  const draft = new DraftPage(page);
  await draft.start(await api.createVerifiedUser());
  await abortRequests(page, /^\/media$/);
  await draft.addFiles('pdf', [createPdfFile('Trail map.pdf')]);
  await expect(page.getByText('Upload failed')).toBeVisible();
  await draft.enterDetails({ title: 'Trail map' });
  await expect(draft.getPublishButton()).toBeDisabled();

  await page.unrouteAll();
  await draft.getButton('Back').click();
  await page.getByRole('button', { name: 'Retry Trail map.pdf' }).click();
  await draft.getButton('Next').click();

  await publishDraft(draft);
});

test('a phrase that is live on another item is refused', async ({ page, api }) => {
  const { phrase } = await api.publishItem(await api.createVerifiedUser());
  const draft = new DraftPage(page);
  await draft.start(await api.createVerifiedUser());
  await draft.addText('Hello');
  await draft.enterDetails({ title: 'Second item', phrase });

  await draft.getPublishButton().click();

  await expect(page.getByText('Phrase taken, choose another.')).toBeVisible();
});

test('a custom time 8 days ahead is refused', async ({ page, api }) => {
  const draft = new DraftPage(page);
  await draft.start(await api.createVerifiedUser());
  await draft.addText('Hello');
  await draft.enterDetails({ title: 'Too far ahead' });

  await page.getByRole('radio', { name: 'Pick a time' }).click();
  await page
    .getByLabel('Date and time it disappears')
    .fill(new Date(Date.now() + 8 * 24 * 3_600_000).toISOString().slice(0, 16));

  await expect(page.getByText('Pick a time between 1 hour and 7 days from now.')).toBeVisible();
  await expect(draft.getPublishButton()).toBeDisabled();
});

test('a Board has no Discover option', async ({ page, api }) => {
  const draft = new DraftPage(page);
  await draft.start(await api.createVerifiedUser(), 'board');
  await draft.addText('Hello');

  await draft.enterDetails({ title: 'House guide' });

  await expect(page.getByRole('switch')).toHaveText([/^Allow comments/]);
});

test('an unverified user sees the verification notice and cannot publish', async ({
  page,
  api,
}) => {
  const draft = new DraftPage(page);
  await draft.start(await api.createUnverifiedUser());
  await draft.addText('Hello');

  await draft.enterDetails({ title: 'Not yet' });

  await expect(page.getByRole('alert')).toContainText('Verify your email to publish');
  await expect(draft.getPublishButton()).toBeDisabled();
});

test('an edit after a lost response can replace the item that was published', async ({
  page,
  api,
}) => {
  const user = await api.createVerifiedUser();
  const draft = new DraftPage(page);
  await draft.start(user);
  await draft.addText('Hello');
  await draft.enterDetails({ title: 'First title' });
  await page.route(`${API_URL}/items`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await draft.getPublishButton().click();
  await expect(page.getByText('You’re offline')).toBeVisible();

  await draft.getField('Title').fill('Second title');
  await draft.getPublishButton().click();
  await draft.getButton('Replace it').click();
  await expect(page.getByText('It’s live')).toBeVisible();

  expect(await api.send('GET', '/me/items', { user })).toMatchObject({
    items: [{ title: 'Second title' }],
  });
});

test('dragging a handle reorders the segments', async ({ page, api }) => {
  const draft = new DraftPage(page);
  await draft.start(await api.createVerifiedUser());
  await draft.addText('First');
  await draft.addText('Second');
  const rows = page.getByTestId('segment-row');

  await page.getByTestId('drag-handle').first().hover();
  const { x, y } = await page.getByTestId('drag-handle').last().boundingBox();
  await page.mouse.down();
  // The row grows once it has been picked up.
  await expect.poll(async () => (await rows.first().boundingBox()).width).toBeGreaterThan(355);
  await page.mouse.move(x + 22, y + 60, { steps: 20 });
  await page.mouse.up();

  await expect(rows).toHaveText([/Second/, /First/]);
});
