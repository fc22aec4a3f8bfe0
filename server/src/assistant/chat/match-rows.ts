import type { Ingredient, Recipe, Step } from '@tamarindo/core';

import type { WrittenRecipe } from '../../writer/index.ts';
import { formatIngredientId, formatStepId } from './draft-view.ts';

type MatchRule<Written, Row> = (written: Written, row: Row, rowIndex: number) => boolean;

/** Gives each written row at most one of `rows`, trying `rules` from the most to the least certain. */
function matchRows<Written, Row>(
  writtenRows: Written[],
  rows: Row[],
  rules: MatchRule<Written, Row>[],
): (Row | undefined)[] {
  const matches = new Array<Row | undefined>(writtenRows.length);
  for (const rule of rules) {
    for (const [index, written] of writtenRows.entries()) {
      matches[index] ??= rows.find(
        (row, rowIndex) => rule(written, row, rowIndex) && !matches.includes(row),
      );
    }
  }
  return matches;
}

function isSameText(left: string, right: string | null): boolean {
  return left.toLowerCase() === right?.toLowerCase();
}

/** Returns the draft's ingredient for each written one. A different food is a new ingredient. */
export function matchIngredients(
  written: WrittenRecipe,
  draft: Recipe,
): (Ingredient | undefined)[] {
  return matchRows(written.ingredients, draft.ingredients, [
    ({ id, name, food }, row, rowIndex) =>
      id === formatIngredientId(rowIndex) &&
      (isSameText(name, row.name) || isSameText(food, row.food)),
    ({ name }, row) => isSameText(name, row.name),
  ]);
}

/** Returns the draft's step for each written one. Text comes first, because models renumber. */
export function matchSteps(written: WrittenRecipe, draft: Recipe): (Step | undefined)[] {
  return matchRows(written.steps, draft.steps, [
    ({ text }, row) => text === row.text,
    ({ id }, _row, rowIndex) => id === formatStepId(rowIndex),
  ]);
}
