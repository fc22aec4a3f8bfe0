import { randomUUID } from 'node:crypto';

import { assignPositions, recipeSchema } from '@tamarindo/core';

function assignIds(rows) {
  return assignPositions(rows.map((row) => ({ id: randomUUID(), ...row })));
}

/** Builds a valid saved recipe. Ingredients, steps and messages get ids where they have none. */
export function buildRecipe({
  ingredients = [
    { name: 'rice', quantity: 200, unit: 'g', food: 'white rice', grams: 200 },
    { name: 'salt', food: 'salt' },
  ],
  steps = [
    { text: 'Rinse the rice until the water runs clear.' },
    { text: 'Simmer the rice with the salt.', durationSec: 720, label: 'Simmer' },
  ],
  messages = [],
  ...overrides
} = {}) {
  const createdAt = new Date(Date.now() - 60_000).toISOString();
  return recipeSchema.parse({
    id: randomUUID(),
    ownerId: randomUUID(),
    title: 'Steamed rice',
    origin: 'generated',
    status: 'saved',
    servings: 2,
    prepMin: 5,
    cookMin: 15,
    difficulty: 'easy',
    language: 'en',
    ingredients: assignIds(ingredients),
    steps: assignIds(steps),
    messages: assignIds(messages.map((message) => ({ draftVersion: 1, createdAt, ...message }))),
    nutrition: { kcal: 360, proteinG: 7, carbsG: 80, fatG: 1, source: 'ai' },
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  });
}
