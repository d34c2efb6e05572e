import type { ApiClient } from './apiClient';
import type { Category, Language, ListedPostPage } from './generated/schema';

export interface DiscoverFilter {
  language: Language;
  /** Undefined for all categories. */
  category?: Category;
}

export function listListedPosts(
  api: ApiClient,
  { language, category }: DiscoverFilter,
  cursor?: string,
): Promise<ListedPostPage> {
  return api.request('get', '/discover', { query: { lang: language, category, cursor } });
}
