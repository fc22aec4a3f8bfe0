import { customType, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { ownerColumn } from '../accounts/tables.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const pictures = pgTable(
  'pictures',
  {
    id: uuid().primaryKey(),
    ...ownerColumn,
    contentType: text().notNull(),
    data: bytea().notNull(),
    /** When the clean-up last found a recipe that uses the picture. */
    lastUsedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.ownerId)],
);
