import { z } from 'zod';
import type { YoutubeClient } from '../core/youtubeClient.js';

export const YOUTUBE_BASE_URL = 'https://www.youtube.com';

const REQUEST_TIMEOUT_MS = 3000;

// PostgreSQL cannot store NUL or a lone surrogate, and a title must not fail a publish.
const oembedResponseSchema = z.object({ title: z.string().regex(/^[^\0\p{Surrogate}]{1,500}$/u) });

export function createYoutubeOembedClient(baseUrl: string): YoutubeClient {
  return {
    async fetchTitle(youtubeId) {
      const url = new URL('/oembed', baseUrl);
      url.searchParams.set('url', `${YOUTUBE_BASE_URL}/watch?v=${youtubeId}`);
      url.searchParams.set('format', 'json');
      try {
        const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
        return oembedResponseSchema.parse(await response.json()).title;
      } catch {
        // The link works without a title. A 401, for example, means only that embedding is off.
        return null;
      }
    },
  };
}
