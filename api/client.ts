import {
  AxiosError,
  CanceledError,
  create,
  isAxiosError,
  isCancel,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ApiError } from './errors';
import { client } from './generated/client.gen';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The account that was on the phone when the request was sent. */
    accountId?: string;
    /** The time at which the request's timeout expires, in epoch milliseconds. */
    deadlineMs?: number;
  }
}

export const REQUEST_TIMEOUT_MS = 15_000;

type ApiOptions = {
  baseUrl: string;
  getToken: () => string | null;
  /** The account whose data is on the phone, with or without a valid token. */
  getAccountId: () => string | undefined;
  getLanguage: () => string;
  onUnauthorized: () => void;
};

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Sets up the axios instance that every generated function calls. */
export function configureApi(options: ApiOptions): void {
  const { baseUrl, getToken, getLanguage } = options;
  client.setConfig({ axios: httpClient, baseURL: baseUrl, auth: () => getToken() ?? undefined });

  httpClient.interceptors.request.clear();
  httpClient.interceptors.response.clear();
  httpClient.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', getLanguage());
    return request;
  });
  addAccountInterceptors(options);
  addTimeoutInterceptors();
  addErrorInterceptor(options);
}

/** Cancels a request whose account has left the phone, so that no caller stores its answer. */
function addAccountInterceptors({ getAccountId }: ApiOptions): void {
  function assertSameAccount(request: InternalAxiosRequestConfig | undefined): void {
    if (request?.headers.Authorization && request.accountId !== getAccountId()) {
      throw new CanceledError(`The account changed during the request to ${request.url}`);
    }
  }

  httpClient.interceptors.request.use((request) => {
    request.accountId = getAccountId();
    return request;
  });
  httpClient.interceptors.response.use(
    (response) => {
      assertSameAccount(response.config);
      return response;
    },
    (error: AxiosError) => {
      assertSameAccount(error.config);
      throw error;
    },
  );
}

/** Android reports an expired timeout as a network error, so the elapsed time identifies it. */
function addTimeoutInterceptors(): void {
  httpClient.interceptors.request.use((request) => {
    request.deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
    return request;
  });
  httpClient.interceptors.response.use(undefined, (error: AxiosError) => {
    if (!error.response && Date.now() >= (error.config?.deadlineMs ?? Infinity)) {
      error.code = AxiosError.ETIMEDOUT;
    }
    throw error;
  });
}

function addErrorInterceptor({ getToken, onUnauthorized }: ApiOptions): void {
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) {
      throw error;
    }
    const apiError = new ApiError(error);
    // A late refusal of an earlier token must not end the current session.
    const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (apiError.code === 'unauthorized' && hasCurrentToken) {
      onUnauthorized();
    }
    throw apiError;
  });
}

/** Returns the absolute URL of a server `path`, such as a picture's. */
export function getServerUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

/** Resolves to the body of a generated function's response. */
export async function getResponseData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  return (await request).data;
}
