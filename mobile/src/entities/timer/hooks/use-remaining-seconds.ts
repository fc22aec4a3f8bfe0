import { useCallback, useSyncExternalStore } from 'react';

import { getRemainingSeconds, type Timer } from '../model/timer';

const POLL_INTERVAL_MS = 200;

/** Re-renders only the calling component, and only when the whole second changes. */
export function useRemainingSeconds(timer: Timer): number {
  const isRunning = timer.state === 'running';
  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = isRunning ? setInterval(onTick, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () => Math.ceil(getRemainingSeconds(timer, Date.now())));
}
