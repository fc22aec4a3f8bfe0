import type { RunnerOptions } from 'graphile-worker';
import type pg from 'pg';

import type { ServerContext } from '../context.ts';
import { IMPORT_TASK_NAME, importPayloadSchema } from '../imports/jobs/queue.ts';
import { recoverJobs } from '../imports/jobs/recover-jobs.ts';
import { runJob } from '../imports/jobs/run-job.ts';
import type { JobTimings } from '../imports/jobs/timings.ts';
import { deleteDeadQueueEntries, deleteExpiredRows } from './clean-up.ts';
import { createQueueLogger } from './queue-logger.ts';
import { startQueueRunner } from './queue-runner.ts';
import { repeatTask, type Stoppable } from './repeat-task.ts';

const IMPORT_CONCURRENCY = 4;

/** Imports, clean-up and recovery each run on their own, so that a backlog delays only imports. */
export async function startWorker(
  context: ServerContext,
  pool: pg.Pool,
  timings: JobTimings,
): Promise<Stoppable> {
  const { database, logger } = context;
  const queueOptions = { pgPool: pool, noHandleSignals: true, logger: createQueueLogger(logger) };
  const shutdownController = new AbortController();
  const jobOptions = { timings, shutdownSignal: shutdownController.signal };
  const startRunner = (options: RunnerOptions): Promise<Stoppable> =>
    startQueueRunner({ ...queueOptions, ...options }, logger);

  const importRunner = await startRunner({
    concurrency: IMPORT_CONCURRENCY,
    parsedCronItems: [],
    taskList: {
      [IMPORT_TASK_NAME]: (payload) =>
        runJob(context, importPayloadSchema.parse(payload).jobId, jobOptions),
    },
  });
  const cleanUpRunner = await startRunner({
    concurrency: 1,
    crontab: '17 * * * * clean_up ?max=1',
    taskList: {
      async clean_up() {
        await deleteExpiredRows(database);
        await deleteDeadQueueEntries(queueOptions);
      },
    },
  });
  const recovery = repeatTask(() => recoverJobs(context, timings.leaseTimeoutMs), {
    intervalMs: timings.recoveryIntervalMs,
    onError: (err) => logger.error({ err }, 'Import recovery failed'),
  });

  return {
    async stop() {
      // The runner stops taking jobs first, so that it does not take those that it requeues.
      const stopping = Promise.all([importRunner.stop(), cleanUpRunner.stop(), recovery.stop()]);
      shutdownController.abort();
      await stopping;
    },
  };
}
