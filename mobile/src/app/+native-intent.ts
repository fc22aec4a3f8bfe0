/**
 * Every system URL reaches the inbox through `IncomingLinks`, so the router must not act on it too:
 * a cold start begins at the root, and null leaves a running app on its screen.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
