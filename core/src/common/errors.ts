import { z } from 'zod';

import { timestampSchema } from './primitives.ts';

export const API_ERROR_CODES = [
  'invalid_request',
  'invalid_link',
  'invalid_code',
  'unauthorized',
  'not_found',
  'recipe_deleted',
  'payload_too_large',
  'rate_limited',
  'daily_limit',
  'service_limit',
  'recipe_limit',
  'import_limit',
  'mail_unavailable',
  'ai_unavailable',
  'ai_timeout',
  'ai_refused',
  'ai_invalid_reply',
  'wishes_not_met',
  'service_unavailable',
  'internal_error',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

/** The body of every error response. `message` is for developers; the app translates `code`. */
export const apiErrorBodySchema = z.object({
  code: z.enum(API_ERROR_CODES),
  message: z.string(),
  /** When the limit behind a 429 resets. */
  resetAt: timestampSchema.optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
