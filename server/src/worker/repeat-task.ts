import { setTimeout } from 'node:timers/promises';

export interface Stoppable {
  stop(): Promise<void>;
}

/** Runs `task` after every `intervalMs`. Runs never overlap, and `stop` waits for the current one. */
export function repeatTask(
  task: () => Promise<void>,
  { intervalMs, onError }: { intervalMs: number; onError(error: unknown): void },
): Stoppable {
  const controller = new AbortController();
  const waitForNextRun = (): Promise<boolean> =>
    setTimeout(intervalMs, true, { signal: controller.signal }).catch(() => false);

  async function runLoop(): Promise<void> {
    while (await waitForNextRun()) await task().catch(onError);
  }
  const loop = runLoop();

  return {
    stop() {
      controller.abort();
      return loop;
    },
  };
}
