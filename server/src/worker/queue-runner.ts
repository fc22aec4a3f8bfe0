import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

import { repeatTask, type Stoppable } from './repeat-task.ts';

const RESTART_INTERVAL_MS = 1000;

/**
 * When a job's result cannot be stored, graphile-worker by default raises an unhandled rejection,
 * which ends the process. With batching it stops only the runner.
 */
const BATCHING_PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** Runs a task list, and starts it again whenever a database outage has stopped it. */
export async function startQueueRunner(options: RunnerOptions, logger: Logger): Promise<Stoppable> {
  const logError = (err: unknown): void => logger.error({ err }, 'Queue runner stopped');
  let runner: Runner | null = null;

  async function startIfStopped(): Promise<void> {
    if (runner) return;
    runner = await run({ ...options, preset: BATCHING_PRESET });
    void runner.promise.catch(logError).finally(() => {
      runner = null;
    });
  }

  await startIfStopped();
  const supervisor = repeatTask(startIfStopped, {
    intervalMs: RESTART_INTERVAL_MS,
    onError: logError,
  });
  return {
    async stop() {
      await supervisor.stop();
      await runner?.stop().catch(logError);
    },
  };
}
