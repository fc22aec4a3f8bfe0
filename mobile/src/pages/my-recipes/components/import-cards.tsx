import type { ImportJob } from '@tamarindo/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getFailureAppearance,
  isImportRunning,
  removeWaitingShare,
  useDismissImport,
  useImportJobs,
  useStartImport,
  useWaitingShares,
} from '@/entities/import';
import { useIsOnline } from '@/shared/api';
import { Pill } from '@/shared/kit';

import { PendingCard } from './pending-card';

function shortenUrl(url: string): string {
  return url.replace(/^https:\/\/(www\.)?/, '');
}

function StartImportPill({ url, label }: { url: string; label: string }): ReactNode {
  const isOnline = useIsOnline();
  const startImport = useStartImport();
  return (
    <Pill
      tone="solid"
      label={label}
      disabled={!isOnline || startImport.isPending}
      onPress={() => startImport.mutate(url)}
    />
  );
}

function WaitingShareCard({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PendingCard
      title={t(useIsOnline() ? 'importing.shareReady' : 'importing.shareWaiting')}
      message={shortenUrl(url)}
      onPress={() => router.navigate({ pathname: '/import', params: { text: url } })}
    >
      <Pill label={t('common.dismiss')} onPress={() => removeWaitingShare(url)} />
      <StartImportPill url={url} label={t('importing.submit')} />
    </PendingCard>
  );
}

function ImportJobCard({ job }: { job: ImportJob }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const dismissal = useDismissImport();
  const failure = isImportRunning(job) ? null : getFailureAppearance(job, t);
  return (
    <PendingCard
      title={failure?.title ?? t(`importing.stages.${job.stage ?? 'fetching'}.heading`)}
      message={job.creatorHandle ? `@${job.creatorHandle}` : shortenUrl(job.url)}
      scene={failure?.scene}
      imageUrl={failure ? null : job.imageUrl}
      isRunning={!failure}
      onPress={() => router.navigate({ pathname: '/import', params: { jobId: job.id } })}
    >
      <Pill
        label={t(failure ? 'common.dismiss' : 'common.cancel')}
        disabled={!isOnline || dismissal.isPending}
        onPress={() => dismissal.mutate(job.id)}
      />
      {failure && <StartImportPill url={job.url} label={t('common.retry')} />}
    </PendingCard>
  );
}

export function ImportCards(): ReactNode {
  const waitingUrls = useWaitingShares();
  const jobs = useImportJobs();
  return (
    <>
      {waitingUrls.map((url) => (
        <WaitingShareCard key={url} url={url} />
      ))}
      {jobs.map((job) => (
        <ImportJobCard key={job.id} job={job} />
      ))}
    </>
  );
}
