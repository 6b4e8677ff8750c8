import { create, isAxiosError, isCancel } from 'axios';

import { ApiError } from './errors';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

type ApiOptions = {
  baseUrl: string;
  getToken: () => string | null;
  getLanguage: () => string;
  onUnauthorized: () => void;
};

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

/** Sets up the axios instance that every generated function calls. */
export function configureApi({ baseUrl, getToken, getLanguage, onUnauthorized }: ApiOptions): void {
  client.setConfig({ axios: httpClient, baseURL: baseUrl, auth: () => getToken() ?? undefined });

  httpClient.interceptors.request.clear();
  httpClient.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', getLanguage());
    return request;
  });

  httpClient.interceptors.response.clear();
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
