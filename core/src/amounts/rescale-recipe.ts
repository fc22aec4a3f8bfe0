import { LIMITS } from '../common/limits.ts';
import type { Ingredient } from '../recipe/ingredient.ts';
import type { Recipe } from '../recipe/recipe.ts';
import { scaleQuantity } from './scaling.ts';

function scaleIngredient(ingredient: Ingredient, factor: number): Ingredient {
  const { quantity, unit, grams } = ingredient;
  return {
    ...ingredient,
    quantity:
      quantity === null ? null : Math.min(scaleQuantity(quantity, unit, factor), LIMITS.quantity),
    grams: grams === null ? null : Math.min(grams * factor, LIMITS.quantity),
  };
}

/** Rewrites a recipe's amounts for `servings`. Nutrition per serving and step text stay as they are. */
export function rescaleRecipe<Content extends Pick<Recipe, 'servings' | 'ingredients'>>(
  recipe: Content,
  servings: number,
): Content {
  const factor = servings / recipe.servings;
  const ingredients = recipe.ingredients.map((ingredient) => scaleIngredient(ingredient, factor));
  return { ...recipe, servings, ingredients };
}
