import { z } from 'zod';

import { createPersistedStore, type StorageClient } from '../storage';

/** Smaller differences are network latency, and are not worth a write. */
const MIN_CORRECTION_MS = 1000;

export interface ServerClock extends StorageClient {
  /** The server's time in epoch milliseconds, as last seen from this phone. */
  getTime(): number;
  correct(serverTimeMs: number): void;
}

export function createServerClock(getDeviceTime: () => number): ServerClock {
  const store = createPersistedStore('clock', z.object({ offsetMs: z.number() }), { offsetMs: 0 });
  const getTime = (): number => getDeviceTime() + store.getState().offsetMs;
  return {
    open: store.open,
    close: store.close,
    getTime,
    correct(serverTimeMs) {
      if (Math.abs(serverTimeMs - getTime()) > MIN_CORRECTION_MS) {
        void store.update({ offsetMs: serverTimeMs - getDeviceTime() });
      }
    },
  };
}

export const serverClock = createServerClock(() => Date.now());
