import { randomUUID } from 'node:crypto';

import { buildRecipe } from '../../../../test/support/recipe-builder.ts';

/** Builds a recipe in which every optional field has a value. */
export function buildCompleteRecipe(overrides = {}) {
  const ingredientId = randomUUID();
  const imageUrl = `https://api.example.com/pictures/${randomUUID()}`;
  return buildRecipe({
    title: 'Crème brûlée 🍮 プリン',
    description: `It's "set" when it wobbles; \\ -- $1`,
    imageUrl,
    cover: { dish: 'custard', ingredients: ['egg'] },
    origin: 'imported',
    sourceUrl: 'https://www.instagram.com/reel/C/',
    creatorHandle: 'sample.kitchen',
    originalId: randomUUID(),
    originalVersion: 2,
    draftVersion: 3,
    wishes: { diets: ['vegetarian'], excludedFoods: ['gelatin'], maxTotalMin: 90, servings: 2 },
    ingredients: [
      {
        id: ingredientId,
        name: 'cream',
        quantity: 1 / 3,
        unit: 'cup',
        note: 'cold',
        group: 'For the custard',
        food: 'heavy cream',
        grams: 79.5,
        evidence: { source: 'seen', quote: '⅓ cup cream', timeSec: 4.5, imageUrl },
        toBuy: true,
      },
      { name: 'sugar' },
    ],
    steps: [
      {
        text: 'Warm the cream.',
        durationSec: 120,
        label: 'Warm',
        imageUrl,
        ingredients: [{ ingredientId, share: 0.5 }],
      },
      { text: 'Bake.' },
    ],
    messages: [
      { role: 'user', text: 'Less sugar' },
      { role: 'assistant', text: 'Done.' },
    ],
    ...overrides,
  });
}
