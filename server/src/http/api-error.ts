import type { ApiErrorBody, ApiErrorCode } from '@tamarindo/core';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_link: 400,
  invalid_code: 401,
  unauthorized: 401,
  not_found: 404,
  recipe_limit: 409,
  recipe_deleted: 410,
  payload_too_large: 413,
  ai_refused: 422,
  wishes_not_met: 422,
  rate_limited: 429,
  daily_limit: 429,
  service_limit: 429,
  import_limit: 429,
  internal_error: 500,
  ai_invalid_reply: 502,
  ai_unavailable: 503,
  mail_unavailable: 503,
  service_unavailable: 503,
  ai_timeout: 504,
};

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(code: ApiErrorCode, message: string, resetAt?: Date) {
    super(message);
    this.status = STATUS_BY_CODE[code];
    this.body = { code, message, resetAt: resetAt?.toISOString() };
  }
}
