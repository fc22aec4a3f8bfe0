import type { Recipe } from '@tamarindo/core';
import type { TFunction } from 'i18next';

import { joinFacts } from '@/shared/i18n';

import { formatIngredientLine, formatRecipeFacts } from './format-recipe';
import { groupConsecutive } from './group-consecutive';

/** Writes the recipe for `servings` as plain text, for messages and notes. */
export function formatRecipeAsText(recipe: Recipe, servings: number, t: TFunction): string {
  const factor = servings / recipe.servings;
  const ingredientLines = groupConsecutive(recipe.ingredients, ({ group }) => group).flatMap(
    ({ name, items }) => [
      name,
      ...items.map((ingredient) => `• ${formatIngredientLine(ingredient, factor, t)}`),
    ],
  );
  const sections = [
    [
      recipe.title,
      recipe.description,
      joinFacts(t('recipe.servings', { count: servings }), formatRecipeFacts(recipe, t)),
    ],
    [t('recipe.ingredients'), ...ingredientLines],
    [t('recipe.steps'), ...recipe.steps.map((step, index) => `${index + 1}. ${step.text}`)],
    [
      recipe.creatorHandle && t('recipe.credit', { handle: recipe.creatorHandle }),
      recipe.sourceUrl,
    ],
  ];
  return sections
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
