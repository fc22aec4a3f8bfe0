import { USAGE_EVENT_NAMES, type UsageEvent } from '@tamarindo/core';
import { bigint, index, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../accounts/tables.ts';

export const usageEvents = pgTable(
  'usage_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ...ownerColumn,
    name: text({ enum: USAGE_EVENT_NAMES }).notNull(),
    platform: text().notNull(),
    appVersion: text().notNull(),
    crash: jsonb().$type<UsageEvent['crash']>(),
    occurredAt: timestamp({ withTimezone: true }).notNull(),
    receivedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId), index().on(table.receivedAt)],
);
