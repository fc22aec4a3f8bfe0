import { COLOR_MODES, DEFAULT_COLOR_MODE, DEFAULT_THEME, THEMES } from '@tamarindo/core';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  locale: text().notNull(),
  theme: text({ enum: THEMES }).notNull().default(DEFAULT_THEME),
  mode: text({ enum: COLOR_MODES }).notNull().default(DEFAULT_COLOR_MODE),
  sharesUsage: boolean().notNull().default(true),
  /** The number of this user's latest recipe change. Sync cursors are such numbers. */
  lastChangeNumber: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** Spread into every table of user data, so that deleting the user deletes its rows. */
export const ownerColumn = {
  ownerId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** One row for each address: a new code replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: text().notNull(),
  codeHash: text().notNull(),
  /** Becomes the locale of a new account. */
  locale: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ...ownerColumn,
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    lastUsedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId)],
);
