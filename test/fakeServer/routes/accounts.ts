import { randomUUID } from 'node:crypto';

import { buildUser } from '../../factories';
import { FakeApiError, requireAccount, type Handlers } from '../handlers';
import { createSession } from '../sessions';
import type { AccountRecord, FakeState } from '../state';

export const FAKE_CODE = '482913';

function findAccount(state: FakeState, email: string): AccountRecord | undefined {
  return state.accounts.find(({ user }) => user.email === email);
}

function consumeCode(account: AccountRecord | undefined, code: string): AccountRecord {
  if (account?.code !== code) throw new FakeApiError(400, 'invalid_code');
  account.code = null;
  account.user = { ...account.user, emailVerified: true };
  return account;
}

function updateUser(account: AccountRecord | null, changes: Partial<AccountRecord['user']>) {
  const record = requireAccount(account);
  record.user = { ...record.user, ...changes };
  return record.user;
}

export const accountHandlers: Handlers = {
  signUp({ state, body: { password, ...profile } }) {
    if (findAccount(state, profile.email)) throw new FakeApiError(409, 'email_taken');
    const user = buildUser({ ...profile, emailVerified: false });
    state.accounts.push({ user, password, code: FAKE_CODE });
    return { ...createSession(state, user), isCodeSent: true };
  },

  logIn({ state, body }) {
    const account = findAccount(state, body.email);
    if (account?.password !== body.password) throw new FakeApiError(401, 'invalid_credentials');
    return createSession(state, account.user);
  },

  /** Takes an email as the ID token. */
  logInWithGoogle({ state, body: { idToken: email, language } }) {
    if (!findAccount(state, email)) {
      const user = buildUser({ email, language, hasPassword: false });
      state.accounts.push({ user, password: randomUUID(), code: null });
    }
    return createSession(state, findAccount(state, email).user);
  },

  logOut({ state, headers }) {
    state.sessions.delete(headers.authorization.replace('Bearer ', ''));
  },

  sendVerificationCode({ account }) {
    requireAccount(account).code = FAKE_CODE;
  },

  checkVerificationCode: ({ account, body }) =>
    consumeCode(requireAccount(account), body.code).user,

  sendPasswordResetCode({ state, body }) {
    const account = findAccount(state, body.email);
    if (account) account.code = FAKE_CODE;
  },

  resetPassword({ state, body }) {
    const account = consumeCode(findAccount(state, body.email), body.code);
    account.password = body.password;
    return createSession(state, updateUser(account, { hasPassword: true }));
  },

  changePassword({ account, body }) {
    if (requireAccount(account).password !== body.currentPassword) {
      throw new FakeApiError(403, 'incorrect_password');
    }
    account.password = body.password;
  },

  getMe: ({ account }) => requireAccount(account).user,

  updateMe: ({ account, body }) => updateUser(account, body),

  uploadAvatar: ({ account }) =>
    updateUser(account, { avatarUrl: `/media/${randomUUID()}/a.webp` }),

  deleteAvatar: ({ account }) => updateUser(account, { avatarUrl: null }),

  deleteMe({ state, account }) {
    const { user } = requireAccount(account);
    state.accounts = state.accounts.filter((record) => record !== account);
    state.items = state.items.filter(({ item }) => item.author.id !== user.id);
  },
};
