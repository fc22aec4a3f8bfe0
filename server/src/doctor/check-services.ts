import type { ModelStatus } from '../ai/model-status.ts';
import { createPool, getSingleRow } from '../database/database.ts';
import { createLogger } from '../logger.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { Finding } from './finding.ts';

interface DatabaseInfo {
  version: string;
  encoding: string;
  canMigrate: boolean;
}

const DATABASE_INFO_QUERY = `
  select current_setting('server_version') as version,
    current_setting('server_encoding') as encoding,
    has_database_privilege(current_database(), 'create')
      and has_schema_privilege('public', 'create') as "canMigrate"`;

export async function checkDatabase(databaseUrl: string): Promise<Finding> {
  const pool = createPool(databaseUrl, createLogger('silent'));
  try {
    const { rows } = await pool.query<DatabaseInfo>(DATABASE_INFO_QUERY);
    const { version, encoding, canMigrate } = getSingleRow(rows);
    if (encoding !== 'UTF8') return { level: 'fail', message: `The encoding is ${encoding}` };
    if (!canMigrate) return { level: 'fail', message: 'The role cannot create schemas and tables' };
    return { level: 'ok', message: `PostgreSQL ${version}` };
  } finally {
    await pool.end();
  }
}

export async function checkMail(mailer: Mailer): Promise<Finding> {
  await mailer.verify();
  return { level: 'ok', message: 'The SMTP server accepts the connection' };
}

export function checkModelStatus({ model, exists, shutdownDate }: ModelStatus): Finding {
  if (!exists) return { level: 'fail', message: `The service does not list "${model}"` };
  if (shutdownDate === null) return { level: 'ok', message: `"${model}" exists` };
  return Date.parse(shutdownDate) <= Date.now()
    ? { level: 'fail', message: `"${model}" was shut down on ${shutdownDate}` }
    : { level: 'warn', message: `"${model}" shuts down on ${shutdownDate}` };
}
