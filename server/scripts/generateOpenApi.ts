import { writeFile } from 'node:fs/promises';

import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../src/core/errors.js';
import { CLIENT_LIMITS } from '../src/core/limits.js';
import { apiErrorSchema } from '../src/schemas/common.js';
import type { AuthLevel, RouteContract } from '../src/schemas/contract.js';
import { CONTRACTS } from '../src/schemas/index.js';

type Responses = RouteConfig['responses'];
type RequestBody = NonNullable<RouteConfig['request']>['body'];

const OUTPUT_PATH = 'openapi.json';
const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;

const ERRORS_BY_AUTH_LEVEL: Record<AuthLevel, ErrorCode[]> = {
  none: [],
  optional: [],
  user: ['unauthorized'],
  verified: ['unauthorized', 'email_not_verified'],
  admin: ['unauthorized', 'forbidden'],
};

function listErrorCodes(contract: RouteContract): Set<ErrorCode> {
  const codes = new Set([...ERRORS_BY_AUTH_LEVEL[contract.auth], ...(contract.errors ?? [])]);
  if (contract.params ?? contract.query ?? contract.headers ?? contract.body)
    codes.add('invalid_request');
  if (contract.params) codes.add('not_found');
  if (contract.body) codes.add('payload_too_large');
  return codes.add('internal_error').add('service_unavailable');
}

function describeErrorResponses(contract: RouteContract): Responses {
  const codesByStatus = new Map<number, ErrorCode[]>();
  for (const code of listErrorCodes(contract)) {
    const status = STATUS_BY_ERROR_CODE[code];
    codesByStatus.set(status, [...(codesByStatus.get(status) ?? []), code]);
  }
  const content = { 'application/json': { schema: apiErrorSchema } };
  return Object.fromEntries(
    [...codesByStatus].map(([status, codes]) => [
      status,
      { description: codes.join(', '), content },
    ]),
  );
}

function describeSuccessResponses({ isDownload, response, status }: RouteContract): Responses {
  if (isDownload) {
    const content = { '*/*': { schema: BINARY_SCHEMA } };
    return {
      200: { description: 'The file', content },
      206: { description: 'The requested range', content },
      412: { description: 'A precondition header does not match' },
      416: { description: 'The range is outside the file' },
    };
  }
  const noContent = { 204: { description: 'No content' } };
  if (!response) return noContent;
  const content = { 'application/json': { schema: response } };
  return {
    [status ?? 200]: { description: 'Success', content },
    ...(response instanceof z.ZodOptional && noContent),
  };
}

function describeRequestBody({ isUpload, body }: RouteContract): RequestBody {
  if (!isUpload)
    return body && { required: true, content: { 'application/json': { schema: body } } };
  return {
    required: true,
    content: {
      'multipart/form-data': {
        schema: { type: 'object', properties: { file: BINARY_SCHEMA }, required: ['file'] },
      },
    },
  };
}

function describeSecurity(auth: AuthLevel): RouteConfig['security'] {
  if (auth === 'none') return [];
  return auth === 'optional' ? [{}, { bearer: [] }] : [{ bearer: [] }];
}

function describeRoute(operationId: string, contract: RouteContract): RouteConfig {
  const { method, path, summary, auth, params, query, headers } = contract;
  return {
    operationId,
    method,
    summary,
    path: path.replace(/:(\w+)/g, '{$1}'),
    security: describeSecurity(auth),
    request: { params, query, headers, body: describeRequestBody(contract) },
    responses: { ...describeSuccessResponses(contract), ...describeErrorResponses(contract) },
  };
}

const document = new OpenApiGeneratorV31([
  {
    type: 'component',
    componentType: 'securitySchemes',
    name: 'bearer',
    component: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
  },
  ...Object.entries(CONTRACTS).map(([operationId, contract]) => ({
    type: 'route' as const,
    route: describeRoute(operationId, contract),
  })),
]).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Sayso API', version: '1.0.0' },
  'x-limits': CLIENT_LIMITS,
});

const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
await writeFile(OUTPUT_PATH, await format(JSON.stringify(document), prettierOptions));
