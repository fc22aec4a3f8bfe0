import type { ImportJob } from '@tamarindo/core';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { refreshQuota } from '@/entities/quota';
import { getSettings } from '@/entities/settings';
import { trackEvent } from '@/entities/usage';
import { buildQueryKey, hasErrorCode, queryClient } from '@/shared/api';
import { showErrorToast } from '@/shared/kit';

import { createImport, deleteImport, fetchImport, fetchImports } from '../api/import-api';
import { removeWaitingShare } from '../store/waiting-share-store';

const JOB_POLL_INTERVAL_MS = 400;
const LIST_POLL_INTERVAL_MS = 1500;
const NO_JOBS: ImportJob[] = [];

export function isImportRunning(job: ImportJob): boolean {
  return job.status !== 'done' && job.status !== 'failed';
}

function refreshImportsAndQuota(): void {
  void queryClient.invalidateQueries({ queryKey: buildQueryKey('imports') });
  refreshQuota();
}

/** Returns the running and the failed jobs, and polls while any is running. */
export function useImportJobs(): ImportJob[] {
  const { data = NO_JOBS } = useQuery({
    queryKey: buildQueryKey('imports'),
    queryFn: fetchImports,
    refetchInterval: ({ state }) =>
      state.data?.some(isImportRunning) ? LIST_POLL_INTERVAL_MS : false,
  });
  return data;
}

export function useImportJob(jobId: string): UseQueryResult<ImportJob> {
  return useQuery({
    queryKey: buildQueryKey('import', jobId),
    queryFn: () => fetchImport(jobId),
    refetchInterval({ state: { data: job, error } }) {
      const hasEnded = (job && !isImportRunning(job)) || hasErrorCode(error, 'not_found');
      return hasEnded ? false : JOB_POLL_INTERVAL_MS;
    },
    placeholderData: () =>
      queryClient
        .getQueryData<ImportJob[]>(buildQueryKey('imports'))
        ?.find(({ id }) => id === jobId),
  });
}

/** Starts the import of a link. For a post whose job failed, this is the retry. */
export function useStartImport(): UseMutationResult<ImportJob, unknown, string> {
  return useMutation({
    mutationFn: (url) => createImport(url, getSettings().language),
    onSuccess(job, url) {
      queryClient.setQueryData(buildQueryKey('import', job.id), job);
      removeWaitingShare(url);
      trackEvent('import_started');
    },
    onError: showErrorToast,
    onSettled: refreshImportsAndQuota,
  });
}

/** Cancels a running job, or dismisses a failed one. */
export function useDismissImport(): UseMutationResult<void, unknown, string> {
  return useMutation({
    mutationFn: deleteImport,
    onError: showErrorToast,
    onSettled: refreshImportsAndQuota,
  });
}
