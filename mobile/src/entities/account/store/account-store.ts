import { type User, userSchema } from '@tamarindo/core';
import { z } from 'zod';
import { useStore } from 'zustand';

import { getDeviceServices } from '@/modules/device-services';
import { createPersistedStore } from '@/shared/storage';

/** The signed-in user, kept on the phone so that the app opens offline. */
export const accountStore = createPersistedStore(
  'account',
  z.object({ user: userSchema.nullable() }),
  { user: null },
);

let sessionToken: string | null = null;

export function getSessionToken(): string | null {
  return sessionToken;
}

export async function loadSessionToken(): Promise<void> {
  // The keystore cannot decrypt a token that was restored from another phone's backup.
  sessionToken = await getDeviceServices()
    .tokenVault.read()
    .catch(() => null);
}

export async function storeSessionToken(token: string): Promise<void> {
  await getDeviceServices().tokenVault.write(token);
  sessionToken = token;
}

export async function clearCredentials(): Promise<void> {
  sessionToken = null;
  await Promise.all([accountStore.update({ user: null }), getDeviceServices().tokenVault.clear()]);
}

export function useUser(): User | null {
  return useStore(accountStore, (state) => state.user);
}
