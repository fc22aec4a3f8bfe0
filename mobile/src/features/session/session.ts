import { onlineManager } from '@tanstack/react-query';

import {
  accountStore,
  clearCredentials,
  codeRequestStore,
  createSession,
  deleteAccount,
  deleteSession,
  getSessionToken,
  loadSessionToken,
  setAwaitedEmail,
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
import { timerController } from '@/entities/timer';
import { serverClock } from '@/shared/api';
import { getDeviceStorage, type StorageClient } from '@/shared/storage';

import { linkInboxStore } from '../link-inbox';
import { syncEverything } from '../sync';
import { closeUserData, eraseUserData, openUserData } from './user-data';

const DEVICE_STORES: StorageClient[] = [
  codeRequestStore,
  accountStore,
  settingsStore,
  serverClock,
  linkInboxStore,
];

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
  setAwaitedEmail('');

  if (isNewUser) {
    const { theme, mode, language } = getSettings();
    changeSettings({ theme, mode, locale: language });
  }
  await adoptAccountSettings(user);
  await accountStore.update({ user });
}

/** The user whose sign-out or deletion request has been sent. Any response after it can be a 401. */
let departingUserId: string | undefined;

/**
 * Returns to Sign-in. After a sign-out or deletion request the user's data is erased. After a mere
 * expiry it stays on disk, outbox included, for the same account's next sign-in.
 */
export async function endSession(): Promise<void> {
  const { user } = accountStore.getState();
  if (!user) return;
  const erasesData = user.id === departingUserId;

  if (erasesData) await timerController.removeAll();
  await Promise.all([clearCredentials(), closeUserData()]);
  if (erasesData) await Promise.all([eraseUserData(user.id), detachAccountSettings()]);
  departingUserId = undefined;
}

/** Tries one more sync, then counts the changes that a sign-out would lose. */
export async function countUnsyncedChanges(): Promise<number> {
  if (onlineManager.isOnline()) await syncEverything().catch(() => {});
  return recipeRepository.listOutboxIds().length;
}

export async function signOut(): Promise<void> {
  departingUserId = accountStore.getState().user?.id;
  // Offline, the server's session is left to expire; its token is erased here either way.
  if (onlineManager.isOnline()) await deleteSession().catch(() => {});
  await endSession();
}

export async function deleteAccountAndData(): Promise<void> {
  departingUserId = accountStore.getState().user?.id;
  await deleteAccount();
  await endSession();
}
