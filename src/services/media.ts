import type { ApiClient } from './apiClient';
import type { Media } from './generated/schema';

export function uploadMedia(
  api: ApiClient,
  upload: Parameters<ApiClient['upload']>[1],
): Promise<Media> {
  return api.upload('/media', upload);
}
