import type { ModelStatus } from '../ai/model-status.ts';
import { createPool } from '../database/database.ts';
import { createLogger } from '../logger.ts';
import type { Mailer } from '../mail/mailer.ts';
import type { Finding } from './finding.ts';

export async function checkDatabase(databaseUrl: string): Promise<Finding> {
  const pool = createPool(databaseUrl, createLogger('silent'));
  try {
    const { rows } = await pool.query<{ server_version: string }>('show server_version');
    return { level: 'ok', message: `PostgreSQL ${rows[0]?.server_version}` };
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
