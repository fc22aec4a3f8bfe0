import { describe, expect, it } from 'vitest';

import { isFoodAllowed } from '../../src/nutrition/index.ts';

describe('isFoodAllowed with a brand', () => {
  it.each([
    ['Muir Glen crushed tomatoes', 'vegan'],
    ['Land O Lakes butter', 'nut-free'],
    ['Swanson vegetable broth', 'vegan'],
    ['Cracker Barrel cheddar', 'gluten-free'],
  ])('skips the brand of %s, which is %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(true);
  });

  it.each([
    ['Ghirardelli raspberry', 'dairy-free'],
    ['Pillsbury cinnamon', 'gluten-free'],
    ['Knorr chicken', 'gluten-free'],
    ['Skippy honey', 'nut-free'],
    ["Trader Joe's chili", 'vegetarian'],
  ])('does not take the product %s for a plain food that is %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it('does not skip a brand that stands for its product', () => {
    expect(isFoodAllowed('Kikkoman or tamari', 'gluten-free')).toBeNull();
  });
});

describe('isFoodAllowed with rare words', () => {
  it('finds a misspelled allergen', () => {
    expect(isFoodAllowed('Hazlenuts', 'nut-free')).toBe(false);
  });

  it.each([
    'slightly underripe mango',
    'Michigan cherries',
    'mint, dill or a mixture',
    'frozen blueberries, not thawed',
    'navy, pinto or kidney beans',
    'char-grilled artichokes',
  ])('understands every word of %s', (name) => {
    expect(isFoodAllowed(name, 'vegan')).toBe(true);
  });

  it.each([
    ['fish heads and bones', true],
    ['cauliflower wings', null],
  ])('skips a cut only beside an animal and judges %s for gluten-free as %s', (name, expected) => {
    expect(isFoodAllowed(name, 'gluten-free')).toBe(expected);
  });

  it.each(['deep dish pepperoni', 'thin crust cheese', 'ham in a crust', 'tuna with shells'])(
    'does not skip the word that stands for dough in %s',
    (name) => {
      expect(isFoodAllowed(name, 'gluten-free')).toBeNull();
    },
  );

  it.each([
    ['sugar (not vegan)', 'vegan'],
    ['chili without beans', 'vegetarian'],
  ])('does not skip the negation in %s for %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each([
    ['pan juices', 'vegetarian'],
    ['Thai chili jam', 'vegetarian'],
    ['homemade chili', 'vegetarian'],
    ['smoked sable', 'vegetarian'],
    ['Spanish cream', 'vegetarian'],
    ['sea egg', 'vegetarian'],
    ['ube jam', 'dairy-free'],
    ['salt sticks', 'gluten-free'],
    ['peach kernels', 'nut-free'],
  ])('is not misled by the plain words of %s, which is not %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(false);
  });
});
