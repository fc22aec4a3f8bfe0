import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/primitives.ts';
import { recipeSchema } from './recipe.ts';

/** The body of `PUT /recipes/:id`. The path gives the id and the session gives the owner. */
export const recipeWriteSchema = recipeSchema.omit({ id: true, ownerId: true }).extend({
  /** A draft to remove in the same transaction. */
  replacesDraftId: idSchema.optional(),
  /** When true, a stored recipe that is saved wins whatever its `updatedAt`. */
  draftOnly: z.boolean().optional(),
});

const tombstoneSchema = z.object({ id: idSchema, deletedAt: timestampSchema });

/** One page of `GET /recipes?since=`. */
export const recipeChangesSchema = z.object({
  recipes: z.array(recipeSchema),
  deleted: z.array(tombstoneSchema),
  /** Opaque; the `since` of the next request. */
  cursor: z.string(),
  more: z.boolean(),
});
export type RecipeChanges = z.infer<typeof recipeChangesSchema>;

/** Every response carries the server's clock, in epoch milliseconds, so that phones can correct theirs. */
export const SERVER_TIME_HEADER = 'x-server-time';
