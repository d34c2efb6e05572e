import { expect, test } from 'vitest';

import { insertUser } from '../support/factories.js';
import { fetchAllPages, insertListedPost } from '../support/moderation.js';
import { createClient, sendInParallel } from '../support/requests.js';
import { createTestServer } from '../support/testServer.js';

async function getTitles(server, query = '') {
  const { body } = await createClient(server).get(`/discover?${query}`).expect(200);
  return body.items.map(({ title }) => title);
}

async function getCard(segments) {
  const server = await createTestServer();
  await insertListedPost(server, { segments });
  return (await createClient(server).get('/discover')).body.items[0];
}

test('a card holds no phrase, hint or token', async () => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  const { owner, post } = await insertListedPost(server);

  const response = await createClient(server).get('/discover');

  expect(response.body.items).toEqual([
    {
      id: post.id,
      title: 'Trip notes',
      category: 'travel',
      language: 'en',
      author: { id: owner.id, displayName: 'Ann', avatarUrl: null },
      listedAt: '2030-01-01T00:00:00.000Z',
      expiresAt: '2030-01-02T00:00:00.000Z',
      excerpt: 'Hello',
      cover: null,
      voteCount: 0,
      commentCount: 0,
      hasVoted: false,
    },
  ]);
});

test.each([
  ['', ['en travel', 'zh food', 'zh travel']],
  ['lang=zh', ['zh food', 'zh travel']],
  ['category=travel', ['en travel', 'zh travel']],
  ['lang=zh&category=food', ['zh food']],
  ['lang=zh&category=&cursor=', ['zh food', 'zh travel']],
  ['lang=en&category=food', []],
])('filters by "%s", newest first', async (query, expected) => {
  const server = await createTestServer();
  for (const title of ['zh travel', 'zh food', 'en travel']) {
    const [language, category] = title.split(' ');
    await insertListedPost(server, { title }, { language, category });
    server.clock.advanceTime({ seconds: 1 });
  }

  const titles = await getTitles(server, query);

  expect(titles).toEqual(expected);
});

test.each([
  ['pending', {}, { state: 'pending' }],
  ['rejected', {}, { state: 'rejected' }],
  ['expired', { expiresAt: '2030-01-01T00:00:00Z' }, {}],
  ['removed', { status: 'removed' }, {}],
])('omits a %s Post', async (_description, post, listing) => {
  const server = await createTestServer({ now: '2030-01-01T00:00:00Z' });
  await insertListedPost(server, post, listing);

  const titles = await getTitles(server);

  expect(titles).toEqual([]);
});

test('pages through Posts approved in the same millisecond without a gap or repeat', async () => {
  const server = await createTestServer();
  await sendInParallel(45, () => insertListedPost(server));

  const pages = await fetchAllPages(createClient(server), '/discover');

  expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(45);
});

test('uses the first photo as the cover', async () => {
  const card = await getCard([
    { type: 'video', media: { url: '/video' } },
    { type: 'photo', media: { url: '/first' } },
    { type: 'photo', media: { url: '/second' } },
  ]);

  expect(card.cover).toEqual({ url: '/first' });
});

const TABLE = {
  type: 'table',
  rows: [
    ['Day 1', 'Kyoto'],
    ['', ''],
    ['Nara', ''],
  ],
};

test.each([
  ['the first text', [TABLE, { type: 'text', text: ' One\n\ntwo ' }], 'One two'],
  ['long text', [{ type: 'text', text: '😀'.repeat(201) }], `${'😀'.repeat(200)}…`],
  ['a table', [TABLE], 'Day 1: Kyoto · Nara'],
  ['a YouTube link', [{ type: 'youtube', youtubeTitle: 'Tea' }], 'Tea'],
  ['a PDF', [{ type: 'pdf', media: { pageName: '指南.pdf' } }], '指南.pdf'],
  ['a video', [{ type: 'video', media: { pageName: 'IMG_1.mov' } }], null],
])('builds the excerpt of %s', async (_description, segments, expected) => {
  const card = await getCard(segments);

  expect(card.excerpt).toBe(expected);
});

test('marks a vote only for the user who cast it', async () => {
  const server = await createTestServer();
  const { owner, post } = await insertListedPost(server);
  const voter = await insertUser(server);

  await createClient(server, voter).put(`/items/${post.id}/vote`);

  const [voterCard] = (await createClient(server, voter).get('/discover')).body.items;
  const [ownerCard] = (await createClient(server, owner).get('/discover')).body.items;
  expect(voterCard).toMatchObject({ voteCount: 1, hasVoted: true });
  expect(ownerCard).toMatchObject({ voteCount: 1, hasVoted: false });
});
