import { AxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

/** The server's codes, and those of a request that got no response. */
export type ApiErrorCode = ErrorCode | 'timeout' | 'network_error';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly body: ErrorResponse | undefined;
  /** True for a 4xx answer of the API. After any other error the request may have been applied. */
  readonly isRefusal: boolean;

  constructor(cause: AxiosError<ErrorResponse | undefined>) {
    // A proxy's error page has no `code`.
    const body = cause.response?.data?.code ? cause.response.data : undefined;
    super(body?.message ?? cause.message, { cause });
    this.name = 'ApiError';
    this.code = body?.code ?? getTransportErrorCode(cause);
    this.body = body;
    this.isRefusal = body !== undefined && (cause.response?.status ?? 0) < 500;
  }
}

function getTransportErrorCode(error: AxiosError): ApiErrorCode {
  if (error.response) {
    return 'service_unavailable';
  }
  return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isRefusal;
}
