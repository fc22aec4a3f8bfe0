import { createConnectionError } from '@tamarindo/server/database/migrations';
import { applyPsqlDefaults } from '@tamarindo/server/database/psql-defaults';
import { StartupError } from '@tamarindo/server/settings';
import pg from 'pg';

/** With no host or user, this reaches the local server as psql does. */
const LOCAL_SERVER_URL = 'postgres:///';
const UNKNOWN_DATABASE_CODE = '3D000';

applyPsqlDefaults();

/** Returns `serverUrl`, or the local server's address, with its database set to `databaseName`. */
export function buildDatabaseUrl(serverUrl: string | undefined, databaseName: string): string {
  const url = new URL(serverUrl || LOCAL_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string | undefined): string {
  return decodeURIComponent(new URL(databaseUrl || LOCAL_SERVER_URL).pathname.slice(1));
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const statement = `create database ${name} encoding 'UTF8' template template0`;
  await runStatement(buildDatabaseUrl(databaseUrl, 'postgres'), statement).catch((error: Error) => {
    throw new StartupError(
      `Cannot create database ${name} (${error.message}). Give the PostgreSQL role CREATEDB, or set DATABASE_URL.`,
    );
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runStatement(databaseUrl, 'select 1').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== UNKNOWN_DATABASE_CODE) throw createConnectionError(error);
    return createDatabase(databaseUrl);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runStatement(
    buildDatabaseUrl(databaseUrl, 'postgres'),
    `drop database if exists ${name} with (force)`,
  );
}
