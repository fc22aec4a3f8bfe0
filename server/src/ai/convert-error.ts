import { APIConnectionError, APIError } from 'openai';

import { AiError, type AiErrorCode } from './ai-error.ts';

const TRANSIENT_CLIENT_STATUSES = new Set([408, 409, 429]);
const PAYMENT_REQUIRED_STATUS = 402;
const BILLING_CODE = /insufficient_quota|credit_balance|spend_limit|usage_limit/;

function classifyServiceError(error: APIError): AiErrorCode {
  // An error inside HTTP 200 has no status of its own; OpenRouter puts one in `code`.
  const status = error.status ?? Number(error.code);
  if (status === PAYMENT_REQUIRED_STATUS || BILLING_CODE.test(`${error.type} ${error.code}`)) {
    return 'billing';
  }
  const isPermanent = status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.has(status);
  return isPermanent ? 'rejected' : 'unavailable';
}

function getRetryAfterMs(headers: Headers | undefined): number | undefined {
  if (headers?.get('x-should-retry') === 'false') return Infinity;
  return (
    Number(headers?.get('retry-after-ms')) ||
    Number(headers?.get('retry-after')) * 1000 ||
    undefined
  );
}

/** Converts whatever one call through the `openai` client threw. */
export function convertToAiError(error: unknown): AiError {
  if (error instanceof AiError) return error;
  if (error instanceof APIConnectionError) {
    return new AiError('unavailable', 'Cannot connect to the AI service', {
      wasPaidCallMade: false,
    });
  }
  if (error instanceof APIError) {
    const { status = 200, type, code, param } = error;
    const message = `The AI service returned an error: ${JSON.stringify({ status, type, code, param })}`;
    return new AiError(classifyServiceError(error), message, {
      wasPaidCallMade: status === 200,
      retryAfterMs: getRetryAfterMs(error.headers),
      serviceMessage: error.message,
    });
  }
  // Only the name is kept, because the message of a JSON syntax error quotes the reply.
  const errorName = error instanceof Error ? error.name : typeof error;
  return new AiError('unavailable', `Cannot read the AI service's reply: ${errorName}`, {
    wasPaidCallMade: true,
  });
}

/** Throws the error that some services send as the body of an HTTP 200 response. */
export function throwIfErrorBody(body: object): void {
  if ('error' in body && body.error) {
    throw new APIError(undefined, body.error, undefined, undefined);
  }
}
