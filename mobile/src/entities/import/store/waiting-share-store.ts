import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistedStore } from '@/shared/storage';

/** Links that were shared to the app but could not be imported yet. */
export const waitingShareStore = createPersistedStore(
  'waiting-shares',
  z.object({ urls: z.array(z.string()) }),
  { urls: [] },
);

export function useWaitingShares(): string[] {
  return useStore(waitingShareStore, (state) => state.urls);
}

export function addWaitingShare(url: string): void {
  void waitingShareStore.update({
    urls: [...new Set([url, ...waitingShareStore.getState().urls])],
  });
}

export function removeWaitingShare(url: string): void {
  const { urls } = waitingShareStore.getState();
  void waitingShareStore.update({ urls: urls.filter((waitingUrl) => waitingUrl !== url) });
}
