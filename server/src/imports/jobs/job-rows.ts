import { type ImportJob, importJobSchema, type ImportStatus } from '@tamarindo/core';
import { and, desc, eq, inArray, lt, ne, not, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../database/database.ts';
import { type ImportJobRow, importJobs } from '../tables.ts';

const ENDED_STATUSES: ImportStatus[] = ['done', 'failed'];

const hasEnded = inArray(importJobs.status, ENDED_STATUSES);

export function isRunning(job: ImportJobRow): boolean {
  return !ENDED_STATUSES.includes(job.status);
}

/** Whether `url` is the job's link, or the post that its share link led to. */
export function hasUrl(job: ImportJobRow, url: string): boolean {
  return job.url === url || job.postUrl === url;
}

export function convertJobRow(job: ImportJobRow): ImportJob {
  return importJobSchema.parse({ ...job, createdAt: job.createdAt.toISOString() });
}

export function matchJob(ownerId: string, jobId: string): SQL | undefined {
  return and(eq(importJobs.ownerId, ownerId), eq(importJobs.id, jobId));
}

/** Returns the job, or the one that it turned out to duplicate. */
export async function findJob(
  database: Database,
  ownerId: string,
  jobId: string,
): Promise<ImportJobRow | undefined> {
  const [job] = await database.select().from(importJobs).where(matchJob(ownerId, jobId));
  return job?.duplicateOfId ? findJob(database, ownerId, job.duplicateOfId) : job;
}

/** Returns the running and failed jobs, newest first. */
export function listOpenJobs(database: Database, ownerId: string): Promise<ImportJobRow[]> {
  return database
    .select()
    .from(importJobs)
    .where(and(eq(importJobs.ownerId, ownerId), ne(importJobs.status, 'done')))
    .orderBy(desc(importJobs.createdAt));
}

export async function countEarlierRunningJobs(
  database: Database,
  { ownerId, createdAt }: ImportJobRow,
): Promise<number> {
  const isEarlier = lt(importJobs.createdAt, createdAt);
  return database.$count(
    importJobs,
    and(eq(importJobs.ownerId, ownerId), not(hasEnded), isEarlier),
  );
}

export async function deleteJobRows(database: Database, jobs: ImportJobRow[]): Promise<void> {
  const jobIds = jobs.map(({ id }) => id);
  await database.delete(importJobs).where(inArray(importJobs.id, jobIds));
}

export async function deleteOldJobs(database: Database): Promise<void> {
  const isOld = lt(importJobs.heartbeatAt, sql`now() - interval '30 days'`);
  await database.delete(importJobs).where(and(hasEnded, isOld));
}
