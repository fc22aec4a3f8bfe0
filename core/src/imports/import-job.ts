import { z } from 'zod';

import { languageTagSchema } from '../common/languages.ts';
import { LIMITS } from '../common/limits.ts';
import { idSchema, timestampSchema } from '../common/primitives.ts';
import { createRequiredTextSchema } from '../common/text.ts';

export const IMPORT_STATUSES = ['queued', 'fetching', 'analysing', 'done', 'failed'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export const IMPORT_STAGES = ['fetching', 'listening', 'watching', 'writing'] as const;
export type ImportStage = (typeof IMPORT_STAGES)[number];

export const IMPORT_ERROR_CODES = [
  'unavailable',
  'too_long',
  'no_recipe_found',
  'network',
] as const;
export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

export const IMPORT_CAUSES = [
  'private',
  'removed',
  'restricted',
  'not_a_post',
  'unreadable_video',
  'too_long',
  'too_large',
  'no_recipe',
  'instagram_blocked',
  'download_failed',
  'ai_unavailable',
  'timeout',
  'server_error',
] as const;
export type ImportCause = (typeof IMPORT_CAUSES)[number];

export const ERROR_CODE_BY_CAUSE: Record<ImportCause, ImportErrorCode> = {
  private: 'unavailable',
  removed: 'unavailable',
  restricted: 'unavailable',
  not_a_post: 'unavailable',
  unreadable_video: 'unavailable',
  too_long: 'too_long',
  too_large: 'too_long',
  no_recipe: 'no_recipe_found',
  instagram_blocked: 'network',
  download_failed: 'network',
  ai_unavailable: 'network',
  timeout: 'network',
  server_error: 'network',
};

export const SPEECH_OUTCOMES = ['heard', 'none', 'failed'] as const;
export type SpeechOutcome = (typeof SPEECH_OUTCOMES)[number];

export const importRequestSchema = z.object({
  /** A link, or shared text that contains one. */
  url: createRequiredTextSchema(LIMITS.messageLength),
  language: languageTagSchema.optional(),
});

export const importJobSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  url: z.string(),
  status: z.enum(IMPORT_STATUSES),
  /** The earliest stage that is still running, or the one that failed. */
  stage: z.enum(IMPORT_STAGES).nullable(),
  errorCode: z.enum(IMPORT_ERROR_CODES).nullable(),
  cause: z.enum(IMPORT_CAUSES).nullable(),
  recipeId: idSchema.nullable(),
  createdAt: timestampSchema,
  // The fields below are null until the job has found them out.
  creatorHandle: z.string().nullable(),
  durationSec: z.number().nullable(),
  imageUrl: z.string().nullable(),
  speech: z.enum(SPEECH_OUTCOMES).nullable(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const importListSchema = z.object({ imports: z.array(importJobSchema) });
