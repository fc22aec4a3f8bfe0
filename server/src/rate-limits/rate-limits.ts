import { hash } from 'node:crypto';

import type { ApiErrorCode } from '@tamarindo/core';
import { and, eq, gt, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { type Database, getSingleRow } from '../database/database.ts';
import { prepareOnce } from '../database/prepare-once.ts';
import { ApiError } from '../http/api-error.ts';
import { rateCounters } from './tables.ts';

/** A fixed-window limit, counted in the database so that it holds across processes. */
export interface RateLimit {
  /** Identifies the counter and completes the error message, as in "requests per minute". */
  name: string;
  /** Who is counted: an address, a client or a user id. Stored hashed. */
  subject: string;
  maxCount: number;
  windowSec: number;
  errorCode?: ApiErrorCode;
}

const isExpired = lte(rateCounters.resetAt, sql`now()`);

function hashSubject(subject: string): string {
  return hash('sha256', subject);
}

function matchActiveCounter({
  name,
  subject,
}: Pick<RateLimit, 'name' | 'subject'>): SQL | undefined {
  return and(
    eq(rateCounters.name, name),
    eq(rateCounters.subjectHash, hashSubject(subject)),
    gt(rateCounters.resetAt, sql`now()`),
  );
}

function createLimitError(limit: RateLimit, resetAt: Date): ApiError {
  const message = `The limit of ${limit.maxCount} ${limit.name} is reached`;
  return new ApiError(limit.errorCode ?? 'rate_limited', message, resetAt);
}

const getIncrementQuery = prepareOnce((database) =>
  database
    .insert(rateCounters)
    .values({
      name: sql.placeholder('name'),
      subjectHash: sql.placeholder('subjectHash'),
      count: 1,
      resetAt: sql`now() + make_interval(secs => ${sql.placeholder('windowSec')})`,
    })
    .onConflictDoUpdate({
      target: [rateCounters.name, rateCounters.subjectHash],
      set: {
        count: sql`case when ${isExpired} then 1 else ${rateCounters.count} + 1 end`,
        resetAt: sql`case when ${isExpired} then excluded.reset_at else ${rateCounters.resetAt} end`,
      },
    })
    .returning()
    .prepare('increment_rate_counter'),
);

/** Counts one use, and throws a 429 when that exceeds `limit.maxCount`. */
export async function consumeRateLimit(database: Database, limit: RateLimit): Promise<void> {
  const parameters = { ...limit, subjectHash: hashSubject(limit.subject) };
  const counter = getSingleRow(await getIncrementQuery(database).execute(parameters));
  if (counter.count > limit.maxCount) throw createLimitError(limit, counter.resetAt);
}

/** Throws a 429 when the limit is used up, without counting a use. */
export async function checkRateLimit(database: Database, limit: RateLimit): Promise<void> {
  const [counter] = await database
    .select()
    .from(rateCounters)
    .where(and(matchActiveCounter(limit), gte(rateCounters.count, limit.maxCount)));
  if (counter) throw createLimitError(limit, counter.resetAt);
}

export async function refundRateLimit(database: Database, limit: RateLimit): Promise<void> {
  await database
    .update(rateCounters)
    .set({ count: sql`greatest(${rateCounters.count} - 1, 0)` })
    .where(matchActiveCounter(limit));
}

export async function deleteCounters(database: Database, subjects: string[]): Promise<void> {
  await database
    .delete(rateCounters)
    .where(inArray(rateCounters.subjectHash, subjects.map(hashSubject)));
}

export async function deleteExpiredCounters(database: Database): Promise<void> {
  await database.delete(rateCounters).where(isExpired);
}
