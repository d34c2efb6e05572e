import { createContext, use } from 'react';

import type { ApiClient } from './apiClient';

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const api = use(ApiClientContext);
  if (!api) throw new Error('useApiClient requires an ApiClientContext ancestor');
  return api;
}
