import {
  coverSchema,
  createRequiredTextSchema,
  createTextSchema,
  DEFAULT_COVER,
  LIMITS,
  nutritionSchema,
  recipeSchema,
  stepIngredientSchema,
  stepSchema,
} from '@tamarindo/core';
import { z } from 'zod';

import { FOOD_TAGS } from '../nutrition/index.ts';

// A model writes keys in schema order, so what the cook sees first comes first. A field with
// `catch` is too unimportant to cost a repair round.

const amountSchema = z.number().min(0).max(LIMITS.quantity).nullable();
/** A short name that is unique within one reply. Stored rows get UUIDs instead. */
const localIdSchema = createRequiredTextSchema(LIMITS.nameLength);

export const writtenIngredientSchema = z.object({
  id: localIdSchema,
  name: createRequiredTextSchema(LIMITS.nameLength),
  quantity: amountSchema,
  unit: createTextSchema(LIMITS.unitLength).nullable(),
  note: createTextSchema(LIMITS.noteLength).nullable().catch(null),
  group: createTextSchema(LIMITS.nameLength).nullable().catch(null),
  food: createTextSchema(LIMITS.nameLength),
  grams: amountSchema.catch(null),
  tags: z.array(z.enum(FOOD_TAGS)),
});
export type WrittenIngredient = z.infer<typeof writtenIngredientSchema>;

export const writtenStepSchema = z.object({
  id: localIdSchema,
  text: stepSchema.shape.text,
  label: stepSchema.shape.label.catch(null),
  durationSec: stepSchema.shape.durationSec.catch(null),
  uses: z.array(z.object({ id: localIdSchema, share: stepIngredientSchema.shape.share.catch(1) })),
});
export type WrittenStep = z.infer<typeof writtenStepSchema>;

/** A recipe as the model writes it. Each task extends it with the fields that only it needs. */
export const writtenRecipeSchema = z.object({
  title: recipeSchema.shape.title,
  servings: recipeSchema.shape.servings,
  ingredients: z.array(writtenIngredientSchema),
  steps: z.array(writtenStepSchema),
  description: createTextSchema(LIMITS.descriptionLength).catch(''),
  prepMin: recipeSchema.shape.prepMin,
  cookMin: recipeSchema.shape.cookMin,
  difficulty: recipeSchema.shape.difficulty.catch('medium'),
  language: recipeSchema.shape.language,
  cover: coverSchema.catch(DEFAULT_COVER),
  nutrition: nutritionSchema
    .pick({ kcal: true, proteinG: true, carbsG: true, fatG: true })
    .catch({ kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 }),
});
export type WrittenRecipe = z.infer<typeof writtenRecipeSchema>;

/** Half of a chat message, which leaves room for the notes that the server appends. */
export const replyTextSchema = createTextSchema(LIMITS.messageLength / 2).catch('');

/** What the replies of all tasks have in common. */
export interface WriterReply {
  recipe: WrittenRecipe | null;
  reply: string;
}
