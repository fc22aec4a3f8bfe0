import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isImportRunning, useImportJobs } from '@/entities/import';
import { recipeRepository } from '@/entities/recipe';
import { settingsStore } from '@/entities/settings';
import { hasErrorCode } from '@/shared/api';
import { showErrorToast } from '@/shared/kit';

import { createPictureSync } from './picture-sync';
import { isConnectionFailure } from './recipe-sync';
import { syncEverything, syncRecipesNow, syncSettingsNow } from './sync-tasks';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
/** Picks up changes from the user's other phones while the app stays open. */
const POLL_INTERVAL_MS = 60_000;

/** Syncs at start, after each local change, on reconnection and on return to the app. */
function startAutomaticSync(): () => void {
  const stopController = new AbortController();
  const syncPictures = createPictureSync(stopController.signal);
  let failureCount = 0;
  let nextRun: ReturnType<typeof setTimeout> | undefined;

  function scheduleNextRun(delayMs: number): void {
    clearTimeout(nextRun);
    if (!stopController.signal.aborted) {
      nextRun = setTimeout(() => runSync(syncEverything), delayMs);
    }
  }

  async function runSync(task: () => Promise<void>): Promise<void> {
    if (!onlineManager.isOnline()) return;
    try {
      await task();
      failureCount = 0;
      scheduleNextRun(POLL_INTERVAL_MS);
      void syncPictures();
    } catch (error) {
      if (failureCount === 0 && hasErrorCode(error, 'recipe_limit', 'storage_failed')) {
        showErrorToast(error);
      }
      scheduleNextRun(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
      // After a refused change, the pull has still succeeded.
      if (!isConnectionFailure(error)) void syncPictures();
    }
  }

  function syncIfActive(): void {
    if (focusManager.isFocused()) void runSync(syncEverything);
  }

  const unsubscribers = [
    onlineManager.subscribe(syncIfActive),
    focusManager.subscribe(syncIfActive),
    recipeRepository.store.subscribe((state, previousState) => {
      if (state.lastSequence > previousState.lastSequence) void runSync(syncRecipesNow);
    }),
    settingsStore.subscribe(({ unsynced }, previousState) => {
      const hasNewChanges = unsynced !== previousState.unsynced && Object.keys(unsynced).length > 0;
      if (hasNewChanges) void runSync(syncSettingsNow);
    }),
  ];
  void runSync(syncEverything);

  return () => {
    stopController.abort();
    clearTimeout(nextRun);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

export function useAutomaticSync(): void {
  useEffect(() => startAutomaticSync(), []);

  // The server writes an import's draft itself, so pull whenever the set of running jobs changes.
  const runningJobIds = useImportJobs()
    .filter(isImportRunning)
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    // The next automatic run retries a failure.
    syncRecipesNow().catch(() => {});
  }, [runningJobIds]);
}
