import { createTextSchema, DIETS, LIMITS, type Wishes, wishesSchema } from '@tamarindo/core';
import { z } from 'zod';

const dietsSchema = z.array(z.enum(DIETS));
const foodsSchema = z.array(createTextSchema(LIMITS.nameLength).toLowerCase());

/** What the model understood from the words of this one request, in whatever language. */
export const statedWishesSchema = z.object({
  diets: dietsSchema,
  excludedFoods: foodsSchema,
  maxTotalMin: wishesSchema.shape.maxTotalMin.catch(null),
  servings: wishesSchema.shape.servings.catch(null),
  liftedDiets: dietsSchema,
  liftedFoods: foodsSchema,
  liftsTimeLimit: z.boolean(),
});
export type StatedWishes = z.infer<typeof statedWishesSchema>;

/**
 * Typed words beat the pills and earlier requests, but only where they say so: a standing wish
 * that the model merely forgets is still enforced.
 */
export function resolveWishes(standing: Wishes, stated: StatedWishes): Wishes {
  const keptDiets = standing.diets.filter((diet) => !stated.liftedDiets.includes(diet));
  const keptFoods = standing.excludedFoods
    .map((food) => food.toLowerCase())
    .filter((food) => !stated.liftedFoods.includes(food));
  const excludedFoods = new Set([...keptFoods, ...stated.excludedFoods.filter(Boolean)]);
  return {
    diets: [...new Set([...keptDiets, ...stated.diets])],
    excludedFoods: [...excludedFoods].slice(-LIMITS.excludedFoodCount),
    maxTotalMin: stated.maxTotalMin ?? (stated.liftsTimeLimit ? null : standing.maxTotalMin),
    servings: stated.servings ?? standing.servings,
  };
}
