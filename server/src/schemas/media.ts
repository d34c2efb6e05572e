import { z } from 'zod';

import { uuidSchema } from './common.js';
import { defineContract } from './contract.js';
import { userSchema } from './me.js';

export const mediaSchema = z
  .object({
    id: uuidSchema,
    url: z.string().meta({ description: 'Root-relative path.' }),
    mime: z.string(),
    bytes: z.int(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationSec: z.number().nullable(),
    pageName: z.string().nullable().meta({ description: 'The file name.' }),
    previewUrl: z.string().nullable(),
    thumbhash: z.string().nullable().meta({ description: 'Base64.' }),
  })
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;

const UPLOAD_ERRORS = [
  'invalid_request',
  'upload_timeout',
  'file_too_large',
  'unsupported_media_type',
  'corrupt_file',
  'image_too_large',
  'not_found',
  'storage_full',
] as const;

export const mediaContracts = {
  uploadMedia: defineContract({
    summary: 'Upload a photo, a video or a PDF',
    method: 'post',
    path: '/media',
    auth: 'verified',
    isUpload: true,
    status: 201,
    response: mediaSchema,
    errors: [...UPLOAD_ERRORS, 'quota_exceeded', 'video_too_long', 'unsupported_codec'],
  }),
  downloadMedia: defineContract({
    summary: 'Download a file; supports HEAD and Range',
    method: 'get',
    path: '/media/:publicId/:variant',
    auth: 'optional',
    params: z.object({
      publicId: z.string().regex(/^[0-9a-f]{32}$/),
      variant: z.enum(['full', 'preview']),
    }),
    isDownload: true,
  }),
  uploadAvatar: defineContract({
    summary: 'Replace the avatar',
    method: 'post',
    path: '/me/avatar',
    auth: 'user',
    isUpload: true,
    response: userSchema,
    errors: [...UPLOAD_ERRORS, 'rate_limited'],
  }),
  deleteAvatar: defineContract({
    summary: 'Delete the avatar',
    method: 'delete',
    path: '/me/avatar',
    auth: 'user',
    response: userSchema,
  }),
};
