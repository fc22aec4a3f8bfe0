import { ERROR_CODE_BY_CAUSE, type ImportCause } from '@tamarindo/core';

import { lockUser } from '../../accounts/users.ts';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { storePictures } from '../../pictures/pictures.ts';
import { refundRequest } from '../../quota/quota.ts';
import { writeRecipe } from '../../recipes/write-recipe.ts';
import type { ImportedDraft } from '../draft/build-imported-draft.ts';
import { type ImportJobRow, importJobs } from '../tables.ts';
import { isRunning, matchJob } from './job-rows.ts';
import { deleteThumbnail } from './job-thumbnail.ts';
import { type Lease, runLeasedTransaction, updateLeasedJob } from './lease.ts';
import { enqueueJob } from './queue.ts';

function refundJob(
  context: ServerContext,
  job: ImportJobRow,
  wasPaidCallMade: boolean,
): Promise<void> {
  const resetAt = job.quotaResetAt.toISOString();
  return refundRequest(context, { userId: job.ownerId, resetAt, wasPaidCallMade });
}

/** Commits the draft, its pictures and the job's end together, so that no job makes two recipes. */
export function completeJob(
  context: ServerContext,
  lease: Lease,
  { recipe, pictures }: ImportedDraft,
): Promise<void> {
  return runLeasedTransaction(context.database, lease, async (transaction, job) => {
    await deleteThumbnail(transaction, job);
    await storePictures(transaction, job.ownerId, pictures);
    await writeRecipe({ ...context, database: transaction }, recipe);
    await updateLeasedJob(transaction, lease, {
      status: 'done',
      stage: null,
      recipeId: recipe.id,
      imageUrl: recipe.imageUrl,
      leaseId: null,
    });
  });
}

/** Ends a job whose post another job or a stored recipe already covers, and refunds it. */
export function endDuplicateJob(
  context: ServerContext,
  lease: Lease,
  original: { duplicateOfId: string } | { recipeId: string },
): Promise<void> {
  return runLeasedTransaction(context.database, lease, async (transaction, job) => {
    await refundJob({ ...context, database: transaction }, job, false);
    await updateLeasedJob(transaction, lease, {
      ...original,
      status: 'done',
      stage: null,
      leaseId: null,
    });
  });
}

export function failJob(
  context: ServerContext,
  lease: Lease,
  { cause, wasPaidCallMade }: { cause: ImportCause; wasPaidCallMade: boolean },
): Promise<void> {
  return runLeasedTransaction(context.database, lease, async (transaction, job) => {
    await deleteThumbnail(transaction, job);
    await refundJob({ ...context, database: transaction }, job, wasPaidCallMade);
    await updateLeasedJob(transaction, lease, {
      status: 'failed',
      errorCode: ERROR_CODE_BY_CAUSE[cause],
      cause,
      imageUrl: null,
      leaseId: null,
    });
  });
}

/** Ends the attempt and enqueues the job again. */
export function requeueJob(database: Database, lease: Lease, recoveryCount: number): Promise<void> {
  return runLeasedTransaction(database, lease, async (transaction, job) => {
    await updateLeasedJob(transaction, lease, {
      status: 'queued',
      stage: null,
      speech: null,
      leaseId: null,
      recoveryCount,
    });
    await enqueueJob(transaction, job);
  });
}

/** Dismisses an ended job, or cancels a running one, whose worker stops at its next heartbeat. */
export function deleteJob(context: ServerContext, ownerId: string, jobId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, ownerId);
    const [job] = await transaction.delete(importJobs).where(matchJob(ownerId, jobId)).returning();
    if (!job || !isRunning(job)) return;
    await deleteThumbnail(transaction, job);
    // A cancelled AI call counts.
    if (!job.hasStartedPaidCall) await refundJob({ ...context, database: transaction }, job, false);
  });
}
