import axios, { isAxiosError, type AxiosResponse } from 'axios';

import { convertToApiError, type ApiError } from './apiError';
import type {
  HttpMethod,
  RequestFunction,
  TransportOptions,
} from './operationTypes';

const DEFAULT_TIMEOUT_MS = 15_000;
const IMAGE_TIMEOUT_MS = 60_000;
const SERVER_TIME_HEADER = 'x-server-time';

/** Calls the routes of the contract. Every method rejects with an `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> } & {
  /** Downloads an image by the server-relative path that a response gave for it. */
  downloadImage: (path: string) => Promise<ArrayBuffer>;
};

export interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  /** Aborts every request of this client, running or later, when its session ends. */
  signal?: AbortSignal;
  onServerTime?: (serverTime: string) => void;
  onError?: (error: ApiError) => void;
}

interface UntypedRequestOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { baseUrl, token, signal, onServerTime, onError } = clientOptions;
  const http = axios.create({
    baseURL: baseUrl,
    // Keeps the bearer token from following an absolute URL to another host.
    allowAbsoluteUrls: false,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    transitional: { clarifyTimeoutError: true },
  });

  function reportServerTime(response: AxiosResponse | undefined): void {
    const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
    if (typeof serverTime === 'string') {
      onServerTime?.(serverTime);
    }
  }

  async function sendRequest<Body>(
    method: HttpMethod,
    template: string,
    options: UntypedRequestOptions = {},
  ): Promise<Body> {
    const { onUploadProgress } = options;
    try {
      const response = await http.request<Body>({
        method,
        url: fillPathTemplate(template, options.path ?? {}),
        params: options.query,
        data: options.body,
        headers: options.headers,
        responseType: options.responseType,
        timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        onUploadProgress:
          onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
        signal,
      });
      reportServerTime(response);
      return response.data;
    } catch (error) {
      reportServerTime(isAxiosError(error) ? error.response : undefined);
      const apiError = convertToApiError(error);
      onError?.(apiError);
      throw apiError;
    }
  }

  function bindMethod<Method extends HttpMethod>(
    method: Method,
  ): RequestFunction<Method> {
    return (template, ...[options]) =>
      sendRequest(method, template, options as UntypedRequestOptions);
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    downloadImage: path =>
      sendRequest('get', path, {
        responseType: 'arraybuffer',
        timeoutMs: IMAGE_TIMEOUT_MS,
      }),
  };
}

function fillPathTemplate(
  template: string,
  parameters: Record<string, string | number>,
): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}
