import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';

import type { AuthenticatedUser } from '../core/authenticatedUser.js';
import type { AppContext } from '../core/context.js';
import type { RouteContract } from '../schemas/contract.js';
import { authenticateRequest } from './authentication.js';
import { createRequestParser } from './requestParser.js';

type Parsed<Contract, Part extends string> =
  Contract extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

interface RouteInput<Contract extends RouteContract> {
  params: Parsed<Contract, 'params'>;
  query: Parsed<Contract, 'query'>;
  headers: Parsed<Contract, 'headers'>;
  body: Parsed<Contract, 'body'>;
  user: Contract['auth'] extends 'none' | 'optional' ? AuthenticatedUser | null : AuthenticatedUser;
  request: Request;
  response: Response;
}

type RouteOutput<Contract> = Contract extends { response: z.ZodType }
  ? Parsed<Contract, 'response'>
  : void;

export interface Route {
  contract: RouteContract;
  createHandler(context: AppContext): RequestHandler;
}

/** Authenticates, then validates, then sends what `handleRequest` returns as `contract` describes. */
export function bindRoute<Contract extends RouteContract>(
  contract: Contract,
  handleRequest: (
    context: AppContext,
    input: RouteInput<Contract>,
  ) => Promise<RouteOutput<Contract>>,
): Route {
  const parseRequest = createRequestParser(contract);

  return {
    contract,
    createHandler: (context) => async (request, response) => {
      const user = await authenticateRequest(context, request, contract.auth);
      const { params, query, headers, body } = await parseRequest(request, response);
      const input = {
        params,
        query,
        headers,
        body,
        user,
        request,
        response,
      } as RouteInput<Contract>;
      const output = await handleRequest(context, input);

      if (contract.isDownload) return;
      if (!contract.response || output === undefined) response.status(204).end();
      else response.status(contract.status ?? 200).json(output);
    },
  };
}
