import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { LANGUAGES, ROLES } from '../core/enums.js';
import { timestamptz } from './columns.js';

export const roleEnum = pgEnum('user_role', ROLES);
export const languageEnum = pgEnum('language', LANGUAGES);
export const codePurposeEnum = pgEnum('code_purpose', ['verify', 'reset']);
export type CodePurpose = (typeof codePurposeEnum.enumValues)[number];

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lowercase. */
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  passwordHash: text(),
  googleSubject: text().unique('users_google_subject_unique'),
  displayName: text().notNull(),
  avatarUrl: text(),
  role: roleEnum().notNull().default('user'),
  language: languageEnum().notNull().default('en'),
  suspendedAt: timestamptz(),
  createdAt: timestamptz().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** Selects an `Author`. */
export const authorColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [
    index('sessions_user_index').on(table.userId),
    index('sessions_expiry_index').on(table.expiresAt),
  ],
);

export const emailCodes = pgTable(
  'email_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: codePurposeEnum().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
    expiresAt: timestamptz().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);
