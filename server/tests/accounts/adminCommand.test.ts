import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { runCleanup } from '../../src/services/cleanup.js';
import { createPdf } from '../fixtures/documents.js';
import { getMe, insertPasswordUser, logIn } from '../support/accounts.js';
import { insertAttachedMedia, listStoredFiles } from '../support/media.js';
import { createTestServer } from '../support/testServer.js';

function runAdminCommand(server, ...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/adminCommand.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: server.databaseUrl } },
  );
}

test.each([
  ['grant', 'user', 'admin'],
  ['revoke', 'admin', 'user'],
])('%s changes the role of an existing session', async (action, role, expectedRole) => {
  const server = await createTestServer();
  const user = await insertPasswordUser(server, { role });

  await runAdminCommand(server, action, 'Ann@Example.com');

  expect((await getMe(server, user)).body.role).toBe(expectedRole);
});

test('unsuspend lets the user sign in again', async () => {
  const server = await createTestServer();
  await insertPasswordUser(server, { suspendedAt: new Date('2029-12-01') });

  await runAdminCommand(server, 'unsuspend', 'ann@example.com');

  expect((await logIn(server)).status).toBe(200);
});

test('delete removes a suspended account', async () => {
  const server = await createTestServer();
  await insertPasswordUser(server, { suspendedAt: new Date('2029-12-01') });

  await runAdminCommand(server, 'delete', 'ann@example.com');

  expect((await logIn(server)).body.code).toBe('invalid_credentials');
});

test("the cleanup after delete leaves none of the account's files", async () => {
  const server = await createTestServer();
  const { owner } = await insertAttachedMedia(server, createPdf());

  await runAdminCommand(server, 'delete', owner.email);
  await runCleanup(server.context);

  expect(await listStoredFiles(server)).toEqual([]);
});

test.each([
  ['grant ann@example.com', 'The account ann@example.com has not verified its email\n'],
  ['grant bob@example.com', 'No account has the email bob@example.com\n'],
  ['promote', 'Usage: npm run admin -- <grant|revoke|unsuspend|delete> <email>\n'],
])('"%s" fails with one line that names the cause', async (commandLine, stderr) => {
  const server = await createTestServer();
  await insertPasswordUser(server, { emailVerified: false });

  const command = runAdminCommand(server, ...commandLine.split(' '));

  await expect(command).rejects.toMatchObject({ code: 1, stderr });
});
