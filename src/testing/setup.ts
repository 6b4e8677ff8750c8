/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'it' }];
  return { getLocales: () => locales, useLocales: () => locales };
});
// FlashList renders no item until it has measured its layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 200 }),
}));

configure({ asyncUtilTimeout: 5000 });

// Local noon, so that no test depends on the real date or runs across midnight.
beforeAll(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00') });
});

beforeEach(async () => {
  // The clock continues from the previous test: set back, it would stall the persister's throttle.
  jest.useFakeTimers({ now: Date.now() });
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllMocks();
});
