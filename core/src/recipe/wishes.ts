import { z } from 'zod';

import { LIMITS } from '../common/limits.ts';
import { createRequiredTextSchema } from '../common/text.ts';

export const DIETS = ['vegetarian', 'vegan', 'gluten-free', 'dairy-free', 'nut-free'] as const;
export type Diet = (typeof DIETS)[number];

export const servingsSchema = z.int().min(LIMITS.minServings).max(LIMITS.maxServings);

/** Constraints that every version of a draft must meet until the cook lifts them. */
export const wishesSchema = z.object({
  diets: z.array(z.enum(DIETS)).max(DIETS.length).default([]),
  /** Plain English food names, as the food table knows them. */
  excludedFoods: z
    .array(createRequiredTextSchema(LIMITS.nameLength))
    .max(LIMITS.excludedFoodCount)
    .default([]),
  maxTotalMin: z.int().min(1).max(LIMITS.durationMin).nullable().default(null),
  servings: servingsSchema.nullable().default(null),
});
export type Wishes = z.infer<typeof wishesSchema>;

export const NO_WISHES: Wishes = wishesSchema.parse({});
