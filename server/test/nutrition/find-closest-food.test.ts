import { describe, expect, it } from 'vitest';

import { findClosestFood } from '../../src/nutrition/index.ts';

describe('findClosestFood', () => {
  it.each([
    ['sebago potatoes', 'potato'],
    ['vanilla soy milk', 'soy milk'],
    ['cave-aged gruyère cheese', 'gruyère'],
    ['herb stuffing mix', 'stuffing mix'],
    ['spinach and ricotta ravioli', 'ravioli'],
  ])('ignores the variety or flavor in %j', (name, expectedName) => {
    expect(findClosestFood(name)?.name).toBe(expectedName);
  });

  it.each([
    ['goat cheese log', 'goat cheese'],
    ['side of salmon', 'salmon'],
  ])('ignores the shape in %j', (name, expectedName) => {
    expect(findClosestFood(name)?.name).toBe(expectedName);
  });

  it('takes one food for a mixture of foods with similar kcal', () => {
    expect(findClosestFood('carrots and onions')?.name).toBe('onion');
  });

  it.each(['rice and beans', 'spinach and feta cheese'])(
    'gives no match for %j, whose foods differ in kcal',
    (name) => {
      expect(findClosestFood(name)).toBeNull();
    },
  );

  it.each(['quandong milk', 'cookie butter', 'wattle seeds'])(
    'gives no match for %j, whose last word names many foods',
    (name) => {
      expect(findClosestFood(name)).toBeNull();
    },
  );

  it.each(['imitation bacon', 'diet cola', 'low-carb tortilla'])(
    'gives no match for the substitute %j',
    (name) => {
      expect(findClosestFood(name)).toBeNull();
    },
  );

  it('gives no match when the last word is unknown', () => {
    expect(findClosestFood('potato knish')).toBeNull();
  });
});
