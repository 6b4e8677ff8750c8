import { AxiosError } from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import { configureApi, httpClient } from './client';
import { getProfile } from './generated';

const mockApi = new AxiosMockAdapter(httpClient);
const onUnauthorized = jest.fn();
const UNAUTHORIZED_BODY = { code: 'unauthorized', message: 'The token has expired' };
let token;
let accountId;

beforeEach(() => {
  token = 'first-token';
  accountId = 'user-1';
  mockApi.reset();
  configureApi({
    baseUrl: '',
    getToken: () => token,
    getAccountId: () => accountId,
    getLanguage: () => 'en',
    onUnauthorized,
  });
});

test('sends the token and the language', async () => {
  mockApi.onGet('/me').reply(200, {});

  await getProfile();

  expect(mockApi.history.get[0].headers).toMatchObject({
    Authorization: 'Bearer first-token',
    'Accept-Language': 'en',
  });
});

test('limits a request to 15 seconds', async () => {
  mockApi.onGet('/me').reply(200, {});

  await getProfile();

  expect(mockApi.history.get[0].timeout).toBe(15_000);
});

test('reports a timeout as an error with an unknown outcome', async () => {
  mockApi.onGet('/me').timeout();

  await expect(getProfile()).rejects.toMatchObject({ code: 'timeout', isRefusal: false });
});

test.each([
  [14_000, 'network_error'],
  [15_000, 'timeout'],
])('reports a network error after %i ms as %s', async (elapsedMs, expectedCode) => {
  mockApi.onGet('/me').reply((request) => {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  });

  await expect(getProfile()).rejects.toMatchObject({ code: expectedCode });
});

test('reports a refusal with the code of the server', async () => {
  mockApi.onGet('/me').reply(404, { code: 'not_found', message: 'No such account' });

  await expect(getProfile()).rejects.toMatchObject({ code: 'not_found', isRefusal: true });
});

test('reports the error page of a proxy as service_unavailable', async () => {
  mockApi.onGet('/me').reply(502, '<html>Bad Gateway</html>');

  await expect(getProfile()).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('calls onUnauthorized when the current token is refused', async () => {
  mockApi.onGet('/me').reply(401, UNAUTHORIZED_BODY);

  await getProfile().catch(() => {});

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores the refusal of a token that has been replaced', async () => {
  mockApi.onGet('/me').reply(() => {
    token = 'second-token';
    return [401, UNAUTHORIZED_BODY];
  });

  await getProfile().catch(() => {});

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([200, 409])(
  'discards a %i answer that arrives after a change of account',
  async (status) => {
    mockApi.onGet('/me').reply(() => {
      accountId = 'user-2';
      return [status, {}];
    });

    await expect(getProfile()).rejects.toMatchObject({ name: 'CanceledError' });
  },
);

test('keeps an answer that arrives after the token has expired', async () => {
  mockApi.onGet('/me').reply(() => {
    token = null;
    return [200, { id: 'user-1' }];
  });

  await expect(getProfile()).resolves.toMatchObject({ data: { id: 'user-1' } });
});
