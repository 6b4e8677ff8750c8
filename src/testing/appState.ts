import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

// React Query keeps the last state in a module-level object, which outlives a test.
beforeEach(() => focusManager.setFocused(undefined));

/** Moves the app to the foreground or the background, for the listeners that the test added. */
export async function setAppState(appState: AppStateStatus) {
  await act(async () => {
    for (const [eventType, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventType === 'change') {
        listener(appState);
      }
    }
  });
}
