import type { ErrorCode, operations } from '@/services/generated/schema';
import type { RequestBody, RequestParameters, ResponseBody } from '@/services/operationTypes';

import type { AccountRecord, FakeState, ItemRecord } from './state';

export type OperationId = keyof operations;

export interface FakeRequest<Operation> {
  state: FakeState;
  /** The account of the bearer token, or null while signed out. */
  account: AccountRecord | null;
  params: RequestParameters<Operation, 'path'>;
  query: RequestParameters<Operation, 'query'>;
  body: RequestBody<Operation>;
  /** Names are lowercase. */
  headers: Record<string, string>;
  signal?: AbortSignal;
}

export type Handlers = {
  [Id in OperationId]?: (
    request: FakeRequest<operations[Id]>,
  ) => ResponseBody<operations[Id]> | Promise<ResponseBody<operations[Id]>>;
};

/** Thrown by a handler to answer with an error. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: { retryAfterSec?: number; mediaIds?: string[] } = {},
  ) {
    super(code);
  }
}

export function requireAccount(account: AccountRecord | null): AccountRecord {
  if (!account) throw new FakeApiError(401, 'unauthorized');
  return account;
}

export function isLive({ item, status }: ItemRecord): boolean {
  return status === 'live' && Date.parse(item.expiresAt) > Date.now();
}

/** Returns the live item when the request holds its token, owns it, is an admin's, or it is listed. */
export function requireReadableItem(
  { state, account, headers }: Pick<FakeRequest<never>, 'state' | 'account' | 'headers'>,
  itemId: string,
): ItemRecord {
  const record = state.items.find((candidate) => candidate.item.id === itemId && isLive(candidate));
  const isReadable =
    record &&
    (record.item.itemToken === headers['x-item-token'] ||
      record.item.author.id === account?.user.id ||
      record.listing?.state === 'approved' ||
      account?.user.role === 'admin');
  if (!isReadable) throw new FakeApiError(404, 'not_found');
  return record;
}
