import type { ImportJob } from '@tamarindo/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportForm } from '../components/import-form';
import { ImportStatus } from '../components/import-status';

function showJob(job: ImportJob): void {
  router.setParams({ jobId: job.id });
}

export function ImportScreen(): ReactNode {
  const { text = '', jobId } = useLocalSearchParams<{ text?: string; jobId?: string }>();
  return jobId ? (
    <ImportStatus key={jobId} jobId={jobId} onRestarted={showJob} />
  ) : (
    <ImportForm initialText={text} onStarted={showJob} />
  );
}
