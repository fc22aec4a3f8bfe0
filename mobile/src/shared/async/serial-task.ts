/**
 * Wraps `task` so that runs never overlap. Each call resolves after a run that started later than
 * the call; calls made during one run share the next.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
