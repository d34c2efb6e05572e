import type { ListedPost } from '@/services/generated/schema';

import { isLive, type Handlers } from '../handlers';
import type { ItemRecord } from '../state';

const PAGE_SIZE = 2;

function buildListedPost({ item, listing }: ItemRecord): ListedPost {
  const { id, title, author, expiresAt, voteCount, commentCount, hasVoted, segments } = item;
  return {
    id,
    title,
    author,
    expiresAt,
    voteCount,
    commentCount,
    hasVoted,
    category: listing.category,
    language: listing.language,
    listedAt: item.createdAt,
    excerpt: segments.find(({ type }) => type === 'text')?.text ?? null,
    cover: segments.find(({ type }) => type === 'photo')?.media ?? null,
  };
}

export const discoverHandlers: Handlers = {
  listListedPosts({ state, query }) {
    const posts = state.items
      .filter((record) => isLive(record) && record.listing?.state === 'approved')
      .map(buildListedPost)
      .filter(
        ({ language, category }) =>
          language === query.lang && category === (query.category ?? category),
      );
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;

    return {
      items: posts.slice(startIndex, endIndex),
      nextCursor: endIndex < posts.length ? String(endIndex) : null,
    };
  },
};
