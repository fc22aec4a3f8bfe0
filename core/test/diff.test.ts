import { expect, test } from 'vitest';

import { diffIngredients, diffSteps } from '../src/index.ts';

const [onion, beef, beans, salt] = ['onion', 'beef', 'beans', 'salt'].map((name) => ({
  id: name,
  name,
  quantity: 1,
}));

function formatDiffs(diffs) {
  return diffs.map(({ row, change }) => `${row.id}: ${change}`);
}

test('a removed ingredient stays where it was, before its replacement', () => {
  expect(formatDiffs(diffIngredients([onion, beef, salt], [onion, beans, salt]))).toEqual([
    'onion: null',
    'beef: removed',
    'beans: added',
    'salt: null',
  ]);
});

test('a new quantity marks the ingredient as changed', () => {
  expect(formatDiffs(diffIngredients([onion], [{ ...onion, quantity: 2 }]))).toEqual([
    'onion: changed',
  ]);
});

test('a change that the cook cannot see is not marked', () => {
  expect(formatDiffs(diffIngredients([onion], [{ ...onion, grams: 90, position: 3 }]))).toEqual([
    'onion: null',
  ]);
});

test('a new duration marks the step as changed', () => {
  const step = { id: 'boil', text: 'Boil.', durationSec: 60 };

  expect(formatDiffs(diffSteps([step], [{ ...step, durationSec: 90 }]))).toEqual(['boil: changed']);
});
