import { run } from 'graphile-worker';
import type pg from 'pg';

import type { ServerContext } from '../context.ts';
import { deleteExpiredRows } from './clean-up.ts';
import { createQueueLogger } from './queue-logger.ts';

const CONCURRENCY = 4;

interface Worker {
  stop(): Promise<void>;
}

export async function startWorker(context: ServerContext, pool: pg.Pool): Promise<Worker> {
  return run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: createQueueLogger(context.logger),
    taskList: { clean_up: () => deleteExpiredRows(context.database) },
    crontab: '17 * * * * clean_up ?max=1',
  });
}
