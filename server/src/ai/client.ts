import { OpenAI } from 'openai';

export interface AiServiceOptions {
  baseUrl: string;
  apiKey: string;
  model: string;
  /** The deadline of one attempt, the whole reply included. */
  timeoutMs?: number;
  /** The longest wait for the first or the next part of a reply. */
  idleTimeoutMs?: number;
  /** The delay before the first retry. It doubles for the second. */
  retryDelayMs?: number;
}

/** Gemini wraps its error body in an array, in which the client would find no error. */
async function fetchWithUnwrappedErrors(
  input: string | URL | Request,
  init?: RequestInit,
): Promise<Response> {
  const response = await fetch(input, init);
  if (response.status < 400) return response;
  const body = (await response.text()).trim();
  const isArray = body.startsWith('[') && body.endsWith(']');
  return new Response(isArray ? body.slice(1, -1) : body, response);
}

export function createClient({ baseUrl, apiKey }: AiServiceOptions): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    apiKey,
    fetch: fetchWithUnwrappedErrors,
    // The client would send OPENAI_ORG_ID and OPENAI_PROJECT_ID to any vendor.
    organization: null,
    project: null,
    // The client would retry billing errors and obey a Retry-After of any length.
    maxRetries: 0,
    // The client would print a malformed chunk, which holds recipe text.
    logLevel: 'off',
  });
}
