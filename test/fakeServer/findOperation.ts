import type { OperationId } from './handlers';
import specification from '../../server/openapi.json';

interface OperationMatch {
  operationId: OperationId;
  params: Record<string, string>;
}

/** Routes a request by the server's own OpenAPI file, so the fake cannot invent a route. */
export function findOperation(method: string, path: string): OperationMatch {
  for (const [template, operationsByMethod] of Object.entries(specification.paths)) {
    const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(path);
    const operation = operationsByMethod[method];
    if (match && operation)
      return { operationId: operation.operationId, params: { ...match.groups } };
  }
  throw new Error(`openapi.json has no route for ${method} ${path}`);
}
