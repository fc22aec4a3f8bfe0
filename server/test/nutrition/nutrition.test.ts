import { describe, expect, it } from 'vitest';

import { calculateNutrition, verifyNutrition } from '../../src/nutrition/index.ts';

function createIngredient(quantity, unit, name, overrides = {}) {
  return { name, quantity, unit, food: null, grams: null, ...overrides };
}

function calculateKcal(...ingredients) {
  return calculateNutrition({ servings: 1, ingredients })?.kcal ?? null;
}

const SUGAR = createIngredient(100, 'g', 'sugar');
const SUGAR_KCAL = 387;

describe('calculateNutrition', () => {
  it('adds up the ingredients and divides by the servings', () => {
    const ingredients = [
      createIngredient(200, 'g', 'pasta'),
      createIngredient(20, 'g', 'olive oil'),
    ];
    expect(calculateNutrition({ servings: 2, ingredients })).toEqual({
      kcal: 459,
      proteinG: 13,
      carbsG: 75,
      fatG: 12,
      perServing: true,
      source: 'dataSource',
      estimated: false,
    });
  });

  it('prefers `food` to `name`', () => {
    expect(calculateKcal(createIngredient(100, 'g', '砂糖', { food: 'sugar' }))).toBe(SUGAR_KCAL);
  });

  it('prefers `grams` to the quantity', () => {
    expect(calculateKcal(createIngredient(3, 'cup', 'sugar', { grams: 100 }))).toBe(SUGAR_KCAL);
  });

  it.each([
    [1, 'lb', 'sugar', 453.6],
    [0.5, 'cup', 'sugar', 100],
    [2, 'tbsp', 'olive oil', 27],
    [2, null, 'onions', 220],
    [1, null, 'small onion', 77],
    [2, null, 'large eggs', 100],
    [10, 'clove', 'garlic', 30],
    [2, 'sticks', 'butter', 226],
    [4, null, 'baguette slices', 80],
    [10, 'slice', 'thick bacon', 360],
    [2, null, 'racks baby back ribs', 1300],
    [100, null, 'baby carrots', 1000],
    [1, 'kg', 'mussels', 350],
    [1, 'kg', 'shelled mussels', 1000],
    [1, 'kg', 'bone-in pork shoulder', 800],
    [1, 'kg', 'boneless short ribs', 1000],
    [1, 'kg', 'leg of lamb', 770],
    [1, 'kg', 'head-on prawns', 500],
    [1, 'kg', 'chicken bones', 100],
    [1, 'kg', 'trout, gutted', 600],
    [1, 'kg', 'whole watermelon', 520],
    [1, 'loaf', 'sourdough', 600],
    [4, 'slice', 'apple', 91],
    [10, 'small', 'potatoes', 1700],
    [10, null, 'small bananas', 1010],
    [2, 'scoop', 'protein powder', 64],
    [2, null, 'onions, cut into large wedges', 220],
    [50, 'large', 'lettuce leaves', 100],
  ])('weighs %s %s of %s as %s edible grams', (quantity, unit, name, grams) => {
    const expectedKcal = calculateKcal(createIngredient(null, null, name, { grams }));
    expect(calculateKcal(createIngredient(quantity, unit, name))).toBe(expectedKcal ?? NaN);
  });

  it('takes a can of lentils as cooked and drained', () => {
    expect(calculateKcal(createIngredient(1, 'can', 'lentils'))).toBe(284);
  });

  it.each([
    [200, 'oil for frying', 50],
    [null, 'oil for deep-frying', 50],
    [500, 'oil', 50],
    [null, 'oil for frying', 27],
    [60, 'oil for frying', 60],
    [200, 'oil', 200],
  ])('with 1 kg of potatoes, counts %s g of %s as %s g', (grams, name, eatenGrams) => {
    const potatoes = createIngredient(1, 'kg', 'potatoes');
    const expectedKcal = calculateKcal(potatoes, createIngredient(eatenGrams, 'g', 'olive oil'));
    expect(calculateKcal(potatoes, createIngredient(grams, 'g', name))).toBe(expectedKcal ?? NaN);
  });

  it('counts all oil that outweighs the other ingredients', () => {
    expect(calculateKcal(SUGAR, createIngredient(500, 'g', 'oil'))).toBe(SUGAR_KCAL + 4420);
  });

  it('subtracts the fat that is poured off cooked meat', () => {
    const ingredients = [createIngredient(1, 'kg', 'ground pork')];
    expect(calculateNutrition({ servings: 1, ingredients })).toMatchObject({
      kcal: 2129,
      fatG: 156,
    });
  });

  it('subtracts half the fat of trimmed meat', () => {
    const ingredients = [createIngredient(1, 'kg', 'pork shoulder, trimmed')];
    expect(calculateNutrition({ servings: 1, ingredients })?.fatG).toBe(62);
  });

  it('uses the closest food for an unknown variety', () => {
    expect(calculateKcal(createIngredient(100, 'g', 'sebago potatoes'))).toBe(77);
  });

  it('leaves out an ingredient without an amount', () => {
    expect(calculateKcal(SUGAR, createIngredient(null, null, 'butter'))).toBe(SUGAR_KCAL);
  });

  it('leaves out a small amount of an unknown food', () => {
    expect(calculateKcal(SUGAR, createIngredient(1, 'tsp', 'quandong'))).toBe(SUGAR_KCAL);
  });

  it('cannot tell when a main ingredient is unknown, however much water there is', () => {
    const water = createIngredient(3, 'l', 'water');
    expect(calculateKcal(SUGAR, water, createIngredient(100, 'g', 'quandong'))).toBeNull();
  });

  it('cannot tell when a light unknown ingredient may hold most of the kcal', () => {
    const stock = createIngredient(2, 'l', 'vegetable stock');
    expect(calculateKcal(stock, createIngredient(100, 'g', 'quandong'))).toBeNull();
  });

  it('leaves out a low-calorie food with an unknown unit', () => {
    expect(calculateKcal(SUGAR, createIngredient(1, 'bowl', 'lettuce'))).toBe(SUGAR_KCAL);
  });

  it('does not weigh a counted cut as the whole animal', () => {
    expect(calculateKcal(createIngredient(4, null, 'rabbit legs'))).toBeNull();
  });

  it('cannot tell when a main ingredient has an unknown unit', () => {
    expect(calculateKcal(SUGAR, createIngredient(2, 'ladle', 'cream'))).toBeNull();
  });

  it('cannot tell when most ingredients have no amount', () => {
    const unmeasured = ['beef', 'rice', 'butter'].map((name) => createIngredient(null, null, name));
    expect(calculateKcal(SUGAR, ...unmeasured)).toBeNull();
  });

  it('cannot tell without ingredients', () => {
    expect(calculateKcal()).toBeNull();
  });

  it('gives no figures beyond the limits of the schema', () => {
    expect(calculateKcal(createIngredient(1_000_000, 'kg', 'butter'))).toBeNull();
  });
});

