import { type Quota, quotaSchema } from '@tamarindo/core';
import { useQuery } from '@tanstack/react-query';

import { buildQueryKey, getApi, queryClient } from '@/shared/api';

const queryKey = buildQueryKey('quota');

/** Lets a screen that shows "no requests left" notice the reset. */
const EXHAUSTED_POLL_INTERVAL_MS = 60_000;

export function useQuota(): Quota | undefined {
  return useQuery({
    queryKey,
    queryFn: () => getApi().sendRequest('/quota', quotaSchema),
    refetchInterval: ({ state }) => state.data?.remaining === 0 && EXHAUSTED_POLL_INTERVAL_MS,
  }).data;
}

export function setQuota(quota: Quota): void {
  queryClient.setQueryData(queryKey, quota);
}

export function refreshQuota(): void {
  void queryClient.invalidateQueries({ queryKey });
}
