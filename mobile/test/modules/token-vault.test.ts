import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createNativeTokenVault } from '@/modules/token-vault/native-token-vault';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const vault = createNativeTokenVault();

beforeEach(() => vault.write('token-1'));

test('reads the token of an earlier launch', async () => {
  expect(await createNativeTokenVault().read()).toBe('token-1');
});

test('stores the token for this device only', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session-token', 'token-1', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});

test('reads null after clear', async () => {
  await vault.clear();
  expect(await vault.read()).toBeNull();
});

test('deletes a token that the keychain kept through a reinstall', async () => {
  await AsyncStorage.clear();
  expect(await vault.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
