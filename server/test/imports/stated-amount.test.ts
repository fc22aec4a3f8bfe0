import { expect, it } from 'vitest';

import { isAmountStated } from '../../src/imports/draft/stated-amount.ts';

it.each([
  ['200g flour', 200, 'g'],
  ['1,5 kg Kartoffeln', 1.5, 'kg'],
  ['1,000 ml stock', 1000, 'ml'],
  ['1½ cups milk', 1.5, 'cup'],
  ['1 1/2 Tbsp. oil', 1.5, 'tbsp'],
  ['⅓ cup sugar', 0.33, 'cup'],
  ['1 cup (240 ml) milk', 240, 'ml'],
  ['2-3 tbsp honey', 2, 'tbsp'],
  ['2 T butter', 2, 'tbsp'],
  ['2 x 400g tins of tomatoes', 800, 'g'],
  ['2️⃣ eggs', 2, null],
  ['3 garlic', 3, 'clove'],
  ['an onion', 1, null],
  ['a pinch of salt', 1, 'pinch'],
  ['half a teaspoon of salt', 0.5, 'tsp'],
  ['a cup and a half of rice', 1.5, 'cup'],
  ['three quarters of a cup', 0.75, 'cup'],
  ['two hundred and fifty grams of flour', 250, 'g'],
  ['zweihundertfünfzig Gramm Mehl', 250, 'g'],
  ['fünfundzwanzig Gramm Hefe', 25, 'g'],
  ['doscientos gramos de harina', 200, 'g'],
  ['deux cuillères à soupe d’huile', 2, 'tbsp'],
  ['quatre-vingts grammes de sucre', 80, 'g'],
  ['trecento grammi di farina', 300, 'g'],
  ['meia xícara de leite', 0.5, 'cup'],
  ['醤油大さじ２', 2, 'tbsp'],
  ['간장 두 큰술', 2, 'tbsp'],
  ['面粉二百五十克', 250, 'g'],
  ['salt to taste', null, null],
])('finds that %j states %s %s', (quote, quantity, unit) => {
  expect(isAmountStated(quote, { quantity, unit })).toBe(true);
});

it.each([
  ['add a splash of cream', 30, 'ml'],
  ['add a splash of cream', 1, 'tbsp'],
  ["don't forget a splash of cream", 1, 'tbsp'],
  ['ein Schuss Sahne', 1, 'tbsp'],
  ['a spoon of sugar', 1, 'cup'],
  ['some eggs', 2, null],
  ['two eggs', 3, null],
  ['12 eggs', 2, null],
  ['1/2 cup milk', 2, 'cup'],
  ['two hundred grams', 2, 'g'],
  ['2 cups flour', 2, 'tbsp'],
  ['1 cup milk', 240, 'ml'],
])('finds that %j does not state %s %s', (quote, quantity, unit) => {
  expect(isAmountStated(quote, { quantity, unit })).toBe(false);
});
