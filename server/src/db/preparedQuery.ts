import { memoizeByObject } from '../core/memoize.js';
import type { Executor } from './database.js';

/**
 * Builds a query once per executor instead of once per request; PostgreSQL then plans it once per
 * connection. `name` must be unique, and variable values must be `sql.placeholder`s.
 */
export function definePreparedQuery<Query>(
  name: string,
  buildQuery: (executor: Executor) => { prepare(name: string): Query },
): (executor: Executor) => Query {
  return memoizeByObject((executor: Executor) => buildQuery(executor).prepare(name));
}
