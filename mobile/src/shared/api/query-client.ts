import { onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { hasErrorCode } from './app-error';

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && !hasErrorCode(error, 'not_found', 'unauthorized'),
    },
    // The user is waiting on a mutation, so it fails at once instead of pausing until reconnection.
    mutations: { networkMode: 'always' },
  },
});

type QueryName = 'quota' | 'imports' | 'import' | 'picture' | 'alert-status';

export function buildQueryKey(name: QueryName, id?: string | null): string[] {
  return id ? [name, id] : [name];
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
