import { onlineManager } from '@tanstack/react-query';

import {
  accountStore,
  clearCredentials,
  createSession,
  deleteAccount,
  deleteSession,
  getSessionToken,
  loadSessionToken,
  storeSessionToken,
} from '@/entities/account';
import { recipeRepository } from '@/entities/recipe';
import {
  adoptAccountSettings,
  changeSettings,
  detachAccountSettings,
  getSettings,
  settingsStore,
} from '@/entities/settings';
import { serverClock } from '@/shared/api';
import { getDeviceStorage, type StorageClient } from '@/shared/storage';

import { linkInboxStore } from '../link-inbox';
import { syncEverything } from '../sync';
import { closeUserData, eraseUserData, openUserData } from './user-data';

const DEVICE_STORES: StorageClient[] = [accountStore, settingsStore, serverClock, linkInboxStore];

/** Loads what the first screen needs. It makes no request, so the app opens offline. */
export async function restoreSession(): Promise<void> {
  const storage = getDeviceStorage();
  await Promise.all([loadSessionToken(), ...DEVICE_STORES.map((store) => store.open(storage))]);

  const { user } = accountStore.getState();
  if (user && getSessionToken()) await openUserData(user.id);
  // The iOS keychain keeps a token through a reinstall, and a backup restores a user without one.
  else if (user || getSessionToken()) await clearCredentials();
}

export async function signIn(email: string, code: string): Promise<void> {
  const { token, user, isNewUser } = await createSession(email, code);
  await openUserData(user.id);
  await storeSessionToken(token);

  if (isNewUser) {
    const { theme, mode, language } = getSettings();
    changeSettings({ theme, mode, locale: language });
  }
  await adoptAccountSettings(user);
  await accountStore.update({ user });
}

/** Returns to Sign-in. The outbox stays on disk for the same account's next sign-in. */
export async function expireSession(): Promise<void> {
  await Promise.all([clearCredentials(), closeUserData(), detachAccountSettings()]);
}

async function endSessionAndEraseData(): Promise<void> {
  const { user } = accountStore.getState();
  if (user) await Promise.all([expireSession(), eraseUserData(user.id)]);
}

/** Tries to empty the outbox, and returns the number of changes that a sign-out would lose. */
export async function sendUnsyncedChanges(): Promise<number> {
  if (onlineManager.isOnline()) await syncEverything().catch(() => {});
  return recipeRepository.listOutboxIds().length;
}

export async function signOut(): Promise<void> {
  // Offline, the server's session is left to expire; its token is erased here either way.
  if (onlineManager.isOnline()) await deleteSession().catch(() => {});
  await endSessionAndEraseData();
}

export async function deleteAccountAndData(): Promise<void> {
  await deleteAccount();
  await endSessionAndEraseData();
}
