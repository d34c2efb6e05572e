import { execFileSync } from 'node:child_process';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const API_PORT = Number(process.env.E2E_API_PORT ?? 4010);
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const PREVIEW_PORT = API_PORT + 1;
/** Set E2E_PREVIEW_URL to test a running preview whose EXPO_PUBLIC_API_PORT is E2E_API_PORT. */
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

/** A database of its own on the server of DATABASE_URL, recreated for every run. */
export const FLOW_DATABASE_URL = Object.assign(
  new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL),
  { pathname: `/sayso_flows_${API_PORT}` },
).href;

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const script = CHROMIUM_COMMANDS.map((command) => `command -v ${command}`).join(' || ');
  const executablePath = execFileSync('sh', ['-c', `${script} || true`], { encoding: 'utf8' });
  if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return executablePath.trim();
}

/** Pages reach loopback only, and get a generated picture from the camera. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--use-fake-device-for-media-stream',
  ],
};
