import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanupAsync, render, userEvent } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import type { ReactElement } from 'react';

import { createTestServices } from './services';
import { httpClient } from '../../api/client';
import type { UserProfile } from '../../api/generated';
import { RootNavigator } from '../navigation/RootNavigator';
import type { RootStackParamList } from '../navigation/routes';
import type { Services } from '../services';
import { AppProviders } from '../startup/AppProviders';
import { initializeApp } from '../startup/initializeApp';
import { queryClient } from '../store/queryCache';
import { startSession } from '../store/session';
import { hideToast } from '../store/toast';

const RESPONSE_DELAY_MS = 50;

export const TEST_USER: UserProfile = {
  id: 'user-1',
  email: 'giulia@example.com',
  name: 'Giulia',
  language: 'it',
};

/** Answers the app's requests by path. A request without a handler gets 404. */
export const mockApi = new AxiosMockAdapter(httpClient);

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export type TestRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

type Options = {
  /** The stack, bottom first. */
  routes?: TestRoute[];
  /** Rendered inside the providers, beside the stack if there is one. */
  element?: ReactElement;
  isSignedIn?: boolean;
  services?: Services;
  /** Runs after start-up and before the first render, to fill stores. */
  prepareState?: () => unknown;
};

afterEach(async () => {
  await stopApp();
  mockApi.reset();
});

/** Starts the app on what storage holds. After `stopApp`, a second call is a cold start. */
export async function renderApp({
  routes,
  element,
  isSignedIn = false,
  services = createTestServices(),
  prepareState,
}: Options) {
  await initializeApp(services);
  if (isSignedIn) {
    await startSession('test-token', TEST_USER);
  }
  await prepareState?.();
  render(
    <AppProviders>
      {element}
      {routes && <RootNavigator ref={navigationRef} initialState={{ routes }} />}
    </AppProviders>,
  );
  await advanceTime(0);
  return userEvent.setup();
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Twice, because the render after one response can start another request. */
export async function flushResponses() {
  await advanceTime(RESPONSE_DELAY_MS);
  await advanceTime(RESPONSE_DELAY_MS);
}

/** Unmounts the app, lets pending writes reach storage, and drops what was only in memory. */
export async function stopApp() {
  await cleanupAsync();
  await jest.advanceTimersByTimeAsync(1000);
  queryClient.clear();
  hideToast();
}
