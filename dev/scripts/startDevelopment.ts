import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import { DEFAULT_DATABASE_URL, OFFLINE_EXPO_ENVIRONMENT } from './defaults';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

const apiPort = process.env.PORT ?? '4000';
const expoPort = process.env.EXPO_PORT ?? '8081';
const serverEnvironment = {
  PORT: apiPort,
  DATABASE_URL: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
};
const expoEnvironment = {
  ...OFFLINE_EXPO_ENVIRONMENT,
  EXPO_PUBLIC_API_PORT: apiPort,
  // Stops the download of the DevTools shell and the mDNS advertisement.
  EXPO_UNSTABLE_HEADLESS: '1',
};

if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
  console.error('The server has no packages yet: run "npm ci --prefix server", then try again.');
  process.exit(1);
}

// The server's file watcher outlives a failed start, so the database is checked beforehand.
const databaseCheck = spawnSync(process.execPath, ['--import', 'tsx', 'dev/checkDatabase.ts'], {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, ...serverEnvironment },
  stdio: 'inherit',
});
if (databaseCheck.status !== 0) process.exit(1);

console.log(`Open Sayso at http://localhost:${expoPort} (the first load takes about a minute).`);
console.log('On a phone on this network, scan the QR code below with Expo Go.\n');

const { result } = concurrently(
  [
    // Only Expo reads the keyboard.
    { command: 'npm run --silent dev < /dev/null', cwd: SERVER_DIRECTORY, env: serverEnvironment },
    {
      command: ['expo start dev --port', expoPort, ...process.argv.slice(2)].join(' '),
      cwd: ROOT_DIRECTORY,
      env: expoEnvironment,
    },
  ],
  // Raw mode gives Expo the terminal, which it needs to show the QR code.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
result.catch(() => {
  process.exitCode = 1;
});
