import { z } from 'zod';

import { LIMITS } from '../core/limits.js';
import { createTextSchema, languageSchema } from './common.js';
import { defineContract } from './contract.js';
import { displayNameSchema, userSchema } from './me.js';

// A Chinese keyboard types the full-width ＠ and 。, and a copied contact can carry direction marks.
function normalizeEmail(email: string): string {
  return email
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailMaxLength)
  .check(z.email());
const newPasswordSchema = createTextSchema({
  minLength: LIMITS.passwordMinLength,
  maxLength: LIMITS.passwordMaxLength,
  isTrimmed: false,
});
const passwordSchema = createTextSchema({ maxLength: LIMITS.passwordMaxLength, isTrimmed: false });
const codeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${LIMITS.codeLength}}$`), `must have ${LIMITS.codeLength} digits`);

const sessionSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

const signUpRequestSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
    language: languageSchema.optional(),
  })
  .meta({ id: 'SignUpRequest' });
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

const signUpResponseSchema = z
  .object({ ...sessionSchema.shape, isCodeSent: z.boolean() })
  .meta({ id: 'SignUpResponse' });
export type SignUpResponse = z.infer<typeof signUpResponseSchema>;

const logInRequestSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'LogInRequest' });
export type LogInRequest = z.infer<typeof logInRequestSchema>;

const googleLogInRequestSchema = z
  .object({ idToken: z.string().min(1), language: languageSchema.optional() })
  .meta({ id: 'GoogleLogInRequest' });
export type GoogleLogInRequest = z.infer<typeof googleLogInRequestSchema>;

const resetPasswordRequestSchema = z
  .object({ email: emailSchema, code: codeSchema, password: newPasswordSchema })
  .meta({ id: 'ResetPasswordRequest' });
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

const changePasswordRequestSchema = z
  .object({ currentPassword: passwordSchema, password: newPasswordSchema })
  .meta({ id: 'ChangePasswordRequest' });
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const authContracts = {
  signUp: defineContract({
    summary: 'Create an account and mail a verification code',
    method: 'post',
    path: '/auth/signup',
    auth: 'none',
    body: signUpRequestSchema,
    status: 201,
    response: signUpResponseSchema,
    errors: ['email_taken', 'rate_limited'],
  }),
  logIn: defineContract({
    summary: 'Start a session with an email and a password',
    method: 'post',
    path: '/auth/login',
    auth: 'none',
    body: logInRequestSchema,
    response: sessionSchema,
    errors: ['invalid_credentials', 'account_suspended', 'rate_limited'],
  }),
  logInWithGoogle: defineContract({
    summary: 'Start a session with a Google ID token',
    method: 'post',
    path: '/auth/google',
    auth: 'none',
    body: googleLogInRequestSchema,
    response: sessionSchema,
    errors: ['invalid_google_token', 'account_suspended', 'email_taken', 'rate_limited'],
  }),
  logOut: defineContract({
    summary: 'End the current session',
    method: 'post',
    path: '/auth/logout',
    auth: 'user',
  }),
  sendVerificationCode: defineContract({
    summary: 'Mail a new verification code',
    method: 'post',
    path: '/auth/verify/send',
    auth: 'user',
    errors: ['rate_limited', 'mail_unavailable'],
  }),
  checkVerificationCode: defineContract({
    summary: 'Verify the email with the mailed code',
    method: 'post',
    path: '/auth/verify/check',
    auth: 'user',
    body: z.object({ code: codeSchema }).meta({ id: 'CheckCodeRequest' }),
    response: userSchema,
    errors: ['invalid_code', 'code_expired', 'rate_limited'],
  }),
  sendPasswordResetCode: defineContract({
    summary: 'Mail a password reset code; succeeds for an unknown email too',
    method: 'post',
    path: '/auth/password/forgot',
    auth: 'none',
    body: z.object({ email: emailSchema }).meta({ id: 'ForgotPasswordRequest' }),
    errors: ['rate_limited', 'mail_unavailable'],
  }),
  resetPassword: defineContract({
    summary: 'Set a password with the mailed code and end all other sessions',
    method: 'post',
    path: '/auth/password/reset',
    auth: 'none',
    body: resetPasswordRequestSchema,
    response: sessionSchema,
    errors: ['invalid_code', 'code_expired', 'account_suspended', 'rate_limited'],
  }),
  changePassword: defineContract({
    summary: 'Change the password and end all other sessions',
    method: 'post',
    path: '/auth/password/change',
    auth: 'user',
    body: changePasswordRequestSchema,
    errors: ['incorrect_password', 'rate_limited'],
  }),
};
