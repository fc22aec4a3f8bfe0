import { describe, expect, it } from 'vitest';

import { isFoodAllowed } from '../../src/nutrition/index.ts';

describe('isFoodAllowed with a brand', () => {
  it.each([
    ['Muir Glen crushed tomatoes', 'vegan'],
    ['Land O Lakes butter', 'nut-free'],
    ['Swanson vegetable broth', 'vegan'],
    ['Cracker Barrel cheddar', 'gluten-free'],
    ['Domino or C&H brown sugar', 'vegan'],
    ['Goya black beans', 'vegan'],
  ])('skips the brand of %s, which is %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(true);
  });

  it.each([
    ['Ghirardelli raspberry', 'dairy-free'],
    ['Pillsbury cinnamon', 'gluten-free'],
    ['Knorr chicken', 'gluten-free'],
    ["Uncle Ben's chicken", 'gluten-free'],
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
    'bayleaf',
    'gunpowder green tea',
    'avocados from Mexico',
    'beets without greens',
    'creamy almond butter',
    'bamboo skewers',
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

  it('does not skip a negated claim', () => {
    expect(isFoodAllowed('sugar (not vegan)', 'vegan')).toBeNull();
  });

  it.each([
    ['coconut slice', 'gluten-free'],
    ['veal marsala', 'gluten-free'],
    ['coconut Greek yogurt', 'dairy-free'],
    ['stuffed grape leaves', 'nut-free'],
    ['Mexican chocolate', 'nut-free'],
  ])('does not assume from its plain words that %s is %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each([
    ['pan juices', 'vegetarian'],
    ['chili without beans', 'vegetarian'],
    ['Cracker Jack', 'nut-free'],
    ['Chinese wine', 'gluten-free'],
    ['Tequila Rose', 'dairy-free'],
    ['fat-free chili', 'vegetarian'],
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

describe('isFoodAllowed with a word after the food', () => {
  it.each(['three bean mix', 'blueberry filling', 'pineapple tidbits'])(
    'takes %s for a form of the food',
    (name) => {
      expect(isFoodAllowed(name, 'vegan')).toBe(true);
    },
  );

  it.each(['beef barley soup', 'lemon-lime marinade', 'bacon dip'])(
    'finds no nuts in the product %s',
    (name) => {
      expect(isFoodAllowed(name, 'nut-free')).toBe(true);
    },
  );

  it('leaves open what else a product has', () => {
    expect(isFoodAllowed('lemon-lime marinade', 'gluten-free')).toBeNull();
  });

  it.each([
    'basil sauce',
    'red pepper dip',
    'African chicken stew',
    'Thai dressing',
    'cheese ball',
  ])('leaves open whether %s has nuts', (name) => {
    expect(isFoodAllowed(name, 'nut-free')).toBeNull();
  });
});
