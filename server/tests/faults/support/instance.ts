import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { onTestFinished, vi } from 'vitest';

const MAIN_PATH = path.resolve(import.meta.dirname, '../../../dist/main.js');

export function waitUntil<Result>(getResult: () => Result | Promise<Result>) {
  return vi.waitUntil(getResult, { timeout: 60_000, interval: 25 });
}

/** Linux only. */
export async function readPeakResidentMib(pid: number) {
  return Number(/VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'))[1]) / 1024;
}

/** Runs the production build until the test ends. */
export function spawnInstance(environment: Record<string, string>) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(async () => void (await stopProcess('SIGKILL')));

  function waitForLogEntry(message: string) {
    return waitUntil(() => {
      const fatalEntry = logEntries.find((entry) => entry.msg === 'The server failed to start');
      if (fatalEntry) throw new Error(JSON.stringify(fatalEntry));
      return logEntries.find((entry) => entry.msg === message);
    });
  }

  return { pid: child.pid, exitCode, logEntries, stopProcess, waitForLogEntry };
}
