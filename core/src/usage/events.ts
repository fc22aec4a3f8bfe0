import { z } from 'zod';

import { timestampSchema } from '../common/primitives.ts';
import { createTextSchema } from '../common/text.ts';

export const USAGE_EVENT_NAMES = [
  'app_opened',
  'app_crashed',
  'import_started',
  'dish_described',
  'ingredients_submitted',
  'chat_message_sent',
  'recipe_saved',
  'recipe_deleted',
  'recipes_exported',
  'cooking_started',
  'timer_started',
  'link_opened',
] as const;
export type UsageEventName = (typeof USAGE_EVENT_NAMES)[number];

export const MAX_USAGE_BATCH_SIZE = 100;
export const MAX_STACK_LENGTH = 4000;

export const usageEventSchema = z.object({
  name: z.enum(USAGE_EVENT_NAMES),
  occurredAt: timestampSchema,
  /** For `app_crashed`. The error's message is left out, because it can quote recipe or chat text. */
  crash: z
    .object({ errorName: createTextSchema(100), stack: createTextSchema(MAX_STACK_LENGTH) })
    .optional(),
});
export type UsageEvent = z.infer<typeof usageEventSchema>;

export const usageBatchSchema = z.object({
  platform: createTextSchema(20),
  appVersion: createTextSchema(40),
  events: z.array(usageEventSchema).max(MAX_USAGE_BATCH_SIZE),
});
export type UsageBatch = z.infer<typeof usageBatchSchema>;
