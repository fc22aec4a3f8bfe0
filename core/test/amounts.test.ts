import { describe, expect, test } from 'vitest';

import { buildRecipe } from '../../test/support/recipe-builder.ts';
import {
  formatQuantity,
  parseIngredientLine,
  parseQuantity,
  rescaleRecipe,
  scaleQuantity,
} from '../src/index.ts';

describe('scaled amounts', () => {
  test.each([
    [200, 'g', 2, '400'],
    [125, 'g', 1, '125'],
    [125, 'g', 1.5, '190'],
    [1, 'kg', 1.5, '1.5'],
    [1 / 3, 'cup', 1, '⅓'],
    [0.33, 'cup', 3, '1'],
    [0.33, null, 3, '1'],
    [1 / 3, null, 3, '1'],
    [1, 'tbsp', 4 / 3, '1¼'],
    [1 / 4, 'tsp', 0.5, '⅛'],
    [1 / 8, 'tsp', 0.5, '1/16'],
    [1 / 8, 'tsp', 0.02, '1/16'],
    [1, 'g', 0.02, '0.02'],
    [3, null, 0.5, '1½'],
    [0.3, 'cup', 1, '0.3'],
  ])('%d %s times %d shows as %s', (quantity, unit, factor, expected) => {
    expect(formatQuantity(scaleQuantity(quantity, unit, factor), unit, 'en')).toBe(expected);
  });

  test('decimals follow the locale', () => {
    expect(formatQuantity(1.5, 'kg', 'de')).toBe('1,5');
  });
});

describe('rescaleRecipe', () => {
  const recipe = buildRecipe({
    steps: [{ text: 'Bake at 180 °C for 10 minutes.', durationSec: 600 }],
  });
  const doubledRecipe = rescaleRecipe(recipe, 4);

  test('scales quantities and weights, and gives "to taste" no number', () => {
    expect(doubledRecipe.ingredients).toMatchObject([
      { quantity: 400, grams: 400 },
      { quantity: null, grams: null },
    ]);
  });

  test('leaves steps and nutrition per serving unchanged', () => {
    expect(doubledRecipe).toMatchObject({ steps: recipe.steps, nutrition: recipe.nutrition });
  });
});

describe('parseQuantity', () => {
  test.each(['1,5', '1.5', '1 1/2', '1½', '1 ½', '1-1/2', '3/2', ' １．５ '])(
    'reads %j as 1.5',
    (text) => {
      expect(parseQuantity(text)).toEqual({ isValid: true, quantity: 1.5 });
    },
  );

  test('reads empty text as no amount', () => {
    expect(parseQuantity(' ')).toEqual({ isValid: true, quantity: null });
  });

  test.each([
    ['1,500', 'ambiguous'],
    ['1.000', 'ambiguous'],
    ['lots', 'not_a_number'],
    ['2-3', 'not_a_number'],
    ['-1', 'not_a_number'],
    ['0', 'out_of_range'],
    ['1/0', 'out_of_range'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseQuantity(text)).toEqual({ isValid: false, problem });
  });
});

test.each([
  ['2 cups flour', { quantity: 2, unit: 'cup', name: 'flour' }],
  ['1 1/2 Tablespoons olive oil', { quantity: 1.5, unit: 'tbsp', name: 'olive oil' }],
  ['200g Mehl', { quantity: 200, unit: 'g', name: 'Mehl' }],
  ['3 large eggs', { quantity: 3, unit: null, name: 'large eggs' }],
  ['00 flour', null],
  ['2% milk', null],
  ['5-spice powder', null],
  ['salt', null],
])('parseIngredientLine reads %j', (line, expected) => {
  expect(parseIngredientLine(line)).toEqual(expected);
});
