import { act } from '@testing-library/react-native';

import { createMemoryDocumentFiles } from './documentFiles';

/** In-memory services. Pass the same object to a second `renderApp` to restart on one phone. */
export function createTestServices({ isOnline = true, fontScale = 1 } = {}) {
  const secureItems = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();

  return {
    apiBaseUrl: '',
    secureStorage: {
      getItem: async (key: string) => secureItems.get(key) ?? null,
      setItem: async (key: string, value: string) => void secureItems.set(key, value),
      removeItem: async (key: string) => void secureItems.delete(key),
    },
    connectivity: {
      addListener(listener: (isOnline: boolean) => void) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
      async setIsOnline(newValue: boolean) {
        isOnline = newValue;
        await act(async () => connectivityListeners.forEach((listener) => listener(newValue)));
      },
    },
    paymentBrowser: {
      getReturnUrl: () => 'salpa://payment-return',
      openPaymentPage: jest.fn(async (_paymentUrl: string) => {}),
    },
    documentFiles: createMemoryDocumentFiles(),
    MapView: null,
    useFontScale: () => fontScale,
    setColorScheme: jest.fn(),
  };
}
