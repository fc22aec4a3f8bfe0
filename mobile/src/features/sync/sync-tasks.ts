import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { create } from 'zustand';

import { fetchAccount, getSessionToken, updateAccount } from '@/entities/account';
import { createRecipeApi, recipeRepository } from '@/entities/recipe';
import { adoptAccountSettings, settingsStore } from '@/entities/settings';
import { sendUsageEvents } from '@/entities/usage';
import { getApi } from '@/shared/api';
import { createSerialTask } from '@/shared/async/serial-task';
import { showToast } from '@/shared/kit';

import { syncRecipes } from './recipe-sync';

/** A run that was queued before a sign-out is skipped. */
function createSyncTask(task: () => Promise<void>): () => Promise<void> {
  return createSerialTask(async () => {
    if (getSessionToken()) await task();
  });
}

/** Why the latest recipe sync failed, or null when it did not. */
export const useRecipeSyncFailure = create<{ error: unknown }>(() => ({ error: null }));

export const syncRecipesNow = createSyncTask(async () => {
  try {
    await syncRecipes({
      repository: recipeRepository,
      api: createRecipeApi(getApi()),
      generateId: randomUUID,
      onConflict: ({ title }) => showToast(t('cookbook.conflictKept', { title })),
    });
    useRecipeSyncFailure.setState({ error: null });
  } catch (error) {
    useRecipeSyncFailure.setState({ error });
    throw error;
  }
});

export const syncSettingsNow = createSyncTask(async () => {
  const { unsynced } = settingsStore.getState();
  const hasChanges = Object.keys(unsynced).length > 0;
  await adoptAccountSettings(await (hasChanges ? updateAccount(unsynced) : fetchAccount()));
});

const syncUsageNow = createSyncTask(sendUsageEvents);

export async function syncEverything(): Promise<void> {
  // Usage events stay queued when they fail, which is no reason to show an error.
  syncUsageNow().catch(() => {});
  await Promise.all([syncRecipesNow(), syncSettingsNow()]);
}
