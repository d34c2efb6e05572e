import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { createLogger } from '../../src/core/logger.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { EMAIL, PASSWORD, signUp } from '../support/accounts.js';
import { dumpDatabase } from '../support/databaseDump.js';
import { insertUser } from '../support/factories.js';
import { publishItem } from '../support/items.js';
import { OPERATIONS, prepareRequest, sendRequest } from '../support/routeRequests.js';
import { createEmptyDatabase } from '../support/testDatabase.js';
import { createTestServer } from '../support/testServer.js';

// `prepareRequest` starts every phrase with the first marker and uses the second as the password.
const MARKERS = ['secret-phrase', PASSWORD];
const MARKER_TEXT = MARKERS.join(' ');
const MARKER_PATTERN = new RegExp(
  MARKERS.flatMap((marker) => [
    marker,
    encodeURIComponent(marker),
    Buffer.from(marker).toString('hex'),
  ]).join('|'),
  'i',
);
// A JWT, or an item token or media id.
const CREDENTIAL_PATTERN = /eyJ[\w-]+\.|\b[0-9a-f]{32}\b/;

function wrapFields(body = {}) {
  return Object.fromEntries(Object.keys(body).map((name) => [name, [MARKER_TEXT]]));
}

const VARIANTS = {
  'well-formed requests': (parts) => parts,
  'truncated JSON': (parts) => ({ ...parts, rawBody: `{"phrase":"${MARKER_TEXT}","password":` }),
  'unquoted JSON': (parts) => ({ ...parts, rawBody: `{"password":${MARKER_TEXT}}` }),
  'fields of the wrong type': (parts) => ({ ...parts, body: wrapFields(parts.body) }),
  'unknown fields': (parts) => ({ ...parts, body: { ...parts.body, [MARKER_TEXT]: MARKER_TEXT } }),
  'oversized bodies': (parts) => ({ ...parts, body: { phrase: MARKER_TEXT.repeat(1000) } }),
  'markers in the URL': (parts) => ({
    ...parts,
    params: wrapFields(parts.params),
    query: { cursor: MARKER_TEXT, category: MARKER_TEXT, phrase: MARKER_TEXT },
  }),
  'markers in headers': (parts) => ({
    ...parts,
    headers: {
      'X-Device-Id': MARKER_TEXT,
      'Idempotency-Key': MARKER_TEXT,
      'X-Item-Token': MARKER_TEXT,
      'X-Forwarded-For': MARKER_TEXT,
      'Content-Encoding': MARKER_TEXT,
    },
  }),
};

async function createVerboseServer(options = {}) {
  const logLines = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  return { ...(await createTestServer({ ...options, logger })), logLines };
}

test.each(Object.entries(VARIANTS))(
  'no secret reaches the log, a response or the database after %s to every route',
  async (_name, changeParts) => {
    const server = await createVerboseServer();

    const responseTexts = [];
    for (const operationId of Object.keys(OPERATIONS)) {
      const { owner, parts } = await prepareRequest(server, operationId, { ownerRole: 'admin' });
      const response = await sendRequest(server, operationId, changeParts(parts), { user: owner });
      responseTexts.push(response.text, JSON.stringify(response.headers));
    }

    expect(server.logLines.length).toBeGreaterThan(40);
    expect(server.logLines.join()).not.toMatch(MARKER_PATTERN);
    expect(server.logLines.join()).not.toMatch(CREDENTIAL_PATTERN);
    expect(responseTexts.join()).not.toMatch(MARKER_PATTERN);
    expect(JSON.stringify(await dumpDatabase(server))).not.toMatch(MARKER_PATTERN);
  },
);

test('a failed query logs none of its values', async () => {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  const server = await createVerboseServer({ databaseUrl });
  const user = await insertUser(server);
  await server.db.execute(sql`alter table items add check (false) not valid`);
  await server.db.execute(sql`alter table users add check (false) not valid`);

  await publishItem(server, user, { title: MARKER_TEXT, phrase: MARKER_TEXT }).expect(500);
  await signUp(server, { displayName: MARKER_TEXT }).expect(500);

  const log = server.logLines.join();
  expect(log).toContain('violates check constraint');
  expect(log).not.toMatch(MARKER_PATTERN);
  expect(log).not.toContain('$argon2');
});

test('a mailed code is in neither the log nor the database', async () => {
  const server = await createVerboseServer();

  await signUp(server);

  const storedText = server.logLines.join() + JSON.stringify(await dumpDatabase(server));
  expect(storedText).not.toMatch(new RegExp(`\\b${server.mailer.getLatestCode(EMAIL)}\\b`));
});
