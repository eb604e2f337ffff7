import { AxiosError, isAxiosError, isCancel } from 'axios';

import type { Schemas } from './types';

/** The server's codes, and three for a request that got no answer in the contract's shape. */
export type ApiErrorCode =
  Schemas['ErrorCode'] | 'network' | 'timeout' | 'unknown';

export type FieldErrors = NonNullable<Schemas['Error']['fields']>;

/** A failed HTTP request or socket event. It holds no request data, so it is safe to report. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status. Absent without a response, and for socket events. */
  readonly status?: number;
  readonly fields: FieldErrors;

  constructor(
    details: { code: ApiErrorCode; message: string; fields?: FieldErrors },
    status?: number,
  ) {
    super(details.message);
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.status = status;
  }
}

export function isApiError(
  error: unknown,
  code?: ApiErrorCode,
): error is ApiError {
  return (
    error instanceof ApiError && (code === undefined || error.code === code)
  );
}

/** Whether the server never answered. The request may still have taken effect. */
export function isConnectionError(error: unknown): boolean {
  return isApiError(error, 'network') || isApiError(error, 'timeout');
}

/** Whether the user may not, or may no longer, read the resource. */
export function isAccessError(error: unknown): boolean {
  return isApiError(error) && (error.status === 403 || error.status === 404);
}

export function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) {
    return new ApiError({
      code: 'unauthenticated',
      message: 'request aborted: session ended',
    });
  }
  if (!isAxiosError<unknown>(error)) {
    return new ApiError({
      code: 'unknown',
      message: 'request failed before it was sent',
    });
  }
  if (error.response === undefined) {
    const code = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
    return new ApiError({ code, message: error.message });
  }
  const { data, status } = error.response;
  return new ApiError(
    isErrorBody(data)
      ? data
      : { code: getCodeForStatus(status), message: error.message },
    status,
  );
}

function isErrorBody(body: unknown): body is Schemas['Error'] {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    'message' in body
  );
}

/** For a proxy's error page, and for the error body of a binary download. */
function getCodeForStatus(status: number): ApiErrorCode {
  switch (status) {
    case 401:
      return 'unauthenticated';
    case 404:
      return 'not_found';
    case 413:
      return 'payload_too_large';
    case 502:
    case 503:
    case 504:
      return 'service_unavailable';
    default:
      return 'unknown';
  }
}
