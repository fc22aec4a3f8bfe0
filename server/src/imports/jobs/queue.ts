import { idSchema } from '@tamarindo/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../database/database.ts';
import type { ImportJobRow } from '../tables.ts';
import { countEarlierRunningJobs } from './job-rows.ts';

export const IMPORT_TASK_NAME = 'import_post';

export const importPayloadSchema = z.object({ jobId: idSchema });

/**
 * Adds the job to the queue when `transaction` commits, or replaces its waiting entry. The queue
 * never retries: the job's lease decides on another attempt.
 */
export async function enqueueJob(transaction: Database, job: ImportJobRow): Promise<void> {
  // A lower number runs first, so one user's batch waits behind another user's first import.
  const priority = await countEarlierRunningJobs(transaction, job);
  await transaction.execute(sql`
    select graphile_worker.add_job(
      ${IMPORT_TASK_NAME}, ${JSON.stringify({ jobId: job.id })}::json, max_attempts => 1,
      priority => ${priority}, job_key => ${job.id}, job_key_mode => 'preserve_run_at')`);
}
