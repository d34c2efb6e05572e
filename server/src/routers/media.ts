import { LIMITS } from '../core/limits.js';
import { sendMediaFile } from '../middleware/fileDownload.js';
import { createUpload } from '../middleware/fileUpload.js';
import { bindRoute, type Route } from '../middleware/route.js';
import { mediaContracts } from '../schemas/media.js';
import { uploadAttachment } from '../services/attachmentUploads.js';
import { deleteAvatar, uploadAvatar } from '../services/avatars.js';
import { findMediaFile } from '../services/mediaDownloads.js';

export const mediaRoutes: Route[] = [
  bindRoute(mediaContracts.downloadMedia, async (context, { params, user, response }) => {
    const file = await findMediaFile(context, { ...params, userId: user?.id ?? null });
    await sendMediaFile(response, file);
  }),
  bindRoute(mediaContracts.uploadMedia, (context, { user, request, response }) =>
    uploadAttachment(context, user.id, createUpload(request, response, LIMITS.videoMaxBytes)),
  ),
  bindRoute(mediaContracts.uploadAvatar, (context, { user, request, response }) =>
    uploadAvatar(context, user.id, createUpload(request, response, LIMITS.photoMaxBytes)),
  ),
  bindRoute(mediaContracts.deleteAvatar, (context, { user }) => deleteAvatar(context, user.id)),
];
