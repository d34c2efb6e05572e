import type { paths } from './generated/schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI file that have `Method`. */
export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type JsonContent<Value> = Value extends { content: { 'application/json': infer Json } }
  ? Json
  : void;

export type RequestBody<Operation> = Operation extends { requestBody: infer Body }
  ? JsonContent<Body>
  : undefined;

export type RequestParameters<Operation, Location extends 'path' | 'query'> = Operation extends {
  parameters: { [Key in Location]?: infer Values };
}
  ? Values
  : never;

export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;
