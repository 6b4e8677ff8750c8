import { act } from '@testing-library/react-native';

import { useAccountSync } from './useAccountSync';
import { usePreferencesStore } from '../../store/preferences';
import { getToken, useAccountStore } from '../../store/session';
import { setAppState } from '../../testing/appState';
import { FakeWebSocket, installFakeWebSocket } from '../../testing/FakeWebSocket';
import { SUPPORT_CONTACTS } from '../../testing/fixtures/support';
import { advanceTime, mockApi, renderApp, TEST_USER } from '../../testing/renderApp';
import { createTestServices } from '../../testing/services';
import { useBookings } from '../bookings/useBookings';
import { useFavouritesQuery } from '../favourites/useFavouritesSync';
import { useSupportThread } from '../support/useSupportThread';

const ABNORMAL_CLOSE_CODE = 1006;
const ACCOUNT_PATHS = ['/me', '/me/bookings', '/me/favourites', '/me/support'];

function AccountSync() {
  useAccountSync();
  useBookings();
  useFavouritesQuery();
  useSupportThread();
  return null;
}

async function startSync({ isSignedIn = true, isOnline = true } = {}) {
  const services = { ...createTestServices({ isOnline }), apiBaseUrl: 'https://salpa.example' };
  await renderApp({ element: <AccountSync />, isSignedIn, services });
  await advanceTime(10);
  mockApi.resetHistory();
  return services;
}

function getSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

function listFetchedPaths() {
  return mockApi.history.get.map(({ url }) => new URL(url!).pathname).sort();
}

beforeEach(() => {
  installFakeWebSocket();
  mockApi.onGet(/\/me$/).reply(200, TEST_USER);
  mockApi.onGet(/\/me\//).reply(200, { items: [] });
  mockApi.onGet(/\/contacts$/).reply(200, SUPPORT_CONTACTS);
});

describe('the WebSocket', () => {
  test('carries the token in its first message, not in its URL', async () => {
    await startSync();

    await getSocket().receiveOpen();

    expect(getSocket().url).toBe('wss://salpa.example/live');
    expect(getSocket().send.mock.calls).toEqual([['{"token":"test-token"}']]);
  });

  test('is not opened for a guest', async () => {
    await startSync({ isSignedIn: false });

    expect(FakeWebSocket.instances).toEqual([]);
  });

  test('waits longer before each reconnection', async () => {
    await startSync();

    for (const delayMs of [1000, 2000, 4000]) {
      const closedSocket = getSocket();
      await closedSocket.receiveClose(ABNORMAL_CLOSE_CODE);
      await advanceTime(delayMs / 2);
      expect(getSocket()).toBe(closedSocket);
      await advanceTime(delayMs / 2);
      expect(getSocket()).not.toBe(closedSocket);
    }
  });

  test('returns to the shortest delay after ready', async () => {
    await startSync();
    await getSocket().receiveClose(ABNORMAL_CLOSE_CODE);
    await advanceTime(1000);
    await getSocket().receiveMessage({ type: 'ready' });

    await getSocket().receiveClose(ABNORMAL_CLOSE_CODE);
    await advanceTime(1000);

    expect(FakeWebSocket.instances).toHaveLength(3);
  });

  test('is replaced when ready does not arrive within the timeout', async () => {
    await startSync();

    await advanceTime(16_000);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  test('is replaced when its heartbeats stop', async () => {
    await startSync();
    await getSocket().receiveMessage({ type: 'ready' });

    await advanceTime(46_000);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  test('stays open while heartbeats arrive', async () => {
    await startSync();

    for (const type of ['ready', 'heartbeat', 'heartbeat']) {
      await getSocket().receiveMessage({ type });
      await advanceTime(20_000);
    }

    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  test('expires the session on close code 4401 and stays closed', async () => {
    await startSync();

    await getSocket().receiveClose(4401);
    await advanceTime(60_000);

    expect(getToken()).toBeNull();
    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  test('is closed for as long as the app is in the background', async () => {
    await startSync();

    await setAppState('background');
    await advanceTime(60_000);
    expect(getSocket().close).toHaveBeenCalled();
    await setAppState('active');

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  test('stays open under a system overlay on iOS', async () => {
    await startSync();

    await setAppState('inactive');

    expect(getSocket().close).not.toHaveBeenCalled();
  });

  test('is closed for as long as the phone is offline', async () => {
    const { connectivity } = await startSync();

    await connectivity.setIsOnline(false);
    await advanceTime(60_000);
    expect(getSocket().close).toHaveBeenCalled();
    await connectivity.setIsOnline(true);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });
});

describe('refetching', () => {
  test.each([
    ['ready', ACCOUNT_PATHS],
    ['booking_changed', ['/me/bookings']],
    ['support_message', ['/me/support']],
    ['favourites_changed', ['/me/favourites']],
    ['heartbeat', []],
    ['event_of_a_newer_server', []],
  ])('%s refetches %j', async (type, expectedPaths) => {
    await startSync();

    await getSocket().receiveMessage({ type });
    await advanceTime(10);

    expect(listFetchedPaths()).toEqual(expectedPaths);
  });

  test('a return to the foreground refetches the account’s data', async () => {
    await startSync();

    await setAppState('background');
    await setAppState('active');
    await advanceTime(10);

    expect(listFetchedPaths()).toEqual(ACCOUNT_PATHS);
  });
});

describe('the profile', () => {
  test('takes a name that was changed on another phone', async () => {
    mockApi.onGet(/\/me$/).reply(200, { ...TEST_USER, name: 'Giulia Rossi' });

    await startSync();

    expect(useAccountStore.getState().user?.name).toBe('Giulia Rossi');
  });

  test('gets a language chosen offline when the connection returns', async () => {
    const { connectivity } = await startSync({ isOnline: false });
    await act(async () => usePreferencesStore.setState({ language: 'en' }));

    await connectivity.setIsOnline(true);
    await advanceTime(10);

    expect(mockApi.history.patch).toMatchObject([{ data: '{"language":"en"}' }]);
  });
});
