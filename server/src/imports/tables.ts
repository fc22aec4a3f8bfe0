import {
  IMPORT_CAUSES,
  IMPORT_ERROR_CODES,
  IMPORT_STAGES,
  IMPORT_STATUSES,
  SPEECH_OUTCOMES,
} from '@tamarindo/core';
import {
  type AnyPgColumn,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { ownerColumn } from '../accounts/tables.ts';

export const importJobs = pgTable(
  'import_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumn,
    url: text().notNull(),
    /** The post that `url` led to, when `url` is a share link. */
    postUrl: text(),
    /** The job that was already importing `postUrl`. The API answers with it instead of this one. */
    duplicateOfId: uuid().references((): AnyPgColumn => importJobs.id, { onDelete: 'cascade' }),
    language: text().notNull(),
    status: text({ enum: IMPORT_STATUSES }).notNull().default('queued'),
    stage: text({ enum: IMPORT_STAGES }),
    errorCode: text({ enum: IMPORT_ERROR_CODES }),
    cause: text({ enum: IMPORT_CAUSES }),
    /** Not a foreign key: every write of a recipe replaces its row. */
    recipeId: uuid(),
    creatorHandle: text(),
    durationSec: doublePrecision(),
    /** The post's thumbnail while the job runs, and the draft's cover once it is done. */
    imageUrl: text(),
    speech: text({ enum: SPEECH_OUTCOMES }),
    /** Identifies the day whose quota paid for the job. */
    quotaResetAt: timestamp({ withTimezone: true }).notNull(),
    /** Set before the first AI call, so that it holds when the worker dies during that call. */
    hasStartedPaidCall: boolean().notNull().default(false),
    /** New for each attempt. Only the attempt that holds it can change the job. */
    leaseId: uuid(),
    /** When the job was last queued, or its worker last renewed the lease. */
    heartbeatAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    /** How often the job was queued again after its lease expired. */
    recoveryCount: integer().notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index().on(table.ownerId, table.status),
    index().on(table.status, table.heartbeatAt),
    index().on(table.duplicateOfId),
  ],
);

export type ImportJobRow = typeof importJobs.$inferSelect;
