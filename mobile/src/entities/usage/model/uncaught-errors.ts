import { trackCrash } from '../store/usage-store';

/** Stores a report of each uncaught error before React Native's handler ends the process. */
export function trackUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void trackCrash(error).finally(() => handleError(error, isFatal));
  });
}
