import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ACCOUNT_QUERY_KEY, OFFLINE_QUERY_OPTIONS, queryClient } from './queryCache';
import { endSession, expireSession, startSession, useAccountStore, useIsSignedIn } from './session';
import { getResponseData } from '../../api/client';
import { getProfile } from '../../api/generated';
import { getServices } from '../services';
import { advanceTime, mockApi, renderApp, stopApp, TEST_USER } from '../testing/renderApp';
import { createTestServices } from '../testing/services';

const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

function AccountName() {
  const { data } = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'name'],
    queryFn: () => getResponseData(getProfile()),
    enabled: useIsSignedIn(),
    ...OFFLINE_QUERY_OPTIONS,
  });
  return <Text>{data?.name}</Text>;
}

async function restartOffline() {
  await stopApp();
  await renderApp({ element: <AccountName />, services: createTestServices({ isOnline: false }) });
}

beforeEach(async () => {
  mockApi.onGet('/me').replyOnce(200, TEST_USER);
  await renderApp({ element: <AccountName />, isSignedIn: true });
  await screen.findByText('Giulia');
});

test('an offline query is readable after a cold start a month later', async () => {
  await advanceTime(MONTH_MS);

  await restartOffline();

  expect(screen.getByText('Giulia')).toBeOnTheScreen();
});

test('a failed refetch keeps the stored data', async () => {
  mockApi.onGet('/me').networkError();
  await act(() => queryClient.invalidateQueries());

  await restartOffline();

  expect(screen.getByText('Giulia')).toBeOnTheScreen();
});

test('an expired token keeps the stored data', async () => {
  await act(expireSession);

  await restartOffline();

  expect(screen.getByText('Giulia')).toBeOnTheScreen();
});

test('sign-out removes the stored data', async () => {
  await act(endSession);

  await restartOffline();

  expect(screen.queryByText('Giulia')).toBeNull();
});

test('another account does not see the data of an expired session', async () => {
  await act(expireSession);

  await act(() => startSession('other-token', { ...TEST_USER, id: 'user-2' }));
  await advanceTime(0);

  expect(screen.queryByText('Giulia')).toBeNull();
});

test('a restart completes an interrupted sign-out', async () => {
  await useAccountStore.setState({ user: null });

  await restartOffline();

  expect(screen.queryByText('Giulia')).toBeNull();
});

test('sign-out removes the data when the keychain fails', async () => {
  getServices().secureStorage.removeItem = () => Promise.reject(new Error('Keychain unavailable'));

  await act(() => endSession().catch(() => {}));
  await advanceTime(0);

  expect(screen.queryByText('Giulia')).toBeNull();
});

test('a query that is not readable offline causes no write', async () => {
  await advanceTime(1000);
  jest.mocked(AsyncStorage.setItem).mockClear();

  queryClient.setQueryData(['offers'], []);
  await advanceTime(1000);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});
