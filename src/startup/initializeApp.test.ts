import AsyncStorage from '@react-native-async-storage/async-storage';

import { initializeApp } from './initializeApp';
import { getAccountId, getToken, startSession } from '../store/session';
import { createTestServices } from '../testing/services';

const USER = { id: 'user-1', email: 'giulia@example.com', name: null, language: 'it' };
const TRUNCATED_JSON = '{"state":{"us';
let services;

beforeEach(async () => {
  services = createTestServices();
  await initializeApp(services);
  await startSession('test-token', USER);
  services.documentFiles.deleteAllFiles.mockClear();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test.each(['salpa.queries', 'salpa.preferences'])('a corrupt %s keeps the session', async (key) => {
  await AsyncStorage.setItem(key, TRUNCATED_JSON);

  await initializeApp(services);

  expect(getToken()).toBe('test-token');
});

test('a token left in the keychain by an earlier installation is ignored', async () => {
  await AsyncStorage.clear();

  await initializeApp(services);

  expect(getToken()).toBeNull();
});

test('documents without an account are deleted', async () => {
  await AsyncStorage.removeItem('salpa.account');

  await initializeApp(services);

  expect(services.documentFiles.deleteAllFiles).toHaveBeenCalled();
});

test('an unreadable keychain keeps the account and its documents', async () => {
  services.secureStorage.getItem = () => Promise.reject(new Error('Keychain unavailable'));

  await initializeApp(services);

  expect(getAccountId()).toBe(USER.id);
  expect(services.documentFiles.deleteAllFiles).not.toHaveBeenCalled();
});
