import { secureStorage } from './secureStorage';
import { TOKEN_STORAGE_KEY } from '../../store/session';

const mockKeychain = new Map<string, { value: string; options: object }>();

// Only the native module is replaced, so the library still validates each key and value.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value: string, key: string, options: object) =>
    mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key: string) => mockKeychain.delete(key),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await secureStorage.setItem(TOKEN_STORAGE_KEY, 'test-token');
});

test('a stored token is read back', async () => {
  expect(await secureStorage.getItem(TOKEN_STORAGE_KEY)).toBe('test-token');
});

test('a removed token reads as null', async () => {
  await secureStorage.removeItem(TOKEN_STORAGE_KEY);

  expect(await secureStorage.getItem(TOKEN_STORAGE_KEY)).toBeNull();
});

test('the token is stored for this device only', () => {
  expect(mockKeychain.get(TOKEN_STORAGE_KEY)?.options).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
