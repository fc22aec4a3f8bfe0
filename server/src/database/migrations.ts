import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../settings.ts';
import { createQueueLogger } from '../worker/queue-logger.ts';
import { createPool } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function createConnectionError(error: NodeJS.ErrnoException): StartupError {
  return new StartupError(
    `Cannot connect to PostgreSQL (${error.message || error.code}). ` +
      'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE.',
  );
}

async function connectClient(pool: pg.Pool): Promise<pg.PoolClient> {
  try {
    // pg throws synchronously for a URL that it cannot parse.
    return await pool.connect();
  } catch (error) {
    throw createConnectionError(error as NodeJS.ErrnoException);
  }
}

/** Applies our migrations and the queue's. An advisory lock serialises servers that start together. */
export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  // A migration, and the wait for another server's, may take any time.
  const pool = createPool(databaseUrl, logger, { query_timeout: 0 });
  const client = await connectClient(pool);
  try {
    await client.query(`select pg_advisory_lock(hashtext('tamarindo.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createQueueLogger(logger) });
  } finally {
    client.release();
    // Closing the connection releases the lock.
    await pool.end();
  }
}
