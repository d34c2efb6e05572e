import type { PickedFile } from '@/platform/dependencies';

import type { ApiClient } from './apiClient';
import type { UpdateMeRequest, User } from './generated/schema';

export function getMe(api: ApiClient, signal?: AbortSignal): Promise<User> {
  return api.request('get', '/me', { signal });
}

export function updateMe(
  api: ApiClient,
  body: UpdateMeRequest,
  signal?: AbortSignal,
): Promise<User> {
  return api.request('patch', '/me', { body, signal });
}

export function deleteMe(api: ApiClient): Promise<void> {
  // The server deletes up to 1,000 files before it answers.
  return api.request('delete', '/me', { timeoutMs: 60_000 });
}

export function uploadAvatar(api: ApiClient, { uri, name }: PickedFile): Promise<User> {
  return api.upload('/me/avatar', { uri, fileName: name });
}

export function deleteAvatar(api: ApiClient): Promise<User> {
  return api.request('delete', '/me/avatar');
}
