import { randomUUID } from 'node:crypto';

import { and, eq, type SQL, sql } from 'drizzle-orm';

import { users } from '../../accounts/tables.ts';
import type { Database } from '../../database/database.ts';
import { type ImportJobRow, importJobs } from '../tables.ts';

export type Lease = Pick<ImportJobRow, 'id' | 'ownerId' | 'leaseId'>;

/** The job was cancelled, its account was deleted, or another worker has taken it over. */
export class LeaseLostError extends Error {
  constructor(lease: Lease) {
    super(`Import ${lease.id} no longer has the lease ${lease.leaseId}`);
  }
}

function matchLease({ id, leaseId }: Lease): SQL {
  return sql`${importJobs.id} = ${id} and ${importJobs.leaseId} = ${leaseId}`;
}

/** Starts a queued job under a new lease. Returns undefined when the job is gone or not queued. */
export async function acquireLease(
  database: Database,
  jobId: string,
): Promise<ImportJobRow | undefined> {
  const [job] = await database
    .update(importJobs)
    .set({ status: 'fetching', stage: 'fetching', leaseId: randomUUID(), heartbeatAt: sql`now()` })
    .where(and(eq(importJobs.id, jobId), eq(importJobs.status, 'queued')))
    .returning();
  return job;
}

/** Renews the lease and writes `fields`, or throws a `LeaseLostError`. */
export async function updateLeasedJob(
  database: Database,
  lease: Lease,
  fields: Partial<ImportJobRow> = {},
): Promise<void> {
  const { rowCount } = await database
    .update(importJobs)
    .set({ ...fields, heartbeatAt: sql`now()` })
    .where(matchLease(lease));
  if (rowCount === 0) throw new LeaseLostError(lease);
}

/** Runs `change` in a transaction that has locked the job, or throws a `LeaseLostError`. */
export function runLeasedTransaction<Result>(
  database: Database,
  lease: Lease,
  change: (transaction: Database, job: ImportJobRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    // Every transaction locks the user's row first, which rules out deadlocks.
    await transaction.select().from(users).where(eq(users.id, lease.ownerId)).for('no key update');
    const [job] = await transaction
      .select()
      .from(importJobs)
      .where(matchLease(lease))
      .for('update');
    if (!job) throw new LeaseLostError(lease);
    return change(transaction, job);
  });
}
