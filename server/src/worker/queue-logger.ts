import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
