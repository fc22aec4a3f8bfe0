import { makeWorkerUtils, type WorkerUtilsOptions } from 'graphile-worker';

import { deleteExpiredSessions } from '../accounts/sessions.ts';
import { deleteExpiredCodes } from '../accounts/sign-in-codes.ts';
import type { Database } from '../database/database.ts';
import { deleteOldJobs } from '../imports/jobs/job-rows.ts';
import { deleteUnusedPictures } from '../pictures/pictures.ts';
import { deleteExpiredCounters } from '../rate-limits/rate-limits.ts';
import { deleteOldEvents } from '../usage/events.ts';

export async function deleteExpiredRows(database: Database): Promise<void> {
  await deleteExpiredCodes(database);
  await deleteExpiredSessions(database);
  await deleteExpiredCounters(database);
  await deleteUnusedPictures(database);
  await deleteOldEvents(database);
  await deleteOldJobs(database);
}

/** Deletes the entries that dead workers left in the queue, once their locks have expired. */
export async function deleteDeadQueueEntries(options: WorkerUtilsOptions): Promise<void> {
  const queue = await makeWorkerUtils(options);
  try {
    await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  } finally {
    await queue.release();
  }
}
