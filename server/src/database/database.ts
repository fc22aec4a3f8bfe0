import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import * as recipeTables from '../recipes/tables.ts';

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

// For a URL without user or host, psql uses the OS user and the local socket; pg uses $USER and TCP.
pg.defaults.user ||= userInfo().username;
pg.defaults.host =
  SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${process.env.PGPORT ?? pg.defaults.port}`),
  ) ?? pg.defaults.host;

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT, typeof recipeTables>;

export function createPool(connectionString: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without listeners, a dropped connection is an uncaught exception.
  const logError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle(pool, { schema: recipeTables, casing: 'snake_case' });
}

/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return 1 row, got 0');
  return row;
}
