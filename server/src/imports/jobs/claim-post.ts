import type { ServerContext } from '../../context.ts';
import { findImportedRecipeId } from '../../recipes/recipe-rows.ts';
import { endDuplicateJob } from './end-job.ts';
import { deleteJobRows, hasUrl, isRunning, listOpenJobs } from './job-rows.ts';
import { type Lease, runLeasedTransaction, updateLeasedJob } from './lease.ts';

/**
 * Records the post behind a job's share link, and deletes that post's failed jobs.
 * Returns false, and ends the job, when the user is importing or has imported that post already.
 */
export function claimPost(context: ServerContext, lease: Lease, postUrl: string): Promise<boolean> {
  return runLeasedTransaction(context.database, lease, async (transaction) => {
    const transactionContext = { ...context, database: transaction };
    const openJobs = await listOpenJobs(transaction, lease.ownerId);
    const samePostJobs = openJobs.filter((job) => hasUrl(job, postUrl));
    await updateLeasedJob(transaction, lease, { postUrl });

    const runningJob = samePostJobs.find(isRunning);
    if (runningJob) {
      await endDuplicateJob(transactionContext, lease, { duplicateOfId: runningJob.id });
      return false;
    }
    const recipeId = await findImportedRecipeId(transaction, lease.ownerId, postUrl);
    if (recipeId) {
      await endDuplicateJob(transactionContext, lease, { recipeId });
      return false;
    }
    await deleteJobRows(transaction, samePostJobs);
    return true;
  });
}
