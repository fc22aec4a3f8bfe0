import type { Diet, Wishes } from '@tamarindo/core';
import {
  calculateNutrition,
  containsExcludedFood,
  isFoodAllowed,
} from '@tamarindo/server/nutrition/index';
import type { WrittenRecipe } from '@tamarindo/server/writer/index';

import { removeIngredient, replaceIngredient } from './edit-recipe.ts';
import { listSubstitutes } from './substitutes.ts';

export interface Adaptation {
  recipe: WrittenRecipe;
  /** Each completes "I …", as in "left out the feta". */
  changes: string[];
}

export function breaksDiets(food: string, diets: Diet[]): boolean {
  return diets.some((diet) => isFoodAllowed(food, diet) === false);
}

function breaksWishes(food: string, { diets, excludedFoods }: Wishes): boolean {
  return (
    breaksDiets(food, diets) ||
    excludedFoods.some((excludedFood) =>
      containsExcludedFood({ food, modelTags: [] }, excludedFood),
    )
  );
}

/** Substitutes the ingredients that break a diet, and removes those that are excluded. */
export function adaptRecipe(original: WrittenRecipe, wishes: Wishes): Adaptation {
  let recipe = original;
  const changes: string[] = [];
  for (const ingredient of original.ingredients) {
    const names = [ingredient.food, ingredient.name];
    if (!names.some((name) => breaksWishes(name, wishes))) continue;

    const substitute =
      names.some((name) => breaksDiets(name, wishes.diets)) &&
      listSubstitutes(ingredient.food).find((candidate) => !breaksWishes(candidate, wishes));
    recipe = substitute
      ? replaceIngredient(recipe, ingredient, substitute)
      : removeIngredient(recipe, ingredient);
    changes.push(
      substitute
        ? `swapped the ${ingredient.name} for ${substitute}`
        : `left out the ${ingredient.name}`,
    );
  }
  const { kcal, proteinG, carbsG, fatG } = calculateNutrition(recipe) ?? recipe.nutrition;
  const coverIngredients = recipe.cover.ingredients.filter((art) => !breaksWishes(art, wishes));
  return {
    recipe: {
      ...recipe,
      nutrition: { kcal, proteinG, carbsG, fatG },
      cover: { ...recipe.cover, ingredients: coverIngredients },
    },
    changes,
  };
}

export function describeChanges(changes: string[]): string {
  return changes.length > 0 ? `I ${new Intl.ListFormat('en-GB').format(changes)}.` : '';
}
