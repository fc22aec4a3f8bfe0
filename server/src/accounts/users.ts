import { LIMITS, type User, type UserUpdate } from '@tamarindo/core';
import { eq } from 'drizzle-orm';

import { type Database, getSingleRow } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { deleteCounters } from '../rate-limits/rate-limits.ts';
import { signInCodes, users } from './tables.ts';

type UserRow = typeof users.$inferSelect;

export function convertUserRow({ lastChangeNumber, createdAt, ...fields }: UserRow): User {
  return { ...fields, createdAt: createdAt.toISOString() };
}

export async function findOrCreateUser(
  database: Database,
  email: string,
  locale: string,
): Promise<{ user: User; isNewUser: boolean }> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), LIMITS.nameLength));
  const [insertedRow] = await database
    .insert(users)
    .values({ email, locale, displayName })
    .onConflictDoNothing()
    .returning();
  const row =
    insertedRow ?? getSingleRow(await database.select().from(users).where(eq(users.email, email)));
  return { user: convertUserRow(row), isNewUser: insertedRow !== undefined };
}

/** Serialises a user's writes until `transaction` ends. Throws a 401 when the user was deleted. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  const [row] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!row) throw new ApiError('unauthorized', 'The account was deleted');
}

export async function updateUser(
  database: Database,
  user: User,
  update: UserUpdate,
): Promise<User> {
  if (Object.keys(update).length > 0) {
    await database.update(users).set(update).where(eq(users.id, user.id));
  }
  return { ...user, ...update };
}

export async function deleteUser(database: Database, user: User): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, user.id));
    await deleteCounters(transaction, [user.id, user.email]);
  });
}
