import { z } from 'zod';

import { languageTagSchema } from '../common/languages.ts';
import { LIMITS } from '../common/limits.ts';
import { createRequiredTextSchema, createTextSchema } from '../common/text.ts';
import { recipeSchema } from '../recipe/recipe.ts';
import { wishesSchema } from '../recipe/wishes.ts';
import { parsePantryItems } from './pantry-list.ts';

export const promptSchema = createRequiredTextSchema(LIMITS.promptLength);

export const pantryItemsSchema = z
  .array(createTextSchema(LIMITS.messageLength))
  .max(LIMITS.ingredientCount)
  .transform(parsePantryItems)
  .pipe(z.array(createRequiredTextSchema(LIMITS.nameLength)).min(1).max(LIMITS.pantryItemCount));

/** An edit increments `draftVersion` and `updatedAt`, which must then still be valid. */
const editableDraftSchema = recipeSchema.partial({ ownerId: true }).extend({
  draftVersion: recipeSchema.shape.draftVersion.refine(
    (version) => version < 2 ** 31 - 1,
    'Expected a version below 2147483647',
  ),
  updatedAt: recipeSchema.shape.updatedAt.refine(
    (timestamp) => Date.parse(timestamp) < Date.UTC(9999, 0),
    'Expected a time before the year 9999',
  ),
});

const assistantRequestSchema = z.object({
  /** Defaults to the account's locale. */
  language: languageTagSchema.optional(),
  /** An ISO 3166-1 or UN M49 code, which decides between metric and US units. */
  region: z
    .string()
    .regex(/^([A-Z]{2}|\d{3})$/)
    .optional(),
  /** The draft that is on screen, if there is one. */
  draft: editableDraftSchema.nullish(),
});

export const describeRequestSchema = assistantRequestSchema.extend({
  prompt: promptSchema,
  wishes: wishesSchema.optional(),
});
export type DescribeRequest = z.infer<typeof describeRequestSchema>;

export const ingredientsRequestSchema = assistantRequestSchema.extend({
  ingredients: pantryItemsSchema,
  wishes: wishesSchema.optional(),
});
export type IngredientsRequest = z.infer<typeof ingredientsRequestSchema>;

export const chatRequestSchema = assistantRequestSchema.extend({ message: promptSchema });
export type ChatRequest = z.infer<typeof chatRequestSchema>;
