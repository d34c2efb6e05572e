import type { Page } from '@playwright/test';

import {
  createUniqueEmail,
  expect,
  expectAccessible,
  setGoogleAccount,
  startSignedIn,
  test,
} from './fixtures';
import { fillField, pressButton } from './fixtures/controls';

const NEW_PASSWORD = 'a new long password';

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

async function deleteAccount(page: Page) {
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type “DELETE” to confirm', 'DELETE');
  await expectAccessible(page);
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('tab', { name: 'Open' })).toHaveAttribute('aria-selected', 'true');
}

test('signing up and verifying returns to the calling screen', async ({ page, api }) => {
  const email = createUniqueEmail();
  await page.goto('/profile');
  await pressButton(page, 'Create account');
  await expectAccessible(page);

  await fillField(page, 'Display name', 'Ann Lee');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Create account');
  await expect(page.getByText('Check your email')).toBeVisible();
  await expectAccessible(page);
  await fillField(page, '6-digit code', await api.readMailedCode(email));
  await pressButton(page, 'I’ve verified');

  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('Verify your email to publish')).toBeHidden();
  await expectAccessible(page);
});

test('Google creates an account with the Google email', async ({ page }) => {
  const email = createUniqueEmail();
  await setGoogleAccount(page, email);
  await page.goto('/profile');

  await pressButton(page, 'Create account');
  await pressButton(page, 'Continue with Google');

  await expect(page).toHaveURL('/profile');
  await expect(page.getByText(email)).toBeVisible();
});

test('a mailed code sets a new password', async ({ page, api }) => {
  const { email } = await api.createVerifiedUser();
  await page.goto('/profile');
  await pressButton(page, 'Sign in');
  await fillField(page, 'Email', email);
  await expectAccessible(page);

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillField(page, 'New password', NEW_PASSWORD);
  await fillField(page, '6-digit code', await api.readMailedCode(email));
  await expectAccessible(page);
  await pressButton(page, 'Save password');

  await expect(page).toHaveURL('/profile');
  const login = await api.request.post('/auth/login', { data: { email, password: NEW_PASSWORD } });
  expect(login.status()).toBe(200);
});

test('an expired session leads to Sign in and back to the draft', async ({ page, api }) => {
  const user = await api.createVerifiedUser();
  await startSignedIn(page, user, '/create');
  await pressButton(page, 'New Post');
  await pressButton(page, 'Add text');
  await fillField(page, 'Your text', 'Meet at the north gate.');
  await pressButton(page, 'Done');
  await pressButton(page, 'Next');
  await fillField(page, 'Title', 'Saturday picnic');
  await api.send('POST', '/auth/logout', { user });

  await pressButton(page, 'Publish');
  await expect(page.getByText('Sign in again', { exact: true })).toBeVisible();
  await signIn(page, user);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Saturday picnic');
  await pressButton(page, 'Publish');
  await expect(page.getByText('It’s live')).toBeVisible();
});

test('deleting an account ends the phrases of its items', async ({ page, api }) => {
  const user = await api.createVerifiedUser();
  const items = [await api.publishItem(user), await api.publishItem(user, { kind: 'board' })];
  await startSignedIn(page, user, '/profile');

  await deleteAccount(page);

  const lookups = items.map(({ phrase }) => api.request.post('/lookup', { data: { phrase } }));
  expect((await Promise.all(lookups)).map((response) => response.status())).toEqual([404, 404]);
});

test('a deleted account cannot sign in', async ({ page, api }) => {
  const user = await api.createVerifiedUser();
  await startSignedIn(page, user, '/profile');
  await deleteAccount(page);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign in');
  await signIn(page, user);

  await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});
