import { z } from 'zod';

import { quotaSchema } from '../common/quota.ts';
import { recipeSchema } from '../recipe/recipe.ts';

export const ASSISTANT_REPLY_KINDS = ['edit', 'new', 'answer'] as const;
export type AssistantReplyKind = (typeof ASSISTANT_REPLY_KINDS)[number];

/**
 * The JSON response, and the data of the stream's `final` event.
 *
 * - `edit`: `draft` is the next version of the request's draft, under the same id.
 * - `new`: `draft` is another recipe, with a new id.
 * - `answer`: nothing changed; `draft` is the request's draft, or null when it had none.
 *
 * `draft.messages` ends with the user's request and `reply`.
 */
export const assistantResponseSchema = z.object({
  kind: z.enum(ASSISTANT_REPLY_KINDS),
  draft: recipeSchema.nullable(),
  reply: z.string(),
  quota: quotaSchema,
});
export type AssistantResponse = z.infer<typeof assistantResponseSchema>;

/** The data of a `partial` event: all that the model has written so far, not yet checked. */
export const partialReplySchema = z.object({
  kind: z.enum(ASSISTANT_REPLY_KINDS).nullable(),
  title: z.string(),
  servings: z.number().nullable(),
  ingredients: z.array(
    z.object({ name: z.string(), quantity: z.number().nullable(), unit: z.string().nullable() }),
  ),
  steps: z.array(z.object({ text: z.string() })),
  reply: z.string(),
});
export type PartialReply = z.infer<typeof partialReplySchema>;
