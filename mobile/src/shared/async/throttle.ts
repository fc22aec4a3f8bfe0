/** Returns a function that runs `action` now, or when `intervalMs` have passed since its last run. */
export function createThrottle(action: () => void, intervalMs: number): () => void {
  let isCoolingDown = false;
  let isRequested = false;

  function runIfRequested(): void {
    isCoolingDown = isRequested;
    if (!isRequested) return;
    isRequested = false;
    setTimeout(runIfRequested, intervalMs);
    action();
  }

  return () => {
    isRequested = true;
    if (!isCoolingDown) runIfRequested();
  };
}
