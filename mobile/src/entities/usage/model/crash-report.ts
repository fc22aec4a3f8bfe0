import { MAX_STACK_LENGTH, type UsageEvent } from '@tamarindo/core';

/** Keeps the error's type and stack frames. Its message is dropped, as it can quote a recipe. */
export function buildCrashReport(error: unknown): UsageEvent['crash'] {
  if (!(error instanceof Error)) return { errorName: typeof error, stack: '' };
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return { errorName: error.name, stack: frames.join('\n').slice(0, MAX_STACK_LENGTH) };
}
