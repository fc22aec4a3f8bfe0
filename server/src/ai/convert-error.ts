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

/** Returns a code such as ENOTFOUND or CERT_HAS_EXPIRED, which fetch nests in its error's cause. */
function findCauseCode({ cause }: Error): string | undefined {
  if (!(cause instanceof Error)) return undefined;
  return 'code' in cause ? String(cause.code) : findCauseCode(cause);
}

/** Converts whatever one call through the `openai` client threw. */
export function convertToAiError(error: unknown): AiError {
  if (error instanceof AiError) return error;
  if (error instanceof APIConnectionError) {
    const message = `Cannot connect to the AI service (${findCauseCode(error) ?? error.message})`;
    return new AiError('unavailable', message, { wasPaidCallMade: false });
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
