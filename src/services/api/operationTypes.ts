import type { paths } from './schema.gen';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates of the contract that define `Method`. */
type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown }
    ? Path
    : never;
}[keyof paths];

type SuccessStatus = 200 | 201 | 202 | 204;

type ResponseContent<Response> = Response extends { content: infer Content }
  ? Content extends { 'application/json': infer Json }
    ? Json
    : ArrayBuffer
  : undefined;

type ResponseBody<Operation> = Operation extends {
  responses: infer Responses;
}
  ? ResponseContent<Responses[keyof Responses & SuccessStatus]>
  : never;

type RequestContent<Body> = Body extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : ArrayBuffer;

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? { body: RequestContent<Body> }
  : Operation extends { requestBody?: never }
    ? { body?: never }
    : Operation extends { requestBody?: infer Body }
      ? { body?: RequestContent<Body> }
      : never;

type ParameterOptions<Operation> = Operation extends {
  parameters: infer Parameters;
}
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

export interface TransportOptions {
  headers?: Record<string, string>;
  timeoutMs?: number;
  responseType?: 'json' | 'arraybuffer';
  /** Receives the sent fraction of the body, from 0 to 1. */
  onUploadProgress?: (progress: number) => void;
}

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOption<Operation> &
  TransportOptions;

/** The options argument is optional unless the operation has a required parameter or body. */
type RequestArguments<Operation> =
  Record<never, never> extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

export type RequestFunction<Method extends HttpMethod> = <
  Path extends PathWithMethod<Method>,
>(
  path: Path,
  ...options: RequestArguments<paths[Path][Method]>
) => Promise<ResponseBody<paths[Path][Method]>>;
