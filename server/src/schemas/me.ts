import { z } from 'zod';

import { ROLES } from '../core/enums.js';
import { LIMITS } from '../core/limits.js';
import { createTextSchema, languageSchema, timestampSchema, uuidSchema } from './common.js';
import { defineContract } from './contract.js';

const VISIBLE_CHARACTER = /[^\p{White_Space}\p{Control}\p{Default_Ignorable_Code_Point}]/u;

export const displayNameSchema = createTextSchema({
  maxLength: LIMITS.displayNameMaxLength,
}).refine((name) => VISIBLE_CHARACTER.test(name), 'must have a visible character');

export const userSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    emailVerified: z.boolean(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    role: z.enum(ROLES).meta({ id: 'Role' }),
    language: languageSchema,
    hasPassword: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

const updateMeRequestSchema = z
  .object({ displayName: displayNameSchema.optional(), language: languageSchema.optional() })
  .meta({ id: 'UpdateMeRequest' });
export type UpdateMeRequest = z.infer<typeof updateMeRequestSchema>;

export const meContracts = {
  getMe: defineContract({
    summary: 'Read the signed-in user',
    method: 'get',
    path: '/me',
    auth: 'user',
    response: userSchema,
  }),
  updateMe: defineContract({
    summary: 'Change the display name or the language',
    method: 'patch',
    path: '/me',
    auth: 'user',
    body: updateMeRequestSchema,
    response: userSchema,
  }),
  deleteMe: defineContract({
    summary: 'Delete the account with its items and media',
    method: 'delete',
    path: '/me',
    auth: 'user',
  }),
};
