import { randomUUID } from 'node:crypto';

import type { Session, User } from '@/services/generated/schema';

import type { FakeState } from './state';

/** Issues an unsigned JWT with the claims that the app reads. */
export function createSession(state: FakeState, user: User, lifetimeSec = 3600): Session {
  const claims = {
    sub: user.id,
    sid: randomUUID(),
    role: user.role,
    exp: Math.floor(Date.now() / 1000) + lifetimeSec,
  };
  const token = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
  state.sessions.set(token, user.id);
  return { token, user };
}
