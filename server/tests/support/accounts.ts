import request from 'supertest';

import { hashPassword } from '../../src/services/passwords.js';
import { insertUser } from './factories.js';

export const EMAIL = 'ann@example.com';
export const PASSWORD = 'correct horse';

const passwordHash = await hashPassword(PASSWORD);

/** Inserts a verified user who signs in with `EMAIL` and `PASSWORD`. */
export function insertPasswordUser(server, overrides = {}) {
  return insertUser(server, { email: EMAIL, passwordHash, ...overrides });
}

export function signUp(server, overrides = {}) {
  return request(server.app)
    .post('/auth/signup')
    .send({ email: EMAIL, password: PASSWORD, displayName: 'Ann', ...overrides });
}

export function logIn(server, overrides = {}) {
  return request(server.app)
    .post('/auth/login')
    .send({ email: EMAIL, password: PASSWORD, ...overrides });
}

export function getMe(server, { token }) {
  return request(server.app).get('/me').auth(token, { type: 'bearer' });
}

export function getWrongCode(server, email = EMAIL) {
  return server.mailer.getLatestCode(email) === '000000' ? '000001' : '000000';
}
