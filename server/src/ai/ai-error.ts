export type AiErrorCode =
  /** No connection, an overload or rate limit, or a reply that broke off. */
  | 'unavailable'
  /** The account has no credit or has reached a spending limit. */
  | 'billing'
  /** The service does not accept the key, the model or a parameter. */
  | 'rejected'
  | 'timeout'
  /** The caller's signal was aborted. */
  | 'cancelled'
  /** The model or a content filter declined. */
  | 'refused'
  | 'invalid_reply'
  /** The recipe still breaks a diet or an exclusion after the repair round. */
  | 'wishes_not_met';

interface AiErrorOptions {
  wasPaidCallMade: boolean;
  retryAfterMs?: number;
  serviceMessage?: string;
}

/** A failed AI call. `message` holds no request or reply text, so it can be logged. */
export class AiError extends Error {
  readonly code: AiErrorCode;
  /** True if the service may have charged for any attempt. */
  readonly wasPaidCallMade: boolean;
  readonly retryAfterMs?: number;
  /** The service's own explanation. It can quote the request, so it must not be logged. */
  readonly serviceMessage?: string;

  constructor(code: AiErrorCode, message: string, options: AiErrorOptions) {
    super(message);
    this.code = code;
    this.wasPaidCallMade = options.wasPaidCallMade;
    this.retryAfterMs = options.retryAfterMs;
    this.serviceMessage = options.serviceMessage;
  }
}

/** Returns a copy of `error` for a failure that followed a paid call. */
export function markAsPaid(error: AiError): AiError {
  const { code, message, serviceMessage } = error;
  return new AiError(code, message, { serviceMessage, wasPaidCallMade: true });
}
