import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { EXPO_ENVIRONMENT } from './expoEnvironment';

const DEV_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(DEV_DIRECTORY, '../server');
const HEALTH_POLL_INTERVAL_MS = 300;

const apiPort = process.env.PORT ?? '4000';
const expoPort = process.env.EXPO_PORT ?? '8081';
const children: ChildProcess[] = [];
let isStopping = false;

function stopAll(exitCode: number): void {
  if (isStopping) return;
  isStopping = true;
  process.exitCode = exitCode;
  for (const child of children) child.kill();
}

/** When one process ends, the other ends too. Expo, not this script, receives a typed Ctrl-C. */
function startNodeProcess(args: string[], options: SpawnOptions): void {
  const child = spawn(process.execPath, args, options);
  child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
  children.push(child);
}

async function isApiHealthy(): Promise<boolean> {
  const response = await fetch(`http://localhost:${apiPort}/health`).catch(() => null);
  return response?.ok ?? false;
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    console.error('The server has no packages yet: run "npm ci --prefix server", then try again.');
    return stopAll(1);
  }

  startNodeProcess(['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: apiPort },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  // Expo starts second, so that its output does not bury the reason why the server cannot start.
  while (!isStopping && !(await isApiHealthy())) await delay(HEALTH_POLL_INTERVAL_MS);
  if (isStopping) return;

  console.log(`App: http://localhost:${expoPort} (the first load takes up to a minute)`);
  if (process.stdout.isTTY) console.log('Phone: scan the QR code with Expo Go, on this network\n');
  const expoArgs = ['start', '--port', expoPort, ...process.argv.slice(2)];
  startNodeProcess([require.resolve('expo/bin/cli'), ...expoArgs], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
    stdio: 'inherit',
  });
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
void startDevelopment();
