import { randomUUID } from 'node:crypto';

import {
  changeServings,
  removeIngredient,
  upsertIngredient,
  upsertStep,
} from '@/features/draft-editing/hand-edits';

import { buildRecipe } from '../../../test/support/recipe-builder';

const rice = { id: randomUUID(), name: 'rice', quantity: 1, unit: 'cup', note: null };
const recipe = buildRecipe({
  ingredients: [{ ...rice, food: 'white rice', grams: 185, evidence: { source: 'caption' } }],
  steps: [
    {
      text: 'Boil.',
      imageUrl: 'https://example.com/step',
      ingredients: [{ ingredientId: rice.id, share: 1 }],
    },
  ],
});

test('a new quantity scales the weight and drops the evidence', () => {
  expect(upsertIngredient(recipe, { ...rice, quantity: 2 }).ingredients).toMatchObject([
    { food: 'white rice', grams: 370, evidence: null },
  ]);
});

test('a new name drops the food name and the weight', () => {
  expect(upsertIngredient(recipe, { ...rice, name: 'quinoa' }).ingredients).toMatchObject([
    { food: null, grams: null },
  ]);
});

test('a changed ingredient marks nutrition as estimated', () => {
  expect(upsertIngredient(recipe, { ...rice, quantity: 2 }).nutrition.estimated).toBe(true);
});

test('a new note keeps the evidence and the nutrition', () => {
  expect(upsertIngredient(recipe, { ...rice, note: 'rinsed' })).toMatchObject({
    ingredients: [{ note: 'rinsed', evidence: { source: 'caption' } }],
    nutrition: { estimated: false },
  });
});

test('removing an ingredient removes it from its steps', () => {
  expect(removeIngredient(recipe, rice.id).steps[0].ingredients).toEqual([]);
});

test('an edited step keeps its picture', () => {
  const { id, ingredients } = recipe.steps[0];

  expect(
    upsertStep(recipe, { id, ingredients, text: 'Steam.', durationSec: 60 }).steps,
  ).toMatchObject([{ text: 'Steam.', imageUrl: 'https://example.com/step' }]);
});

test('servings can change without scaling the amounts', () => {
  expect(changeServings(recipe, 4, false)).toMatchObject({
    servings: 4,
    ingredients: [{ quantity: 1 }],
    nutrition: { estimated: true },
  });
});
