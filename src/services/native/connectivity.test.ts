import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { connectivity } from './connectivity';
import { setAppState } from '../../testing/appState';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
}));

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('isConnected $isConnected is reported as isOnline $expected', ({ isConnected, expected }) => {
  const listener = jest.fn();
  connectivity.addListener(listener);
  const [emitState] = jest.mocked(addEventListener).mock.lastCall!;

  // With polling disabled, iOS always reports isInternetReachable as false.
  emitState({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('reachability polling is disabled', () => {
  connectivity.addListener(jest.fn());

  const [configuration] = jest.mocked(configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('the state is read again on return to the foreground', async () => {
  connectivity.addListener(jest.fn());

  await setAppState('background');
  await setAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both native listeners', () => {
  const unsubscribe = connectivity.addListener(jest.fn());

  unsubscribe();

  expect(jest.mocked(addEventListener).mock.results[0]?.value).toHaveBeenCalled();
  expect(jest.mocked(AppState.addEventListener).mock.results[0]?.value.remove).toHaveBeenCalled();
});
