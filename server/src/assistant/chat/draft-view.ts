import type { Recipe } from '@tamarindo/core';

import type { WrittenIngredient, WrittenRecipe } from '../../writer/index.ts';

/** A draft as the model sees it: with short ids, and without UUIDs, evidence or URLs. */
export interface DraftView extends Omit<WrittenRecipe, 'ingredients'> {
  /** Tags are not stored, and the model would copy empty ones. */
  ingredients: Omit<WrittenIngredient, 'tags'>[];
}

export function formatIngredientId(index: number): string {
  return `i${index + 1}`;
}

export function formatStepId(index: number): string {
  return `s${index + 1}`;
}

export function buildDraftView(draft: Recipe): DraftView {
  const { title, servings, description, prepMin, cookMin, difficulty, language, cover } = draft;
  const { kcal = 0, proteinG = 0, carbsG = 0, fatG = 0 } = draft.nutrition ?? {};
  const localIds = new Map(
    draft.ingredients.map(({ id }, index) => [id, formatIngredientId(index)]),
  );
  return {
    title,
    servings,
    ingredients: draft.ingredients.map(
      ({ name, quantity, unit, note, group, food, grams }, index) => ({
        id: formatIngredientId(index),
        name,
        quantity,
        unit,
        note,
        group,
        food: food ?? '',
        grams,
      }),
    ),
    steps: draft.steps.map(({ text, label, durationSec, ingredients }, index) => ({
      id: formatStepId(index),
      text,
      label,
      durationSec,
      uses: ingredients.flatMap(({ ingredientId, share }) => {
        const id = localIds.get(ingredientId);
        return id ? [{ id, share }] : [];
      }),
    })),
    description,
    prepMin,
    cookMin,
    difficulty,
    language,
    cover,
    nutrition: { kcal, proteinG, carbsG, fatG },
  };
}

export function convertToWrittenRecipe(view: DraftView): WrittenRecipe {
  return { ...view, ingredients: view.ingredients.map((row) => ({ ...row, tags: [] })) };
}
