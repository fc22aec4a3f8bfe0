import {
  DEFAULT_COLOR_MODE,
  DEFAULT_THEME,
  findLanguage,
  type Language,
  type User,
  type UserUpdate,
  userUpdateSchema,
} from '@tamarindo/core';
import { z } from 'zod';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getDeviceLanguage } from '@/shared/i18n';
import { createPersistedStore } from '@/shared/storage';

const settingsStateSchema = z.object({
  /** The account that the settings belong to. It stays set when its session expires. */
  accountId: z.string().nullable(),
  /** What the account held when it was last read. */
  synced: userUpdateSchema,
  /** Choices made on this phone that the account does not have yet. */
  unsynced: userUpdateSchema,
});

type Settings = Pick<User, 'displayName' | 'theme' | 'mode' | 'sharesUsage'> & {
  language: Language;
};

export const settingsStore = createPersistedStore('settings', settingsStateSchema, {
  accountId: null,
  synced: {},
  unsynced: {},
});

function selectSettings({ synced, unsynced }: z.infer<typeof settingsStateSchema>): Settings {
  const { locale = '', ...choices } = { ...synced, ...unsynced };
  return {
    displayName: '',
    theme: DEFAULT_THEME,
    mode: DEFAULT_COLOR_MODE,
    sharesUsage: true,
    ...choices,
    language: findLanguage(locale) ?? getDeviceLanguage(),
  };
}

export function useSettings(): Settings {
  return useStore(settingsStore, useShallow(selectSettings));
}

export function getSettings(): Settings {
  return selectSettings(settingsStore.getState());
}

export function changeSettings(changes: UserUpdate): void {
  void settingsStore.update({ unsynced: { ...settingsStore.getState().unsynced, ...changes } });
}

/** Takes the account's settings. A choice stays unsynced until the account has the same value. */
export async function adoptAccountSettings(user: User): Promise<void> {
  const { accountId, unsynced } = settingsStore.getState();
  const isOtherAccount = accountId !== null && accountId !== user.id;
  const pendingChoices = Object.entries(isOtherAccount ? {} : unsynced).filter(
    ([name, value]) => user[name as keyof UserUpdate] !== value,
  );
  await settingsStore.update({
    accountId: user.id,
    synced: userUpdateSchema.parse(user),
    unsynced: Object.fromEntries(pendingChoices),
  });
}

/** Keeps the theme and language on screen after a sign-out, without passing them to the next account. */
export async function detachAccountSettings(): Promise<void> {
  const { theme, mode, language } = getSettings();
  await settingsStore.update({
    accountId: null,
    synced: { theme, mode, locale: language },
    unsynced: {},
  });
}
