import { NO_WISHES } from '@tamarindo/core';
import { describe, expect, it } from 'vitest';

import {
  buildWrittenIngredient,
  buildWrittenRecipe,
  buildWrittenStep,
} from '../../../test/support/scripted-model-replies.ts';
import { checkRecipe, checkWishes } from '../../src/writer/index.ts';

function listFaultCodes(overrides, wishes = {}) {
  const recipe = buildWrittenRecipe(overrides);
  return [...checkRecipe(recipe), ...checkWishes(recipe, { ...NO_WISHES, ...wishes })].map(
    ({ code }) => code,
  );
}

function buildOneStepRecipe(text, overrides = {}) {
  return {
    ingredients: ['rice'],
    steps: [buildWrittenStep(text, ['rice'], overrides)],
    cookMin: 120,
  };
}

describe('diets', () => {
  it.each([
    ['vegetarian', 'chicken stock'],
    ['vegetarian', 'gelatine'],
    ['vegetarian', 'anchovies'],
    ['vegetarian', 'fish sauce'],
    ['vegan', 'honey'],
    ['gluten-free', 'soy sauce'],
    ['dairy-free', 'ghee'],
    ['nut-free', 'marzipan'],
  ])('%s refuses %s, though the model gave no tags', (diet, food) => {
    expect(listFaultCodes({ ingredients: [food] }, { diets: [diet] })).toEqual(['diet']);
  });

  it.each([
    ['vegan', 'coconut milk'],
    ['vegan', 'peanut butter'],
    ['vegan', 'butter beans'],
    ['vegan', 'eggplant'],
    ['nut-free', 'nutmeg'],
  ])('%s allows %s, though the model gave wrong tags', (diet, food) => {
    const ingredient = buildWrittenIngredient(food, { quantity: 20, tags: ['dairy', 'treeNut'] });
    expect(listFaultCodes({ ingredients: [ingredient] }, { diets: [diet] })).toEqual([]);
  });

  it("use the model's tags for a food that the table lacks", () => {
    const ingredient = buildWrittenIngredient('hakarl', { tags: ['fish'] });
    expect(listFaultCodes({ ingredients: [ingredient] }, { diets: ['vegetarian'] })).toEqual([
      'diet',
    ]);
  });

  it('apply to the English food name in any language', () => {
    const ingredients = [buildWrittenIngredient('鶏がらスープ', { food: 'chicken stock' })];
    expect(listFaultCodes({ ingredients, language: 'ja' }, { diets: ['vegetarian'] })).toEqual([
      'diet',
    ]);
  });

  it('are not met by relabelling only the food', () => {
    const ingredients = [buildWrittenIngredient('bacon', { food: 'tofu' })];
    expect(listFaultCodes({ ingredients }, { diets: ['vegetarian'] })).toEqual(['diet']);
  });

  it('apply to a food that only a step mentions', () => {
    const recipe = buildOneStepRecipe('Top the rice with bacon.');
    expect(listFaultCodes(recipe, { diets: ['vegetarian'] })).toEqual(['unlisted_food']);
  });

  it('do not take a verb for a food', () => {
    const recipe = buildOneStepRecipe('Toast the rice, then roll and wrap it.');
    expect(listFaultCodes(recipe, { diets: ['gluten-free'] })).toEqual([]);
  });
});

describe('other wishes', () => {
  it.each([
    [{ excludedFoods: ['egg'] }, 'excluded_food'],
    [{ servings: 6 }, 'servings'],
    [{ maxTotalMin: 24 }, 'total_time'],
  ])('%o gives the fault %s', (wishes, code) => {
    expect(listFaultCodes({ ingredients: ['mayonnaise'] }, wishes)).toEqual([code]);
  });

  it('are met at exactly their limits', () => {
    expect(listFaultCodes({}, { servings: 2, maxTotalMin: 25 })).toEqual([]);
  });
});

describe('ingredient use', () => {
  it.each([
    ['unused_ingredient', [[]]],
    ['unlisted_ingredient', [['rice', 'saffron']]],
    ['overused_ingredient', [['rice'], ['rice']]],
  ])('finds an %s', (code, usedIdsByStep) => {
    const steps = usedIdsByStep.map((usedIds) => buildWrittenStep('Stir.', usedIds));
    expect(listFaultCodes({ ingredients: ['rice'], steps })).toEqual([code]);
  });

  it('needs unique ids', () => {
    expect(listFaultCodes({ ingredients: ['rice', 'rice'] })).toContain('duplicate_id');
  });
});

describe('timers', () => {
  const STATED_TIMES = [
    ['Simmer for 8–10 minutes.', 480],
    ['Braise for 1 hour 30 minutes.', 5400],
    ['Fry for 3 min a side.', 360],
    ['Blanch for 30 seconds.', 30],
    ['Cocina de 8 a 10 minutos.', 480],
    ['Laissez cuire 1 h 15.', 4500],
    ['1,5 Stunden schmoren.', 5400],
    ['Cuoci per 2 ore.', 7200],
    ['弱火で１０分煮る。', 600],
    ['5분간 끓인다.', 300],
    ['小火炖20分钟。', 1200],
  ];

  it.each(STATED_TIMES)('"%s" fits a timer of %i s', (text, durationSec) => {
    expect(listFaultCodes(buildOneStepRecipe(text, { durationSec }))).toEqual([]);
  });

  it.each(STATED_TIMES)('"%s" does not fit a timer of 10 s', (text) => {
    expect(listFaultCodes(buildOneStepRecipe(text, { durationSec: 10 }))).toEqual([
      'timer_mismatch',
    ]);
  });

  it('must fit within the total time', () => {
    const recipe = buildOneStepRecipe('Soak for 8 hours.', { durationSec: 28_800 });
    expect(listFaultCodes(recipe)).toEqual(['timers_exceed_total']);
  });
});

describe('amounts', () => {
  it.each([
    ['salt', { quantity: 1, unit: 'cup', grams: 290 }],
    ['rice', { quantity: 200, unit: 'kg', grams: 200 }],
    ['rice', { quantity: 0.2, unit: 'g', grams: 200 }],
  ])('of %s such as %o are implausible for two', (food, amount) => {
    expect(listFaultCodes({ ingredients: [buildWrittenIngredient(food, amount)] })).toContain(
      'implausible_amount',
    );
  });

  it('of cooking water have no limit', () => {
    const water = buildWrittenIngredient('water', { quantity: 5, unit: 'l', grams: 5000 });
    expect(listFaultCodes({ ingredients: ['spaghetti', water] })).toEqual([]);
  });

  it('must not be repeated in a step', () => {
    expect(listFaultCodes(buildOneStepRecipe('Rinse 100 grams of rice.'))).toEqual([
      'amount_in_step',
    ]);
  });

  it('are not confused with temperatures and tin sizes', () => {
    expect(listFaultCodes(buildOneStepRecipe('Dry the rice in a 900 g tin at 100 °C.'))).toEqual(
      [],
    );
  });
});
