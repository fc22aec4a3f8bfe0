import { hash, randomBytes } from 'node:crypto';

import type { User } from '@tamarindo/core';
import { and, eq, lt, not, sql } from 'drizzle-orm';

import type { Database } from '../database/database.ts';
import { prepareOnce } from '../database/prepare-once.ts';
import { sessions, users } from './tables.ts';
import { convertUserRow } from './users.ts';

const TOKEN_BYTES = 32;
/** `lastUsedAt` is written at most this often, so that most requests only read it. */
const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

const isExpired = lt(sessions.lastUsedAt, sql`now() - interval '180 days'`);

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database: Database, ownerId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.insert(sessions).values({ tokenHash: hashToken(token), ownerId });
  return token;
}

const getSessionQuery = prepareOnce((database) =>
  database
    .select({ user: users, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.ownerId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), not(isExpired)))
    .prepare('session_user'),
);

export async function findSessionUser(database: Database, token: string): Promise<User | null> {
  const tokenHash = hashToken(token);
  const [row] = await getSessionQuery(database).execute({ tokenHash });
  if (!row) return null;

  if (Date.now() - row.lastUsedAt.getTime() > REFRESH_INTERVAL_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: new Date() })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return convertUserRow(row.user);
}

export async function revokeSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.delete(sessions).where(isExpired);
}
