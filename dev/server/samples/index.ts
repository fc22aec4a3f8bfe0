import type { Recipe } from '@tamarindo/core';
import { buildDraft } from '@tamarindo/server/writer/index';

import { BAKES } from './bakes.ts';
import { BREAKFASTS } from './breakfasts.ts';
import { MEAT_AND_FISH } from './meat-and-fish.ts';
import { SOUPS_AND_SALADS } from './soups-and-salads.ts';
import { VEGETABLE_MAINS } from './vegetable-mains.ts';

export { defineSample, type Sample } from './define-sample.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Model-written recipes, in English. They have not been cooked. */
export const SAMPLES = [
  ...VEGETABLE_MAINS,
  ...MEAT_AND_FISH,
  ...BREAKFASTS,
  ...SOUPS_AND_SALADS,
  ...BAKES,
];

/** Builds every sample as a saved recipe with new ids, dated one a day back from yesterday. */
export function buildSampleRecipes(ownerId: string): Recipe[] {
  return SAMPLES.map(({ recipe }, index) => {
    const createdAt = new Date(Date.now() - (index + 1) * DAY_MS).toISOString();
    return { ...buildDraft(recipe, ownerId), status: 'saved', createdAt, updatedAt: createdAt };
  });
}
