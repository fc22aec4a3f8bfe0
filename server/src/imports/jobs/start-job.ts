import { lockUser } from '../../accounts/users.ts';
import type { ServerContext } from '../../context.ts';
import { getSingleRow } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { reserveRequest } from '../../quota/quota.ts';
import { consumeRateLimit } from '../../rate-limits/rate-limits.ts';
import { checkRecipeCount } from '../../recipes/write-recipe.ts';
import { type ImportJobRow, importJobs } from '../tables.ts';
import { deleteJobRows, hasUrl, isRunning, listOpenJobs } from './job-rows.ts';
import { enqueueJob } from './queue.ts';

interface ImportRequest {
  userId: string;
  timeZone: string;
  /** A canonical post or share URL. */
  url: string;
  language: string;
}

/** Queues an import. A running job for the same post is returned instead; a failed one is replaced. */
export function startJob(context: ServerContext, request: ImportRequest): Promise<ImportJobRow> {
  const { userId, url, language } = request;
  const maxRunningCount = context.limits.runningImportsPerUser;

  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const openJobs = await listOpenJobs(transaction, userId);
    const samePostJobs = openJobs.filter((job) => hasUrl(job, url));
    const runningJob = samePostJobs.find(isRunning);
    if (runningJob) return runningJob;

    await checkRecipeCount(transaction, userId, context.limits.recipesPerUser);
    const quota = await reserveRequest({ ...context, database: transaction }, request);
    if (openJobs.filter(isRunning).length >= maxRunningCount) {
      throw new ApiError(
        'import_limit',
        `The limit of ${maxRunningCount} running imports is reached`,
      );
    }
    await consumeRateLimit(transaction, {
      name: 'imports per hour',
      subject: userId,
      maxCount: context.limits.importsPerUserPerHour,
      windowSec: 60 * 60,
    });

    await deleteJobRows(transaction, samePostJobs);
    const job = await transaction
      .insert(importJobs)
      .values({ ownerId: userId, url, language, quotaResetAt: new Date(quota.resetAt) })
      .returning()
      .then(getSingleRow);
    await enqueueJob(transaction, job);
    return job;
  });
}
