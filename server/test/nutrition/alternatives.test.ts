import { describe, expect, it } from 'vitest';

import { isFoodAllowed } from '../../src/nutrition/index.ts';

describe('isFoodAllowed with alternatives', () => {
  it.each([
    ['whole or almond milk', 'dairy-free'],
    ['all-purpose or rice flour', 'gluten-free'],
    ['large or flax eggs', 'vegan'],
  ])('completes the first alternative of %s, which is not %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(false);
  });

  it.each([
    ['regular or gluten-free flour', 'gluten-free'],
    ['vegetarian or beef stock', 'vegetarian'],
    ['butter (or vegan)', 'dairy-free'],
  ])('keeps the claim in %s to one alternative for %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(false);
  });

  it('ignores a claim that is followed by a condition', () => {
    expect(isFoodAllowed('soy sauce (gluten-free if needed)', 'gluten-free')).toBe(false);
  });

  it.each(['smooth or crunchy peanut butter', 'light or full-fat coconut milk'])(
    'keeps the whole shared name of %s',
    (name) => {
      expect(isFoodAllowed(name, 'dairy-free')).toBe(true);
    },
  );

  it('completes a last alternative that names no food', () => {
    expect(isFoodAllowed('vanilla extract or paste', 'vegan')).toBe(true);
  });

  it('applies a last modifier to the food before it', () => {
    expect(isFoodAllowed('cod, plain or breaded', 'gluten-free')).toBe(false);
  });

  it.each([
    'oyster, morel, and porcini mushrooms',
    'kidney or cannellini beans',
    'butter or bibb lettuce',
  ])('takes %s for a list of varieties', (name) => {
    expect(isFoodAllowed(name, 'vegan')).toBe(true);
  });

  it.each([
    'oysters and button mushrooms',
    'oyster, leek and porcini mushrooms',
    'butter and lima beans',
  ])('does not take %s for a list of varieties', (name) => {
    expect(isFoodAllowed(name, 'vegan')).toBe(false);
  });
});
