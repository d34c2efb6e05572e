import type { YoutubeClient } from '../../src/core/youtubeClient.js';

const SAMPLE_TITLES = {
  'aqz-KE-bpKQ': 'Big Buck Bunny',
  jNQXAC9IVRw: 'Me at the zoo',
};

/** Answers from `titlesById`. Any other id has no title, as when embedding is off. */
export function createFakeYoutubeClient(
  titlesById: Record<string, string> = SAMPLE_TITLES,
): YoutubeClient {
  const titles = new Map(Object.entries(titlesById));
  return { fetchTitle: (youtubeId) => Promise.resolve(titles.get(youtubeId) ?? null) };
}
