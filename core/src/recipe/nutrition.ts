import { z } from 'zod';

import { LIMITS } from '../common/limits.ts';
import { ingredientSchema } from './ingredient.ts';
import { servingsSchema } from './wishes.ts';

const nutrientSchema = z.number().min(0).max(LIMITS.quantity);

export const NUTRITION_SOURCES = ['ai', 'dataSource'] as const;

export const nutritionSchema = z.object({
  kcal: nutrientSchema,
  proteinG: nutrientSchema,
  carbsG: nutrientSchema,
  fatG: nutrientSchema,
  perServing: z.literal(true).default(true),
  source: z.enum(NUTRITION_SOURCES),
  /** True when the figures are in doubt and the food table has not settled them. */
  estimated: z.boolean().default(false),
});
export type Nutrition = z.infer<typeof nutritionSchema>;

export const nutritionRequestSchema = z.object({
  servings: servingsSchema,
  ingredients: z
    .array(
      ingredientSchema.pick({ name: true, quantity: true, unit: true, food: true, grams: true }),
    )
    .max(LIMITS.ingredientCount),
});
export type NutritionRequest = z.infer<typeof nutritionRequestSchema>;

/** `nutrition` is null when the food table does not know enough of the ingredients. */
export const nutritionResponseSchema = z.object({ nutrition: nutritionSchema.nullable() });
