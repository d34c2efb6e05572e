import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createDisplayNameSchema } from '@/utils/displayNameSchema';

export const DELETION_KEYWORD = 'DELETE';

export interface ProfileValues {
  displayName: string;
}

export function createProfileSchema(t: TFunction): z.ZodType<ProfileValues, ProfileValues> {
  return z.object({ displayName: createDisplayNameSchema(t) });
}

/** Accepts what keyboards make of the keyword: lowercase, full-width letters and added spaces. */
export function isDeletionConfirmed(text: string): boolean {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase() === DELETION_KEYWORD;
}
