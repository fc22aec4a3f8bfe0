import { integer, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

/** Unlogged (see the migrations), because every signed-in request writes to it. */
export const rateCounters = pgTable(
  'rate_counters',
  {
    name: text().notNull(),
    subjectHash: text().notNull(),
    count: integer().notNull(),
    resetAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.name, table.subjectHash] })],
);
