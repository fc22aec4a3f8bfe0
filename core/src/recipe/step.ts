import { z } from 'zod';

import { LIMITS } from '../common/limits.ts';
import { idSchema, webUrlSchema } from '../common/primitives.ts';
import { createRequiredTextSchema, createTextSchema } from '../common/text.ts';

export const stepIngredientSchema = z.object({
  ingredientId: idSchema,
  /** The fraction of the ingredient's quantity that the step uses. */
  share: z.number().positive().max(1),
});
export type StepIngredient = z.infer<typeof stepIngredientSchema>;

export const stepSchema = z.object({
  id: idSchema,
  position: z.int().min(0).max(LIMITS.stepCount),
  /** Names ingredients without amounts, which would go stale when the servings change. */
  text: createRequiredTextSchema(LIMITS.stepTextLength),
  durationSec: z
    .int()
    .min(1)
    .max(LIMITS.durationMin * 60)
    .nullable()
    .default(null),
  /** A few words that name the step on its timer, such as "Wilt the kale". */
  label: createTextSchema(LIMITS.nameLength).nullable().default(null),
  imageUrl: webUrlSchema.nullable().default(null),
  ingredients: z.array(stepIngredientSchema).max(LIMITS.ingredientCount).default([]),
});
export type Step = z.infer<typeof stepSchema>;
