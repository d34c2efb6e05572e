import { z } from 'zod';

import { databaseEnvironmentSchema, parseEnvironment } from './core/environment.js';
import { createExecutor } from './db/database.js';
import { withConnection } from './db/migrate.js';
import { emailSchema } from './schemas/auth.js';
import {
  deleteUserByEmail,
  grantAdminRole,
  revokeAdminRole,
  unsuspendUser,
} from './services/userAdministration.js';

const USAGE = 'Usage: npm run admin -- <grant|revoke|unsuspend|delete> <email>';

const ACTIONS = {
  grant: { execute: grantAdminRole, outcome: 'is an admin' },
  revoke: { execute: revokeAdminRole, outcome: 'is not an admin' },
  unsuspend: { execute: unsuspendUser, outcome: 'is not suspended' },
  delete: { execute: deleteUserByEmail, outcome: 'is deleted; the next cleanup deletes its files' },
};

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke', 'unsuspend', 'delete']), emailSchema]);

async function runCommand(commandArguments: string[]): Promise<string> {
  const { data } = argumentsSchema.safeParse(commandArguments);
  if (!data) throw new Error(USAGE);
  const [actionName, email] = data;
  const { execute, outcome } = ACTIONS[actionName];

  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  await withConnection(DATABASE_URL, (client) =>
    createExecutor(client).transaction((transaction) => execute(transaction, email)),
  );
  return `${email} ${outcome}`;
}

try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  // A refused connection to a host with several addresses has an empty message.
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exitCode = 1;
}
