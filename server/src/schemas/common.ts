import { z } from 'zod';

import { CATEGORIES, ITEM_KINDS, LANGUAGES } from '../core/enums.js';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../core/errors.js';
import { countCodePoints, isStorableText } from '../core/text.js';

interface TextOptions {
  minLength?: number;
  maxLength: number;
  /** False keeps leading and trailing whitespace. */
  isTrimmed?: boolean;
}

/** User text that PostgreSQL can store, with lengths in code points. `minLength` defaults to 1. */
export function createTextSchema({
  minLength = 1,
  maxLength,
  isTrimmed = true,
}: TextOptions): z.ZodString {
  return (isTrimmed ? z.string().trim() : z.string())
    .refine(isStorableText, 'must not contain NUL or a lone surrogate')
    .refine((text) => {
      const length = countCodePoints(text);
      return length >= minLength && length <= maxLength;
    }, `must have ${minLength} to ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** A non-empty array. Zod validates all elements before the length, so the excess is cut first. */
export function createArraySchema<Element extends z.ZodType>(
  element: Element,
  maxLength: number,
): z.ZodType<z.output<Element>[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value),
    z.array(element).min(1).max(maxLength),
  );
}

export interface Page<Element> {
  items: Element[];
  nextCursor: string | null;
}

export function createPageSchema<Element extends z.ZodType>(
  element: Element,
  id: string,
): z.ZodType<Page<z.output<Element>>> {
  return z.object({ items: z.array(element), nextCursor: z.string().nullable() }).meta({ id });
}

// iOS prints UUIDs in uppercase and PostgreSQL in lowercase; ids are compared as strings.
export const uuidSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text));

export const idParamsSchema = z.object({ id: uuidSchema });
export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export const deviceIdHeader = { 'x-device-id': uuidSchema.optional() };
export const idempotencyKeyHeader = { 'idempotency-key': uuidSchema.optional() };
export const itemTokenHeader = { 'x-item-token': z.string().optional() };
export const itemTokenHeadersSchema = z.object(itemTokenHeader);

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });
export const itemKindSchema = z.enum(ITEM_KINDS).meta({ id: 'ItemKind' });

export const authorSchema = z
  .object({ id: uuidSchema, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'Author' });
export type Author = z.infer<typeof authorSchema>;

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
    mediaIds: z
      .array(uuidSchema)
      .optional()
      .meta({ description: 'With media_unavailable: the uploads to repeat.' }),
  })
  .meta({ id: 'ApiError' });
export type ApiError = z.infer<typeof apiErrorSchema>;
