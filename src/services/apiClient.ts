import { create } from 'apisauce';

import type { Dependencies } from '@/platform/dependencies';
import { selectUser } from '@/store/accountSlice';
import type { AppStore } from '@/store/createStore';
import { selectDeviceId } from '@/store/deviceSlice';
import { selectRecentPhrase } from '@/store/recentPhrasesSlice';
import { selectToken, sessionEnded } from '@/store/sessionSlice';
import { RequestError } from '@/utils/requestError';
import { synchronizeServerClock } from '@/utils/serverClock';

import type { ApiError, paths } from './generated/schema';
import type {
  HttpMethod,
  PathWithMethod,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from './operationTypes';

const DEFAULT_TIMEOUT_MS = 15_000;

interface RequestOptions<Operation> {
  params?: RequestParameters<Operation, 'path'>;
  query?: RequestParameters<Operation, 'query'>;
  body?: RequestBody<Operation>;
  /** Sends the access token that this phone holds for the item. */
  itemId?: string;
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

type Upload = Omit<Parameters<Dependencies['uploadFile']>[0], 'url' | 'headers'>;
type UploadPath = '/media' | '/me/avatar';

/** Both methods resolve to the response body and reject with a RequestError. */
export interface ApiClient {
  request<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    options?: RequestOptions<paths[Path][Method]>,
  ): Promise<ResponseBody<paths[Path][Method]>>;
  upload<Path extends UploadPath>(
    path: Path,
    upload: Upload,
  ): Promise<ResponseBody<paths[Path]['post']>>;
}

interface HttpResponse {
  status: number;
  body: unknown;
  retryAfter?: string;
}

function fillPathParameters(path: string, parameters: unknown): string {
  return path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent((parameters as Record<string, string>)[name] ?? ''),
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function createRequestError({ status, body, retryAfter }: HttpResponse): RequestError {
  // A body without a code comes from a proxy or a captive portal, not from the API.
  const { code = status === 413 ? 'payload_too_large' : 'service_unavailable', mediaIds } = (body ??
    {}) as Partial<ApiError>;
  return new RequestError(code, {
    status,
    mediaIds,
    retryAfterSec: Number(retryAfter) || undefined,
  });
}

export function createApiClient(dependencies: Dependencies, store: AppStore): ApiClient {
  const { apiUrl } = dependencies.config;
  const http = create({ baseURL: apiUrl, adapter: dependencies.httpAdapter });

  function createHeaders({
    itemId,
    idempotencyKey,
  }: Pick<RequestOptions<never>, 'itemId' | 'idempotencyKey'> = {}): Record<string, string> {
    const state = store.getState();
    const token = selectToken(state);
    const itemToken = itemId && selectRecentPhrase(state, itemId)?.itemToken;

    return {
      'X-Device-Id': selectDeviceId(state),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(itemToken && { 'X-Item-Token': itemToken }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
  }

  function readBody<Body>(response: HttpResponse, requestHeaders: Record<string, string>): Body {
    if (response.status === 204) return undefined as Body;
    if (response.status < 300 && typeof response.body === 'object') return response.body as Body;

    const error = createRequestError(response);
    const user = selectUser(store.getState());
    // The refusal of an earlier token must not end the session that replaced it.
    const isCurrentToken = requestHeaders.Authorization === createHeaders().Authorization;
    if (error.code === 'unauthorized' && user && isCurrentToken) {
      store.dispatch(sessionEnded({ userId: user.id, reason: 'expired' }));
    }
    throw error;
  }

  return {
    async request(method, path, options = {}) {
      const requestHeaders = createHeaders(options);
      const { status, data, headers } = await http.any({
        method,
        url: fillPathParameters(path, options.params),
        params: options.query,
        data: options.body,
        headers: requestHeaders,
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        signal: options.signal,
      });
      if (!status) throw new RequestError('network_error');
      if (headers?.date) synchronizeServerClock(headers.date);

      return readBody({ status, body: data, retryAfter: headers?.['retry-after'] }, requestHeaders);
    },

    async upload(path, upload) {
      const headers = createHeaders();
      const { status, body } = await dependencies
        .uploadFile({ ...upload, url: apiUrl + path, headers })
        .catch(() => {
          throw new RequestError('network_error');
        });

      return readBody({ status, body: parseJson(body) }, headers);
    },
  };
}
