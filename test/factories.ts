import { randomUUID } from 'node:crypto';

import type { Author, Item, Media, Segment, User } from '@/services/generated/schema';

export function getTimestampInHours(hours: number): string {
  return new Date(Date.now() + hours * 3_600_000).toISOString();
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'ann@example.com',
    emailVerified: true,
    displayName: 'Ann Lee',
    avatarUrl: null,
    role: 'user',
    language: 'en',
    hasPassword: true,
    createdAt: getTimestampInHours(-24),
    ...overrides,
  };
}

export function buildAuthor({
  id = randomUUID(),
  displayName = 'Jonas Weber',
  avatarUrl = null,
}: Partial<Author> = {}): Author {
  return { id, displayName, avatarUrl };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const id = randomUUID();
  return {
    id,
    url: `/media/${id}/full.webp`,
    previewUrl: `/media/${id}/preview.webp`,
    thumbhash: null,
    mime: 'image/webp',
    bytes: 240_000,
    width: 1600,
    height: 1200,
    durationSec: null,
    pageName: null,
    ...overrides,
  };
}

export function buildTextSegment(text: string, position = 0): Segment {
  return { id: randomUUID(), position, type: 'text', text };
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  const createdAt = getTimestampInHours(0);
  return {
    id: randomUUID(),
    kind: 'post',
    title: 'Saturday picnic',
    version: 1,
    createdAt,
    originalCreatedAt: createdAt,
    updatedAt: createdAt,
    expiresAt: getTimestampInHours(24),
    author: buildAuthor(),
    segments: [buildTextSegment('Meet at the north gate.')],
    itemToken: randomUUID().replaceAll('-', ''),
    commentsEnabled: true,
    voteCount: 0,
    commentCount: 0,
    hasVoted: false,
    isListed: false,
    ...overrides,
  };
}
