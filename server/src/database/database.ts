import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import * as recipeTables from '../recipes/tables.ts';
import { isDatabaseUnavailable } from './errors.ts';
import { applyPsqlDefaults } from './psql-defaults.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
/** Releases the locks of a process that lost its connection in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const DRIZZLE_CONFIG = { schema: recipeTables, casing: 'snake_case' } as const;

applyPsqlDefaults();

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT, typeof recipeTables>;

export function createPool(
  connectionString: string,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // In another zone, the end of the year 9999 prints as a year that Date cannot parse.
    options: '-c timezone=UTC',
    ...overrides,
  });
  // Without listeners, a dropped connection is an uncaught exception.
  const logError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** Replaces Drizzle's own, which never releases its client when BEGIN fails on a lost connection. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databaseByClient = new WeakMap<pg.PoolClient, Database>();

  return async (runStatements, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    const database = databaseByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    databaseByClient.set(client, database);
    try {
      const result = await database.transaction(runStatements, config);
      client.release();
      return result;
    } catch (error) {
      const shouldDiscardClient = isDatabaseUnavailable(error);
      client.release(shouldDiscardClient);
      throw error;
    }
  };
}

export function createDatabase(pool: pg.Pool): Database {
  const database: Database = drizzle(pool, DRIZZLE_CONFIG);
  database.transaction = createTransactionRunner(pool);
  return database;
}

/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return 1 row, got 0');
  return row;
}
