import type { Item, User } from '@/services/generated/schema';

import { buildItem, buildUser } from '../factories';
import { findOperation } from './findOperation';
import { FakeApiError, type Handlers, type OperationId } from './handlers';
import { accountHandlers } from './routes/accounts';
import { adminHandlers } from './routes/admin';
import { discoverHandlers } from './routes/discover';
import { interactionHandlers } from './routes/interactions';
import { ownedItemHandlers } from './routes/ownedItems';
import { publishingHandlers } from './routes/publishing';
import { readingHandlers } from './routes/reading';
import { createState, type ItemRecord } from './state';

export const FAKE_API_URL = 'https://api.sayso.test';
export const FAKE_PASSWORD = 'correct horse battery';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory server with the API's routes and only the logic that screens need. */
export function createFakeServer() {
  const state = createState();
  const handlers: Handlers = {
    ...accountHandlers,
    ...adminHandlers,
    ...discoverHandlers,
    ...interactionHandlers,
    ...ownedItemHandlers,
    ...publishingHandlers,
    ...readingHandlers,
  };
  const requests = [];
  const pendingFailures = new Map<OperationId, FakeApiError>();
  let isOffline = false;

  async function handleRequest({ method, path, headers: rawHeaders, ...request }) {
    if (isOffline) throw new Error('Network Error');

    const { operationId, params } = findOperation(method, path);
    const headers = Object.fromEntries(
      Object.entries(rawHeaders).map(([name, value]) => [name.toLowerCase(), String(value)]),
    );
    const userId = state.sessions.get(headers.authorization?.replace('Bearer ', ''));
    const account = state.accounts.find(({ user }) => user.id === userId) ?? null;
    requests.push({ operationId, params, headers, query: request.query, body: request.body });

    try {
      const failure = pendingFailures.get(operationId);
      pendingFailures.delete(operationId);
      if (failure) throw failure;

      const body = await handlers[operationId]({ ...request, state, account, params, headers });
      return {
        status: body === undefined ? 204 : 200,
        headers: {},
        data: JSON.stringify(body) ?? '',
      };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { status, code, details } = error;
      return {
        status,
        headers: { 'retry-after': details.retryAfterSec },
        data: JSON.stringify({ code, message: code, mediaIds: details.mediaIds }),
      };
    }
  }

  return {
    state,
    /** Replace an entry to delay or script one route. */
    handlers,
    getRequests: (operationId?: OperationId) =>
      requests.filter((request) => !operationId || request.operationId === operationId),
    setOffline(value: boolean) {
      isOffline = value;
    },
    failNextRequest(
      operationId: OperationId,
      ...error: ConstructorParameters<typeof FakeApiError>
    ) {
      pendingFailures.set(operationId, new FakeApiError(...error));
    },
    insertUser(overrides: Partial<User> = {}): User {
      const user = buildUser(overrides);
      state.accounts.push({ user, password: FAKE_PASSWORD, code: null });
      return user;
    },
    insertItem({
      phrase = 'blue river seven',
      status = 'live',
      listing = null,
      comments = [],
      reports = [],
      ...overrides
    }: Partial<Item & Omit<ItemRecord, 'item'>> = {}): ItemRecord {
      const item = buildItem({ isListed: listing?.state === 'approved', ...overrides });
      const record = { item, phrase, status, listing, comments, reports };
      state.items.push(record);
      return record;
    },
    async httpAdapter(config) {
      const { method, url: path, headers, params: query = {}, data, signal } = config;
      const response = await handleRequest({
        method,
        path,
        headers,
        query,
        signal,
        body: data && JSON.parse(data),
      });
      return { ...response, config };
    },
    async uploadFile({ url, headers, signal, ...file }) {
      const path = url.replace(FAKE_API_URL, '');
      const { status, data } = await handleRequest({
        method: 'post',
        path,
        headers,
        signal,
        body: file,
      });
      return { status, body: data };
    },
  };
}
