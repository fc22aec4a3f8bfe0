import { eq, sql } from 'drizzle-orm';

import { users } from '../accounts/tables.ts';
import { type Database, getSingleRow } from '../database/database.ts';

/**
 * The user's row stays locked until commit, so change numbers follow commit order. A number is at
 * least the time in milliseconds, so changes after a database restore lie beyond every old cursor.
 */
export async function allocateChangeNumber(
  transaction: Database,
  ownerId: string,
): Promise<number> {
  const nowMs = sql`(extract(epoch from now()) * 1000)::bigint`;
  const rows = await transaction
    .update(users)
    .set({ lastChangeNumber: sql`greatest(${users.lastChangeNumber} + 1, ${nowMs})` })
    .where(eq(users.id, ownerId))
    .returning({ changeNumber: users.lastChangeNumber });
  return getSingleRow(rows).changeNumber;
}
