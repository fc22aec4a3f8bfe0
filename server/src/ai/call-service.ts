import { setTimeout as sleep } from 'node:timers/promises';

import { AiError, markAsPaid } from './ai-error.ts';
import type { AiServiceOptions } from './client.ts';
import { convertToAiError } from './convert-error.ts';

const DEFAULT_TIMEOUT_MS = 180_000;
/** A reasoning model sends nothing until it has finished reasoning. */
const DEFAULT_IDLE_TIMEOUT_MS = 90_000;
const DEFAULT_RETRY_DELAY_MS = 500;
/** A user is waiting, so a longer Retry-After fails the call at once. */
const MAX_RETRY_DELAY_MS = 10_000;
const MAX_JITTER_SHARE = 0.25;
const MAX_ATTEMPT_COUNT = 3;
const MAX_PAID_ATTEMPT_COUNT = 2;

interface Attempt {
  signal: AbortSignal;
  resetIdleTimeout(): void;
}

type CallOptions = AiServiceOptions & { signal?: AbortSignal };
type Send<Result> = (attempt: Attempt) => Promise<Result>;

/** The client's own timeout ends when the headers arrive; these also cover a stalled body. */
async function runAttempt<Result>(options: CallOptions, send: Send<Result>): Promise<Result> {
  const {
    signal,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
  } = options;
  if (signal?.aborted) {
    throw new AiError('cancelled', 'The AI call was cancelled', { wasPaidCallMade: false });
  }

  const controller = new AbortController();
  const abortAttempt = (): void => controller.abort();
  const deadlineTimer = setTimeout(abortAttempt, timeoutMs);
  const idleTimer = setTimeout(abortAttempt, idleTimeoutMs);
  signal?.addEventListener('abort', abortAttempt);
  try {
    return await send({ signal: controller.signal, resetIdleTimeout: () => idleTimer.refresh() });
  } catch (error) {
    if (signal?.aborted) {
      throw new AiError('cancelled', 'The AI call was cancelled', { wasPaidCallMade: true });
    }
    if (controller.signal.aborted) {
      const message = `The AI call exceeded timeoutMs=${timeoutMs} or idleTimeoutMs=${idleTimeoutMs}`;
      throw new AiError('timeout', message, { wasPaidCallMade: true });
    }
    throw convertToAiError(error);
  } finally {
    clearTimeout(deadlineTimer);
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortAttempt);
  }
}

function calculateBackoffMs(attemptCount: number, baseDelayMs = DEFAULT_RETRY_DELAY_MS): number {
  return baseDelayMs * 2 ** (attemptCount - 1) * (1 - Math.random() * MAX_JITTER_SHARE);
}

/** Runs `send` with deadlines and retries, and throws only `AiError`. No other layer retries. */
export async function callService<Result>(
  options: CallOptions,
  send: Send<Result>,
): Promise<Result> {
  let paidAttemptCount = 0;
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runAttempt(options, send);
    } catch (thrown) {
      const error = convertToAiError(thrown);
      if (error.wasPaidCallMade) paidAttemptCount += 1;
      const delayMs = error.retryAfterMs ?? calculateBackoffMs(attemptCount, options.retryDelayMs);
      const canRetry =
        error.code === 'unavailable' &&
        attemptCount < MAX_ATTEMPT_COUNT &&
        paidAttemptCount < MAX_PAID_ATTEMPT_COUNT &&
        delayMs <= MAX_RETRY_DELAY_MS;
      if (!canRetry) throw paidAttemptCount > 0 ? markAsPaid(error) : error;
      // An abort ends the delay early, and the next attempt reports it.
      await sleep(delayMs, undefined, { signal: options.signal }).catch(() => undefined);
    }
  }
}