describe('verifyNutrition', () => {
  const MACROS_OF_400_KCAL = { proteinG: 25, carbsG: 30, fatG: 20 };
  const request = { servings: 1, ingredients: [SUGAR] };

  it.each([334, 400, 500])('keeps %s kcal with macros worth 400', (kcal) => {
    expect(verifyNutrition({ kcal, ...MACROS_OF_400_KCAL }, request)).toEqual({
      kcal,
      ...MACROS_OF_400_KCAL,
      perServing: true,
      source: 'ai',
      estimated: false,
    });
  });

  it.each([333, 501, 900])('recalculates %s kcal with macros worth 400', (kcal) => {
    expect(verifyNutrition({ kcal, ...MACROS_OF_400_KCAL }, request)).toMatchObject({
      kcal: SUGAR_KCAL,
      source: 'dataSource',
      estimated: false,
    });
  });

  it('recalculates figures that are all zero', () => {
    const nutrition = verifyNutrition({ kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 }, request);
    expect(nutrition.kcal).toBe(SUGAR_KCAL);
  });

  it('marks doubtful figures as estimated when the table cannot tell', () => {
    const unknownRequest = { servings: 1, ingredients: [createIngredient(1, 'kg', 'quandong')] };
    expect(verifyNutrition({ kcal: 900, ...MACROS_OF_400_KCAL }, unknownRequest)).toMatchObject({
      kcal: 900,
      source: 'ai',
      estimated: true,
    });
  });
});
