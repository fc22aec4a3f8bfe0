import { searchRecipes } from '@/entities/recipe/model/search-recipes';

import { buildRecipe } from '../../../test/support/recipe-builder';

const recipes = [
  buildRecipe({ title: 'Crème brûlée', ingredients: [{ name: 'œufs' }] }),
  buildRecipe({ title: 'ハンバーグ', ingredients: [{ name: '玉ねぎ' }] }),
  buildRecipe({ title: 'Weißkohl', ingredients: [{ name: 'Kümmel' }] }),
];

test.each([
  ['creme', 'Crème brûlée'],
  ['CRÈME', 'Crème brûlée'],
  ['ｃｒｅｍｅ', 'Crème brûlée'],
  ['oeufs  brulee', 'Crème brûlée'],
  ['ﾊﾝﾊﾞｰｸﾞ', 'ハンバーグ'],
  ['はんばーぐ', 'ハンバーグ'],
  ['weisskohl', 'Weißkohl'],
  ['kummel', 'Weißkohl'],
])('%j finds only %s', (query, title) => {
  expect(searchRecipes(recipes, query).map((recipe) => recipe.title)).toEqual([title]);
});

test('a query is text, not a pattern', () => {
  expect(searchRecipes(recipes, '.*')).toEqual([]);
});
