import { idSchema } from '@tamarindo/core';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../database/database.ts';

export const IMPORT_TASK_NAME = 'import_post';

export const importPayloadSchema = z.object({ jobId: idSchema });

/**
 * Adds the job to the queue when `transaction` commits, or replaces its waiting entry. A lower
 * `priority` runs first. The queue never retries: the job's lease decides on another attempt.
 */
export async function enqueueJob(
  transaction: Database,
  jobId: string,
  priority = 0,
): Promise<void> {
  await transaction.execute(sql`
    select graphile_worker.add_job(
      ${IMPORT_TASK_NAME}, ${JSON.stringify({ jobId })}::json, max_attempts => 1,
      priority => ${priority}, job_key => ${jobId}, job_key_mode => 'preserve_run_at')`);
}
