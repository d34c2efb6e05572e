import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { Comment, Media, Segment } from '@/services/generated/schema';
import type { RecentPhrase } from '@/store/recentPhrasesSlice';

import { buildAuthor, buildMedia, buildTextSegment, getTimestampInHours } from './factories';
import { createFakeServer, type FakeServer } from './fakeServer/createFakeServer';
import type { ItemRecord } from './fakeServer/state';
import { renderApp } from './renderApp';

export function buildRecentPhrase(
  { item, phrase }: ItemRecord,
  overrides: Partial<RecentPhrase> = {},
): RecentPhrase {
  return {
    itemId: item.id,
    itemToken: item.itemToken,
    authorId: item.author.id,
    phrase,
    title: item.title,
    kind: item.kind,
    expiresAt: item.expiresAt,
    openedAt: getTimestampInHours(-1),
    seenVersion: item.version,
    ...overrides,
  };
}

export function buildMediaSegment(
  type: 'photo' | 'video' | 'pdf',
  overrides: Partial<Media> = {},
): Segment {
  const media = buildMedia(overrides);
  return { id: randomUUID(), position: 0, type, mediaId: media.id, media };
}

export function buildComment(
  text: string,
  author = buildAuthor({ displayName: 'Priya Nair' }),
): Comment {
  return { id: randomUUID(), text, author, createdAt: getTimestampInHours(-1) };
}

/** Starts the app in the Viewer of a new item, whose token the phone holds. */
export async function renderViewer(
  item: Parameters<FakeServer['insertItem']>[0] = {},
  { server = createFakeServer(), ...options }: Parameters<typeof renderApp>[0] = {},
) {
  const record = server.insertItem(item);
  const app = await renderApp({
    ...options,
    server,
    url: `/items/${record.item.id}`,
    storedState: { recentPhrases: [buildRecentPhrase(record)] },
  });
  await screen.findByRole('heading', { name: record.item.title });
  return { ...app, record };
}

export function editBoard(record: ItemRecord, text: string) {
  const version = record.item.version + 1;
  record.item = { ...record.item, version, segments: [buildTextSegment(text)] };
}

/** Jest has no layout, so a test says which segments the list would report as on screen. */
export function setViewableSegments(segments: Segment[]) {
  const viewableItems = segments.map((segment) => ({ key: segment.id, item: segment }));
  fireEvent(screen.getByTestId('segment-list'), 'viewableItemsChanged', { viewableItems });
}

export function pullToRefresh() {
  return act(async () => screen.getByTestId('segment-list').props.refreshControl.props.onRefresh());
}

export function setAppState(state: 'active' | 'background') {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([event]) => event === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}
