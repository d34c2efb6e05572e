import { z } from 'zod';

import { LIMITS } from '../core/limits.js';
import { createArraySchema, createTextSchema, uuidSchema } from './common.js';
import { mediaSchema } from './media.js';

const mediaTypeSchema = z.enum(['photo', 'video', 'pdf']);
const youtubeIdSchema = z.string().regex(/^[\w-]{11}$/, 'must be an 11-character YouTube video id');
const cellSchema = createTextSchema({
  minLength: 0,
  maxLength: LIMITS.tableCellMaxLength,
  isTrimmed: false,
});

function isNotBlank(text: string): boolean {
  return text.trim() !== '';
}

const inputBase = {
  id: uuidSchema.optional().meta({ description: 'Unique within the item; generated when absent.' }),
};

const segmentInputSchema = z
  .discriminatedUnion('type', [
    z
      .object({
        ...inputBase,
        type: z.literal('text'),
        text: createTextSchema({ maxLength: LIMITS.textMaxLength, isTrimmed: false }).refine(
          isNotBlank,
          'must not be blank',
        ),
      })
      .meta({ id: 'TextSegmentInput' }),
    z
      .object({
        ...inputBase,
        type: z.literal('table'),
        rows: createArraySchema(z.tuple([cellSchema, cellSchema]), LIMITS.tableMaxRows),
      })
      .meta({ id: 'TableSegmentInput' }),
    z
      .object({ ...inputBase, type: mediaTypeSchema, mediaId: uuidSchema })
      .meta({ id: 'MediaSegmentInput' }),
    z
      .object({
        ...inputBase,
        type: z.literal('youtube'),
        youtubeId: youtubeIdSchema,
        startSec: z.int32().min(0).nullish(),
      })
      .meta({ id: 'YoutubeSegmentInput' }),
  ])
  .meta({ id: 'SegmentInput' });
export type SegmentInput = z.infer<typeof segmentInputSchema>;

function hasUniqueIds(segments: SegmentInput[]): boolean {
  const ids = segments.flatMap((segment) => segment.id ?? []);
  return new Set(ids).size === ids.length;
}

export const segmentInputsSchema = createArraySchema(
  segmentInputSchema,
  LIMITS.segmentMaxCount,
).refine(hasUniqueIds, 'must not repeat a segment id');

const outputBase = { id: uuidSchema, position: z.int() };

/** Also the stored format of `items.segments`: a new field must be optional or migrated. */
export const segmentSchema = z
  .discriminatedUnion('type', [
    z
      .object({ ...outputBase, type: z.literal('text'), text: z.string() })
      .meta({ id: 'TextSegment' }),
    z
      .object({
        ...outputBase,
        type: z.literal('table'),
        rows: z.array(z.tuple([z.string(), z.string()])),
      })
      .meta({ id: 'TableSegment' }),
    z
      .object({ ...outputBase, type: mediaTypeSchema, mediaId: uuidSchema, media: mediaSchema })
      .meta({ id: 'MediaSegment' }),
    z
      .object({
        ...outputBase,
        type: z.literal('youtube'),
        youtubeId: z.string(),
        startSec: z.int().nullable(),
        youtubeTitle: z.string().nullable(),
        thumbUrl: z.string(),
      })
      .meta({ id: 'YoutubeSegment' }),
  ])
  .meta({ id: 'Segment' });
export type Segment = z.infer<typeof segmentSchema>;
