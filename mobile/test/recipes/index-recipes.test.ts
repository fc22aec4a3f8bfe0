import { indexRecipes } from '@/features/system-search/index-recipes';

import { buildRecipe } from '../../../test/support/recipe-builder';
import { createMemorySearchIndex } from '../support/memory-services';

const recipe = buildRecipe({
  ingredients: [
    { name: 'salt', grams: 2 },
    { name: 'water', food: 'water', grams: 400 },
    { name: 'rice', grams: 200 },
  ],
});
let searchIndex;

beforeEach(async () => {
  searchIndex = createMemorySearchIndex();
  await indexRecipes(searchIndex, [recipe, buildRecipe({ status: 'draft' })]);
});

test('only saved recipes are indexed, with their main ingredients', async () => {
  expect(await searchIndex.list()).toMatchObject([
    { recipeId: recipe.id, mainIngredients: ['rice', 'salt'] },
  ]);
});

test('an unchanged recipe is not written again', async () => {
  await indexRecipes(searchIndex, [recipe]);

  expect(searchIndex.upsert).toHaveBeenCalledTimes(1);
});

test('a rename reaches the index', async () => {
  await indexRecipes(searchIndex, [
    { ...recipe, title: 'Gohan', updatedAt: new Date().toISOString() },
  ]);

  expect(await searchIndex.list()).toMatchObject([{ title: 'Gohan' }]);
});

test('a deleted recipe leaves the index', async () => {
  await indexRecipes(searchIndex, []);

  expect(await searchIndex.list()).toEqual([]);
});
