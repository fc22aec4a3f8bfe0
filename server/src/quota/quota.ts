import type { Quota } from '@tamarindo/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { lockUser } from '../accounts/users.ts';
import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../rate-limits/rate-limits.ts';
import { calculateResetTime } from './reset-time.ts';
import { dailyQuotas } from './tables.ts';

/** `database` may be a transaction, so that a count commits together with what it pays for. */
type QuotaContext = Pick<ServerContext, 'database' | 'limits' | 'settings'>;
type DailyQuotaRow = typeof dailyQuotas.$inferSelect;

interface Requester {
  userId: string;
  timeZone: string;
}

interface Refund {
  userId: string;
  /** The `resetAt` that `reserveRequest` returned. A request from an earlier day is not refunded. */
  resetAt: string;
  wasPaidCallMade: boolean;
}

function getServiceLimit({ settings }: QuotaContext): RateLimit {
  return {
    name: 'AI requests per day for all users',
    subject: 'service',
    maxCount: settings.AI_DAILY_CAP,
    windowSec: 24 * 60 * 60,
    errorCode: 'service_limit',
  };
}

/** Returns `storedRow` while its day lasts, else the unsaved row of a new day. */
function getCurrentRow(
  storedRow: DailyQuotaRow | undefined,
  { userId, timeZone }: Requester,
): DailyQuotaRow {
  const now = new Date();
  if (storedRow && storedRow.resetAt > now) return storedRow;
  const resetAt = calculateResetTime(now, timeZone, storedRow?.resetAt);
  return { ownerId: userId, requestCount: 0, paidRefundCount: 0, resetAt };
}

function convertToQuota(row: DailyQuotaRow, limit: number): Quota {
  const remaining = Math.max(limit - row.requestCount, 0);
  return { limit, remaining, resetAt: row.resetAt.toISOString() };
}

export async function getQuota(context: QuotaContext, requester: Requester): Promise<Quota> {
  const [storedRow] = await context.database
    .select()
    .from(dailyQuotas)
    .where(eq(dailyQuotas.ownerId, requester.userId));
  const row = getCurrentRow(storedRow, requester);
  return convertToQuota(row, context.limits.aiRequestsPerUserPerDay);
}

/** Counts one AI request, or throws a 429 when the user's or the service's limit is reached. */
export async function reserveRequest(context: QuotaContext, requester: Requester): Promise<Quota> {
  const limit = context.limits.aiRequestsPerUserPerDay;

  return context.database.transaction(async (transaction) => {
    await lockUser(transaction, requester.userId);
    // Without this row lock, a refund between the read and the write would be overwritten.
    const [storedRow] = await transaction
      .select()
      .from(dailyQuotas)
      .where(eq(dailyQuotas.ownerId, requester.userId))
      .for('update');
    const currentRow = getCurrentRow(storedRow, requester);
    if (currentRow.requestCount >= limit) {
      const message = `The limit of ${limit} AI requests per day is reached`;
      throw new ApiError('daily_limit', message, currentRow.resetAt);
    }

    const row = { ...currentRow, requestCount: currentRow.requestCount + 1 };
    await transaction
      .insert(dailyQuotas)
      .values(row)
      .onConflictDoUpdate({ target: dailyQuotas.ownerId, set: row });
    await consumeRateLimit(transaction, getServiceLimit(context));
    return convertToQuota(row, limit);
  });
}

/** Refunds a failed request: always when it cost nothing, a few times a day when it did. */
export async function refundRequest(
  context: QuotaContext,
  { userId, resetAt, wasPaidCallMade }: Refund,
): Promise<void> {
  const hasPaidRefundLeft = lt(
    dailyQuotas.paidRefundCount,
    context.limits.paidRefundsPerUserPerDay,
  );
  await context.database
    .update(dailyQuotas)
    .set({
      requestCount: sql`${dailyQuotas.requestCount} - 1`,
      paidRefundCount: sql`${dailyQuotas.paidRefundCount} + ${wasPaidCallMade ? 1 : 0}`,
    })
    .where(
      and(
        eq(dailyQuotas.ownerId, userId),
        eq(dailyQuotas.resetAt, new Date(resetAt)),
        gt(dailyQuotas.requestCount, 0),
        wasPaidCallMade ? hasPaidRefundLeft : undefined,
      ),
    );
  if (!wasPaidCallMade) await refundRateLimit(context.database, getServiceLimit(context));
}
