import {
  abortRequests,
  createUniqueEmail,
  expect,
  stallRequests,
  startSignedIn,
  stubResponse,
} from '../../fixtures';
import { pressButton } from '../../fixtures/controls';
import { defineScenes, type SceneContext } from '../defineScenes';

async function submitSignIn({ page, t }: SceneContext) {
  await page.goto('/sign-in');
  await page.getByLabel(t('auth.email'), { exact: true }).fill(createUniqueEmail());
  await page.getByLabel(t('auth.password'), { exact: true }).fill('not the password');
  await pressButton(page, t('common.signIn'));
}

async function openVerification({ page, api }: SceneContext, delivery: 'sent' | 'failed') {
  await startSignedIn(page, await api.createUnverifiedUser(), `/verify?delivery=${delivery}`);
}

defineScenes('auth', [
  {
    name: 'Sign in',
    isMainScreen: true,
    async reachState({ page, t }) {
      await page.goto('/sign-in');
      await expect(page.getByText(t('auth.signIn.title'))).toBeVisible();
    },
  },
  {
    name: 'Sign in, submitting',
    async reachState(context) {
      await stallRequests(context.page, /\/auth\/login/);
      await submitSignIn(context);
    },
  },
  {
    name: 'Sign in, wrong password',
    async reachState(context) {
      await submitSignIn(context);
      await expect(context.page.getByText(context.t('errors.invalid_credentials'))).toBeVisible();
    },
  },
  {
    name: 'Sign in, offline',
    async reachState(context) {
      await abortRequests(context.page, /\/auth\/login/);
      await submitSignIn(context);
      await expect(context.page.getByText(context.t('common.offlineTitle'))).toBeVisible();
    },
  },
  {
    name: 'Sign in, session expired',
    async reachState({ page, api, t }) {
      const user = await api.createVerifiedUser();
      await api.send('POST', '/auth/logout', { user });
      await startSignedIn(page, user, '/settings/password');
      await expect(page.getByText(t('auth.signIn.expiredTitle'))).toBeVisible();
    },
  },
  {
    name: 'Sign up',
    isMainScreen: true,
    async reachState({ page, t }) {
      await page.goto('/sign-up');
      await expect(page.getByText(t('auth.signUp.title'))).toBeVisible();
    },
  },
  {
    name: 'Sign up, invalid fields',
    async reachState({ page, t }) {
      await page.goto('/sign-up');
      await page.getByLabel(t('auth.email'), { exact: true }).fill('mara@example');
      await page.getByLabel(t('auth.password'), { exact: true }).fill('short');
      await pressButton(page, t('common.signUp'));
      await expect(page.getByText(t('auth.emailInvalid'))).toBeVisible();
    },
  },
  {
    name: 'Verification',
    isMainScreen: true,
    async reachState(context) {
      await openVerification(context, 'sent');
      await expect(context.page.getByText(context.t('auth.verify.title'))).toBeVisible();
    },
  },
  {
    name: 'Verification, wrong code',
    async reachState(context) {
      const { page, t } = context;
      await stubResponse(page, /\/verify\/check/, { status: 400, json: { code: 'invalid_code' } });
      await openVerification(context, 'sent');
      await page.getByRole('textbox').fill('482913');
      await pressButton(page, t('auth.verify.submit'));
      await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
    },
  },
  {
    name: 'Verification, code not sent',
    async reachState(context) {
      await openVerification(context, 'failed');
      await expect(context.page.getByText(context.t('auth.verify.unsentTitle'))).toBeVisible();
    },
  },
  {
    name: 'Verification, signed out',
    async reachState({ page, t }) {
      await page.goto('/verify');
      await expect(page.getByText(t('auth.required.title'))).toBeVisible();
    },
  },
  {
    name: 'Reset password, email',
    isMainScreen: true,
    async reachState({ page, t }) {
      await page.goto('/reset-password');
      await expect(page.getByText(t('auth.reset.message'))).toBeVisible();
    },
  },
  {
    name: 'Reset password, code',
    isMainScreen: true,
    async reachState({ page, t }) {
      await page.goto(`/reset-password?email=${createUniqueEmail()}`);
      await pressButton(page, t('auth.reset.send'));
      await expect(page.getByText(t('auth.reset.codeTitle'))).toBeVisible();
    },
  },
  {
    name: 'Change password',
    isMainScreen: true,
    async reachState({ page, api, t }) {
      await startSignedIn(page, await api.createVerifiedUser(), '/settings/password');
      await expect(page.getByText(t('auth.change.message'))).toBeVisible();
    },
  },
]);
