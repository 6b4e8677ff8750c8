import { useTokenRevocation } from './useTokenRevocation';
import { pressButton } from '../../testing/pressControl';
import { flushResponses, mockApi, renderApp, stopApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';

const SIGN_OUT_PATH = '/auth/sign-out';

function TokenRevocation() {
  useTokenRevocation();
  return null;
}

async function signOut({ isOnline }: { isOnline: boolean }) {
  const services = createTestServices({ isOnline });
  const element = <TokenRevocation />;
  await renderApp({ routes: [{ name: 'Profile' }], element, isSignedIn: true, services });
  await pressButton('Esci dall’account');
  await pressButton('Esci');
  return services;
}

async function restartOnline(services: ReturnType<typeof createTestServices>) {
  await stopApp();
  await services.connectivity.setIsOnline(true);
  await renderApp({ element: <TokenRevocation />, services });
  await flushResponses();
}

function listAuthorizationHeaders() {
  return mockApi.history.post
    .filter(({ url }) => url === SIGN_OUT_PATH)
    .map(({ headers }) => headers?.Authorization);
}

beforeEach(() => {
  mockApi.onPost(SIGN_OUT_PATH).reply(204);
});

test('an offline sign-out revokes the token when the connection returns', async () => {
  const { connectivity } = await signOut({ isOnline: false });

  await connectivity.setIsOnline(true);
  await flushResponses();

  expect(listAuthorizationHeaders()).toEqual(['Bearer test-token']);
});

test('an offline sign-out revokes the token after a restart', async () => {
  const services = await signOut({ isOnline: false });

  await restartOnline(services);

  expect(listAuthorizationHeaders()).toEqual(['Bearer test-token']);
});

test.each([
  [204, 1, undefined],
  [401, 1, { code: 'unauthorized' }],
  [503, 2, { code: 'service_unavailable' }],
])(
  'after status %d and a restart, the request count is %d',
  async (status, expectedCount, body) => {
    mockApi.onPost(SIGN_OUT_PATH).reply(status, body);
    const services = await signOut({ isOnline: true });

    await restartOnline(services);

    expect(listAuthorizationHeaders()).toHaveLength(expectedCount);
  },
);
