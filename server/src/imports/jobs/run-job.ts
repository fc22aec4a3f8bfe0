import { type ImportCause, isShareUrl } from '@tamarindo/core';

import type { ServerContext } from '../../context.ts';
import { repeatTask } from '../../worker/repeat-task.ts';
import { buildImportedDraft } from '../draft/build-imported-draft.ts';
import { ImportError } from '../import-error.ts';
import type { ImportJobRow } from '../tables.ts';
import { runInWorkDirectory } from '../work-directory.ts';
import { claimPost } from './claim-post.ts';
import { completeJob, failJob, requeueJob } from './end-job.ts';
import { createJobReporter, type JobReporter } from './job-reporter.ts';
import { acquireLease, LeaseLostError, updateLeasedJob } from './lease.ts';
import type { JobTimings } from './timings.ts';

interface Attempt {
  job: ImportJobRow;
  reporter: JobReporter;
  signals: Record<'shutdown' | 'timeout' | 'leaseLost', AbortSignal>;
}

interface AttemptEnd {
  outcome: 'done' | 'duplicate' | 'failed' | 'requeued' | 'cancelled' | 'interrupted';
  cause?: ImportCause;
  err?: unknown;
}

async function importPost(context: ServerContext, attempt: Attempt): Promise<AttemptEnd> {
  const { job, reporter } = attempt;
  const { language, ownerId } = job;
  const { videoSource, importRunner } = context.services;
  const signal = AbortSignal.any(Object.values(attempt.signals));

  let url = job.postUrl ?? job.url;
  if (isShareUrl(url)) {
    url = await videoSource.resolveShareLink(url, signal);
    const isClaimed = await claimPost(context, job, url);
    if (!isClaimed) return { outcome: 'duplicate' };
  }

  const result = await runInWorkDirectory(job.id, (workDirectory) =>
    importRunner.runImport({ ...reporter, url, language, workDirectory, signal }),
  );
  const publicUrl = context.settings.PUBLIC_URL;
  const draft = await buildImportedDraft(result, { ownerId, language, publicUrl });
  await completeJob(context, job, draft);
  return { outcome: 'done' };
}

async function handleFailure(
  context: ServerContext,
  { job, reporter, signals }: Attempt,
  err: unknown,
): Promise<AttemptEnd> {
  if (signals.shutdown.aborted) {
    await requeueJob(context.database, job, job.recoveryCount);
    return { outcome: 'requeued' };
  }
  const errorCause = err instanceof ImportError ? err.code : 'server_error';
  const cause = signals.timeout.aborted ? 'timeout' : errorCause;
  await failJob(context, job, { cause, wasPaidCallMade: reporter.wasPaidCallMade() });
  return { outcome: 'failed', cause, err };
}

/** When the database cannot store a job's end, its lease expires and recovery takes it over. */
function handleUnstoredEnd(err: unknown): AttemptEnd {
  return err instanceof LeaseLostError
    ? { outcome: 'cancelled' }
    : { outcome: 'interrupted', cause: 'server_error', err };
}

/** Runs one attempt at a queued job, and logs one line about it. */
export async function runJob(
  context: ServerContext,
  jobId: string,
  { timings, shutdownSignal }: { timings: JobTimings; shutdownSignal: AbortSignal },
): Promise<void> {
  const { database, logger } = context;
  const job = await acquireLease(database, jobId);
  if (!job) return;

  const leaseController = new AbortController();
  const heartbeat = repeatTask(() => updateLeasedJob(database, job), {
    intervalMs: timings.heartbeatIntervalMs,
    onError(err) {
      if (err instanceof LeaseLostError) leaseController.abort(err);
      else logger.warn({ err, importId: job.id }, 'Import heartbeat failed');
    },
  });
  const attempt: Attempt = {
    job,
    reporter: createJobReporter(context, job),
    signals: {
      shutdown: shutdownSignal,
      timeout: AbortSignal.timeout(timings.attemptTimeoutMs),
      leaseLost: leaseController.signal,
    },
  };

  const end = await importPost(context, attempt)
    .catch((error) => handleFailure(context, attempt, error))
    .catch(handleUnstoredEnd)
    .finally(heartbeat.stop);
  const level = end.cause === 'server_error' ? 'error' : 'info';
  logger[level]({ ...attempt.reporter.getLogFields(), ...end }, 'Import ended');
}
