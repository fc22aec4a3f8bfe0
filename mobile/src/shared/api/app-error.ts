import { apiErrorBodySchema, type ApiErrorCode } from '@tamarindo/core';

export type AppErrorCode = ApiErrorCode | 'network' | 'storage_failed' | 'draft_changed';

/** A failure that the app can explain to the user, by translating its `code`. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly resetAt?: string;

  constructor(code: AppErrorCode, details: { resetAt?: string; cause?: unknown } = {}) {
    super(code, { cause: details.cause });
    this.code = code;
    this.resetAt = details.resetAt;
  }
}

export function hasErrorCode(error: unknown, ...codes: AppErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** A body that is not ours comes from a proxy or a captive portal, and must not sign anyone out. */
export function parseErrorBody(body: unknown): AppError {
  const { data } = apiErrorBodySchema.safeParse(body);
  return data ? new AppError(data.code, data) : new AppError('service_unavailable');
}
