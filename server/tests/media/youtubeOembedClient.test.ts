import { createServer } from 'node:http';

import { expect, test } from 'vitest';

import { createYoutubeOembedClient } from '../../src/integrations/youtubeOembedClient.js';
import { listenOnLoopback } from '../support/loopbackServer.js';

async function createClient(handleRequest) {
  const { host } = await listenOnLoopback(createServer(handleRequest));
  return createYoutubeOembedClient(`http://${host}`);
}

test('asks oEmbed for the watch URL and returns the title', async () => {
  const client = await createClient((request, response) =>
    response.end(JSON.stringify({ title: request.url })),
  );

  const title = await client.fetchTitle('aqz-KE-bpKQ');

  expect(title).toBe(
    '/oembed?url=https%3A%2F%2Fwww.youtube.com%2Fwatch%3Fv%3Daqz-KE-bpKQ&format=json',
  );
});

test.each([
  [
    'a video with embedding off',
    (_request, response) => response.writeHead(401).end('Unauthorized'),
  ],
  ['a response without a title', (_request, response) => response.end('{}')],
  [
    'a title that PostgreSQL cannot store',
    (_request, response) => response.end('{"title":"a\\u0000"}'),
  ],
  ['a closed connection', (request) => request.destroy()],
  ['a body that never ends', (_request, response) => response.write('{')],
])('returns no title for %s', async (_name, handleRequest) => {
  const client = await createClient(handleRequest);

  const title = await client.fetchTitle('aqz-KE-bpKQ');

  expect(title).toBeNull();
});
