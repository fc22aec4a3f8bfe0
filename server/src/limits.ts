import { LIMITS } from '@tamarindo/core';

export const DEFAULT_SERVER_LIMITS = {
  codeLifetimeSec: 10 * 60,
  attemptsPerCode: 5,
  codesPerAddressPerHour: 5,
  codesPerClientPerHour: 60,
  wrongCodesPerAddressPerDay: 20,
  signInAttemptsPerClientPerMinute: 600,
  requestsPerUserPerMinute: 6000,
  aiRequestsPerUserPerDay: LIMITS.dailyRequestCount as number,
  /** Refunds of requests that failed after a paid call was made. */
  paidRefundsPerUserPerDay: 5,
  eventBatchesPerUserPerHour: 600,
  recipesPerUser: 10_000,
  runningImportsPerUser: 10,
  /** Refunded imports cost no quota, but they do use up Instagram's rate limit for this server. */
  importsPerUserPerHour: 120,
  changesPerPage: 100,
  /** A page of changes ends with the recipe that reaches this size. */
  bytesPerPage: 4 * 1024 * 1024,
  bodyBytes: 2 * 1024 * 1024,
  signInBodyBytes: 4 * 1024,
  bodyDepth: 16,
  /** A recipe with every list at its limit has about 24,000 values. */
  bodyValueCount: 25_000,
};

export type ServerLimits = typeof DEFAULT_SERVER_LIMITS;
