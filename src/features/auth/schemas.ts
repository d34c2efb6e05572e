import type { TFunction } from 'i18next';
import { z } from 'zod';

import { LIMITS } from '@/services/generated/constants';
import type {
  ChangePasswordRequest,
  CheckCodeRequest,
  ForgotPasswordRequest,
  LogInRequest,
  ResetPasswordRequest,
  SignUpRequest,
} from '@/services/generated/schema';
import { createDisplayNameSchema } from '@/utils/displayNameSchema';
import { countCharacters } from '@/utils/text';
import { createMaxLengthCheck } from '@/utils/textSchemas';

export type SignUpValues = Omit<SignUpRequest, 'language'>;
export type NewPasswordValues = Omit<ResetPasswordRequest, 'email'>;

type FormSchema<Values> = z.ZodType<Values, Values>;

const CODE_PATTERN = new RegExp(`^\\d{${LIMITS.codeLength}}$`);

function createEmailSchema(t: TFunction): z.ZodString {
  return (
    z
      .string()
      // A Chinese keyboard types the full-width ＠ and 。.
      .overwrite((email) => email.normalize('NFKC').replace(/。/g, '.').trim().toLowerCase())
      .min(1, t('auth.emailRequired'))
      .max(LIMITS.emailMaxLength, t('auth.emailInvalid'))
      .regex(z.regexes.email, t('auth.emailInvalid'))
  );
}

function createPasswordSchema(t: TFunction, minLength: number, message: string): z.ZodString {
  return z
    .string()
    .refine((password) => countCharacters(password) >= minLength, message)
    .check(createMaxLengthCheck(t, LIMITS.passwordMaxLength));
}

function createCurrentPasswordSchema(t: TFunction): z.ZodString {
  return createPasswordSchema(t, 1, t('auth.passwordRequired'));
}

function createNewPasswordSchema(t: TFunction): z.ZodString {
  const min = LIMITS.passwordMinLength;
  return createPasswordSchema(t, min, t('auth.passwordTooShort', { min }));
}

function createCodeSchema(t: TFunction, { isOptional }: { isOptional: boolean }): z.ZodString {
  return z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
    .refine(
      (code) => CODE_PATTERN.test(code) || (isOptional && code === ''),
      t('auth.codeInvalid', { length: LIMITS.codeLength }),
    );
}

export function createSignInSchema(t: TFunction): FormSchema<LogInRequest> {
  return z.object({ email: createEmailSchema(t), password: createCurrentPasswordSchema(t) });
}

export function createSignUpSchema(t: TFunction): FormSchema<SignUpValues> {
  return z.object({
    displayName: createDisplayNameSchema(t),
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
  });
}

export function createVerificationSchema(t: TFunction): FormSchema<CheckCodeRequest> {
  return z.object({ code: createCodeSchema(t, { isOptional: true }) });
}

export function createForgotPasswordSchema(t: TFunction): FormSchema<ForgotPasswordRequest> {
  return z.object({ email: createEmailSchema(t) });
}

export function createResetPasswordSchema(t: TFunction): FormSchema<NewPasswordValues> {
  return z.object({
    code: createCodeSchema(t, { isOptional: false }),
    password: createNewPasswordSchema(t),
  });
}

export function createChangePasswordSchema(t: TFunction): FormSchema<ChangePasswordRequest> {
  return z.object({
    currentPassword: createCurrentPasswordSchema(t),
    password: createNewPasswordSchema(t),
  });
}
