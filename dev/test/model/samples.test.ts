import { randomUUID } from 'node:crypto';

import { recipeSchema } from '@tamarindo/core';
import { findFood } from '@tamarindo/server/nutrition/index';
import { checkRecipe } from '@tamarindo/server/writer/index';
import { describe, expect, it } from 'vitest';

import { buildSampleRecipes, SAMPLES } from '../../server/samples/index.ts';

describe.each(SAMPLES)('$recipe.title', ({ recipe }) => {
  it("passes the writer's checks", () => {
    expect(checkRecipe(recipe)).toEqual([]);
  });

  it('uses only foods in the table, so that it needs no tags', () => {
    expect(recipe.ingredients.filter(({ food }) => !findFood(food))).toEqual([]);
  });
});

it('builds valid recipes for a sample account', () => {
  const recipes = buildSampleRecipes(randomUUID());
  expect(recipeSchema.array().length(SAMPLES.length).parse(recipes)).toEqual(recipes);
});
