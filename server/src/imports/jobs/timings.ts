export const DEFAULT_JOB_TIMINGS = {
  /** How often a worker renews its lease, and so how soon it notices a cancellation. */
  heartbeatIntervalMs: 1000,
  /** A job without a heartbeat for this long has lost its worker. */
  leaseTimeoutMs: 20_000,
  recoveryIntervalMs: 5000,
  attemptTimeoutMs: 10 * 60_000,
};

export type JobTimings = typeof DEFAULT_JOB_TIMINGS;
