import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenVault } from './token-vault';

const TOKEN_KEY = 'session-token';

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so this marks our own token. */
const INSTALL_MARKER_KEY = 'device/token-written';

/** Readable when iOS launches the app while the phone is locked, and never restored to another phone. */
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function deleteToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS);
}

async function readToken(): Promise<string | null> {
  if (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) {
    return SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS);
  }
  await deleteToken();
  return null;
}

async function writeToken(token: string): Promise<void> {
  await SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS);
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}

export function createNativeTokenVault(): TokenVault {
  return { read: readToken, write: writeToken, clear: deleteToken };
}
