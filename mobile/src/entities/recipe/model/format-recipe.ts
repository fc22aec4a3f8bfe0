import {
  formatQuantity,
  getTotalMinutes,
  type Ingredient,
  isKnownUnit,
  type RecipeContent,
  scaleQuantity,
} from '@tamarindo/core';
import i18next, { type TFunction } from 'i18next';

import { formatDuration, joinFacts } from '@/shared/i18n';

function formatMeasure(
  { quantity, unit }: Pick<Ingredient, 'quantity' | 'unit'>,
  factor: number,
  t: TFunction,
): string {
  if (quantity === null) return '';
  const scaledQuantity = scaleQuantity(quantity, unit, factor);
  const amount = formatQuantity(scaledQuantity, unit, i18next.language);
  // Plural rules would make "½ cups" of a fraction, so the count is rounded up.
  if (isKnownUnit(unit)) return t(`units.${unit}`, { amount, count: Math.ceil(scaledQuantity) });
  return unit ? t('units.custom', { amount, unit }) : amount;
}

/** Formats the amount times `factor`, as in "1½ cups", or "≈ 2 tbsp" for a guess. Empty without a quantity. */
export function formatAmount(
  ingredient: Pick<Ingredient, 'quantity' | 'unit'> & Partial<Ingredient>,
  factor: number,
  t: TFunction,
): string {
  const measure = formatMeasure(ingredient, factor, t);
  return measure && ingredient.evidence?.source === 'estimated' ? `≈ ${measure}` : measure;
}

/** Formats an ingredient as one line of text, as in "200 g butter, softened". */
export function formatIngredientLine(ingredient: Ingredient, factor: number, t: TFunction): string {
  const amount = formatAmount(ingredient, factor, t);
  const line = amount
    ? t('recipe.ingredientLine', { amount, name: ingredient.name })
    : ingredient.name;
  return ingredient.note ? t('recipe.lineWithNote', { line, note: ingredient.note }) : line;
}

/** Formats the total time and the calories, as in "30 min · 320 kcal". */
export function formatRecipeFacts(recipe: RecipeContent, t: TFunction): string {
  const totalMin = getTotalMinutes(recipe);
  const { nutrition } = recipe;
  const calories = nutrition && t('recipe.calories', { value: Math.round(nutrition.kcal) });
  return joinFacts(
    totalMin > 0 && formatDuration(totalMin * 60, t),
    nutrition?.estimated ? `≈ ${calories}` : calories,
  );
}
