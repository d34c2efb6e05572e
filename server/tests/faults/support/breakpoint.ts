import pg from 'pg';
import { onTestFinished } from 'vitest';

import type { Deployment } from './deployment.js';
import { waitUntil } from './instance.js';

const BLOCKED_BACKENDS =
  'from pg_stat_activity where datname = current_database() and cardinality(pg_blocking_pids(pid)) > 0';

/**
 * Pauses every request just before it writes a row as `event` describes, such as
 * `insert on listings`, so that a test chooses the moment of a crash or the winner of a race.
 */
export async function setBreakpoint({ databaseUrl }: Deployment, event: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`
    create table breakpoint ();
    create function wait_at_breakpoint() returns trigger language plpgsql as $$
      begin lock breakpoint in share mode; return coalesce(new, old); end $$;
    create trigger breakpoint before ${event} for each row execute function wait_at_breakpoint()`);
  await client.query('begin; lock breakpoint');

  function waitForBlockedCount(count = 1) {
    return waitUntil(async () => {
      await client.query('select pg_stat_clear_snapshot()');
      return (await client.query(`select ${BLOCKED_BACKENDS}`)).rowCount >= count;
    });
  }

  const resumeRequests = () => client.query('commit');

  return {
    waitForBlockedCount,
    resumeRequests,
    /** Kills `instance` once it reaches the breakpoint. The paused write never happens. */
    async killInstance(instance) {
      await waitForBlockedCount();
      await instance.stopProcess('SIGKILL');
      await client.query(`select pg_terminate_backend(pid, 10000) ${BLOCKED_BACKENDS}`);
      await resumeRequests();
    },
  };
}
