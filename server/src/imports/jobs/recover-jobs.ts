import { and, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { type ImportJobRow, importJobs } from '../tables.ts';
import { failJob, requeueJob } from './end-job.ts';
import { LeaseLostError } from './lease.ts';
import { enqueueJob } from './queue.ts';

/** A job that loses a second worker may be what kills them. */
const MAX_RECOVERY_COUNT = 1;

async function recoverJob(context: ServerContext, job: ImportJobRow): Promise<void> {
  const { id: importId, recoveryCount, hasStartedPaidCall } = job;
  try {
    if (recoveryCount < MAX_RECOVERY_COUNT) {
      await requeueJob(context.database, job, recoveryCount + 1);
    } else {
      await failJob(context, job, { cause: 'server_error', wasPaidCallMade: hasStartedPaidCall });
    }
    context.logger.warn({ importId, recoveryCount }, 'Import lease expired');
  } catch (error) {
    // Another worker has recovered the job first.
    if (!(error instanceof LeaseLostError)) throw error;
  }
}

/** A worker can die after it takes a queue entry and before it acquires the lease. */
async function restoreQueueEntries(database: Database, isStale: SQL): Promise<void> {
  const waitingJobs = await database
    .update(importJobs)
    .set({ heartbeatAt: sql`now()` })
    .where(and(eq(importJobs.status, 'queued'), isStale))
    .returning();
  for (const job of waitingJobs) await enqueueJob(database, job);
}

/** Recovers the jobs of dead workers, which the queue itself would keep locked for four hours. */
export async function recoverJobs(context: ServerContext, leaseTimeoutMs: number): Promise<void> {
  const staleBefore = sql`now() - make_interval(secs => ${leaseTimeoutMs / 1000})`;
  const isStale = lt(importJobs.heartbeatAt, staleBefore);
  const expiredJobs = await context.database
    .select()
    .from(importJobs)
    .where(and(inArray(importJobs.status, ['fetching', 'analysing']), isStale));
  for (const job of expiredJobs) await recoverJob(context, job);
  await restoreQueueEntries(context.database, isStale);
}
