import type { Role } from './enums.js';

/** The caller of a request, as read from the database for that request. */
export interface AuthenticatedUser {
  id: string;
  sessionId: string;
  role: Role;
  emailVerified: boolean;
  displayName: string;
  avatarUrl: string | null;
}
