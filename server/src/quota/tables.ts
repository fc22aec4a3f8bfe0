import { integer, pgTable, primaryKey, timestamp } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../accounts/tables.ts';

/** A user's AI requests in the day that ends at `resetAt`. */
export const dailyQuotas = pgTable(
  'daily_quotas',
  {
    ...ownerColumn,
    requestCount: integer().notNull(),
    paidRefundCount: integer().notNull(),
    resetAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId] })],
);
