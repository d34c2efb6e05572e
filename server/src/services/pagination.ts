import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

import { AppError } from '../core/errors.js';
import { LIMITS } from '../core/limits.js';
import { uuidSchema, type Page } from '../schemas/common.js';

/** The sort order of a list. An index must end with these two columns. */
export interface Keyset {
  timeColumn: PgColumn;
  idColumn: PgColumn;
  direction: 'asc' | 'desc';
}

interface KeysetPosition {
  time: Date;
  id: string;
}

interface KeysetClauses {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

const cursorSchema = z.tuple([z.string().regex(/^\d{1,13}$/), uuidSchema]);

function decodeCursor(cursor: string): KeysetPosition {
  const result = cursorSchema.safeParse(cursor.split('_'));
  if (!result.success)
    throw new AppError(
      'invalid_request',
      'query.cursor: must be the nextCursor of a previous page',
    );
  const [time, id] = result.data;
  return { time: new Date(Number(time)), id };
}

function encodeCursor({ time, id }: KeysetPosition): string {
  return `${time.getTime()}_${id}`;
}

/** Selects the page after `cursor`, and one more row that tells `buildPage` whether it is the last. */
export function buildKeysetClauses(
  { timeColumn, idColumn, direction }: Keyset,
  cursor: string | undefined,
): KeysetClauses {
  const position = cursor ? decodeCursor(cursor) : undefined;
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  const order = direction === 'asc' ? asc : desc;
  return {
    where:
      position && sql`(${timeColumn}, ${idColumn}) ${operator} (${position.time}, ${position.id})`,
    orderBy: [order(timeColumn), order(idColumn)],
    limit: LIMITS.pageSize + 1,
  };
}

export function buildPage<Row, Element>(
  rows: Row[],
  getPosition: (row: Row) => KeysetPosition,
  toElement: (row: Row) => Element,
): Page<Element> {
  const pageRows = rows.slice(0, LIMITS.pageSize);
  const lastRow = pageRows.at(-1);
  const hasNextPage = lastRow !== undefined && rows.length > pageRows.length;
  return {
    items: pageRows.map(toElement),
    nextCursor: hasNextPage ? encodeCursor(getPosition(lastRow)) : null,
  };
}
