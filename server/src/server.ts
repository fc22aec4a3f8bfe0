import type { Logger } from 'pino';

import type { ServerContext } from './context.ts';
import { createDatabase, createPool } from './database/database.ts';
import { applyMigrations } from './database/migrations.ts';
import { createApi } from './http/api.ts';
import { startListening } from './http/listen.ts';
import { DEFAULT_JOB_TIMINGS, type JobTimings } from './imports/jobs/timings.ts';
import { DEFAULT_SERVER_LIMITS, type ServerLimits } from './limits.ts';
import { createLogger } from './logger.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';
import type { Stoppable } from './worker/repeat-task.ts';
import { startWorker } from './worker/worker.ts';

export interface ServerOptions {
  settings: Settings;
  services: Services;
  limits?: Partial<ServerLimits>;
  jobTimings?: Partial<JobTimings>;
  logger?: Logger;
}

export interface RunningServer {
  context: ServerContext;
  close(): Promise<void>;
}

/** Migrates the database, then starts the API, the worker or both, as `settings.ROLE` says. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, services, logger = createLogger(settings.LOG_LEVEL) } = options;
  const limits = { ...DEFAULT_SERVER_LIMITS, ...options.limits };
  const jobTimings = { ...DEFAULT_JOB_TIMINGS, ...options.jobTimings };

  await applyMigrations(settings.DATABASE_URL, logger);
  const pool = createPool(settings.DATABASE_URL, logger, { max: settings.DATABASE_POOL_SIZE });
  const context = { settings, limits, services, logger, database: createDatabase(pool) };

  const runningRoles: Stoppable[] = [];
  async function closeServer(): Promise<void> {
    await Promise.all(runningRoles.map((role) => role.stop()));
    await pool.end();
  }

  try {
    if (settings.ROLE !== 'api') runningRoles.push(await startWorker(context, pool, jobTimings));
    // The port opens last, so that a server that answers has started completely.
    if (settings.ROLE !== 'worker') {
      runningRoles.push(await startListening(await createApi(context), settings));
    }
  } catch (error) {
    // The worker requeues the imports that it has leased meanwhile.
    await closeServer();
    throw error;
  }
  return { context, close: closeServer };
}
