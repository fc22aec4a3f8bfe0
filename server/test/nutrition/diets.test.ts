import { describe, expect, it } from 'vitest';

import { areTagsAllowed, isFoodAllowed } from '../../src/nutrition/index.ts';

describe('areTagsAllowed', () => {
  it.each([
    [['dairy', 'egg', 'honey'], 'vegetarian', true],
    [['gelatin'], 'vegetarian', false],
    [['honey'], 'vegan', false],
    [['soy', 'gluten'], 'gluten-free', false],
    [['cheese'], 'dairy-free', false],
    [['peanut'], 'nut-free', false],
    [['coconut', 'sesame'], 'nut-free', true],
  ])('judges %j for %s as %s', (tags, diet, expected) => {
    expect(areTagsAllowed(tags, diet)).toBe(expected);
  });
});

describe('isFoodAllowed', () => {
  it.each([
    ['chicken stock', 'vegetarian'],
    ['gelatine', 'vegetarian'],
    ['anchovies', 'vegetarian'],
    ['fish sauce', 'vegetarian'],
    ['dashi', 'vegetarian'],
    ['mayonnaise', 'vegan'],
    ['soy sauce', 'gluten-free'],
    ['ghee', 'dairy-free'],
    ['pesto', 'nut-free'],
  ])('finds the hidden ingredient that makes %s not %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(false);
  });

  it.each([
    ['coconut milk', 'vegan'],
    ['peanut butter', 'vegan'],
    ['butter beans', 'vegan'],
    ['eggplant', 'vegan'],
    ['oyster mushrooms', 'vegan'],
    ['buckwheat', 'gluten-free'],
    ['nutmeg', 'nut-free'],
    ['water chestnuts', 'nut-free'],
  ])('is not misled by the name of %s, which is %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(true);
  });

  it.each([
    ['green beans with bacon', 'vegetarian'],
    ['pepper steak', 'vegetarian'],
    ['peanuts and butter', 'vegan'],
    ['buttered peas', 'dairy-free'],
    ['breaded cod', 'gluten-free'],
    ['onion tart', 'gluten-free'],
    ['almond cookies', 'nut-free'],
    ['quandong with ham', 'vegetarian'],
  ])('judges every part of %s, which is not %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(false);
  });

  it.each([
    ['vegan butter', 'vegan'],
    ['vegetarian oyster sauce', 'vegetarian'],
    ['spaghetti (gluten free)', 'gluten-free'],
    ['non-dairy yogurt', 'dairy-free'],
    ['nut-free pesto', 'nut-free'],
  ])('accepts the claim that %s is %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(true);
  });

  it.each([
    ['vegan pesto', 'nut-free'],
    ['vegetarian parmesan', 'vegan'],
    ['lactose-free milk', 'dairy-free'],
    ['vegan pasta with bacon', 'vegan'],
  ])('does not stretch the claim in %s to %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(false);
  });

  it.each([
    ['quandong', 'vegan'],
    ['quandong milk', 'vegan'],
    ['quandong milk', 'nut-free'],
    ['tomato surprise', 'vegetarian'],
    ['sesame chicken', 'gluten-free'],
    ['soy vinaigrette', 'gluten-free'],
  ])('does not guess whether the unknown %s is %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each([
    ['dark chocolate', 'vegan'],
    ['rolled oats', 'gluten-free'],
    ['stock', 'vegetarian'],
    ['vegan cheese', 'nut-free'],
  ])('leaves open whether %s is %s, which depends on the brand', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each([
    ['rohu', 'vegetarian', false],
    ['kashkaval', 'dairy-free', false],
    ['reginette', 'gluten-free', false],
    ['badam', 'nut-free', false],
    ['chopped tindora', 'vegan', true],
    ['gluten-free reginette', 'gluten-free', true],
  ])('uses the vocabulary to judge %s for %s as %s', (name, diet, expected) => {
    expect(isFoodAllowed(name, diet)).toBe(expected);
  });

  it.each([
    ['hog plum', 'vegan', true],
    ['cream of rice', 'dairy-free', true],
    ['ginger nuts', 'gluten-free', false],
    ['dark soy', 'gluten-free', false],
    ['dark soy milk', 'gluten-free', true],
    ['Dutch baby with berries', 'vegan', false],
  ])('prefers the longest name and judges %s for %s as %s', (name, diet, expected) => {
    expect(isFoodAllowed(name, diet)).toBe(expected);
  });

  it.each([
    ['pot stickers', 'vegetarian', false],
    ['pea nuts', 'nut-free', false],
    ['egg plant', 'vegan', true],
    ['pumpkinseeds', 'nut-free', true],
  ])('ignores spacing and judges %s for %s as %s', (name, diet, expected) => {
    expect(isFoodAllowed(name, diet)).toBe(expected);
  });

  it.each([
    'Jamaican rum',
    'decaffeinated coffee',
    'lemon pulp',
    'coconut oil spray',
    'prechopped onion',
    'corn with husks',
  ])('understands every word of %s', (name) => {
    expect(isFoodAllowed(name, 'vegan')).toBe(true);
  });

  it.each([
    ['soy', 'gluten-free', false],
    ['soy oil', 'gluten-free', true],
    ['vegetable suet', 'gluten-free', false],
    ['drambuie', 'vegan', false],
    ['kibbeh', 'nut-free', false],
    ['Italian breadcrumbs', 'dairy-free', false],
    ['mooncake', 'vegetarian', false],
    ['hazelnut butter', 'dairy-free', true],
    ['angel food cake', 'dairy-free', true],
  ])('tells %s from similar foods and judges it for %s as %s', (name, diet, expected) => {
    expect(isFoodAllowed(name, diet)).toBe(expected);
  });

  it.each([
    ['canned chili', false],
    ['canned chilies', true],
    ['mints', null],
    ['mint', true],
  ])('tells a plural from its singular and judges %s for vegetarian as %s', (name, expected) => {
    expect(isFoodAllowed(name, 'vegetarian')).toBe(expected);
  });

  it.each([
    ['linguine', true],
    ['fresh linguine', false],
    ['vegan fresh linguine', true],
    ['linguine with fresh basil', true],
  ])('finds egg only in fresh pasta and judges %s for vegan as %s', (name, expected) => {
    expect(isFoodAllowed(name, 'vegan')).toBe(expected);
  });

  it.each([
    ['oyster or chili sauce', 'gluten-free', false],
    ['button or cremini mushrooms', 'vegan', true],
  ])(
    'gives each alternative of %s the ending and judges it for %s as %s',
    (name, diet, expected) => {
      expect(isFoodAllowed(name, diet)).toBe(expected);
    },
  );

  it('does not let a shared ending hide the first alternative', () => {
    expect(isFoodAllowed('butter or chopped nuts', 'dairy-free')).not.toBe(true);
  });

  it.each([
    ['glass of red wine', true],
    ['squares of tofu', true],
    ['coconut squares', null],
  ])('skips a measure only before a food and judges %s for vegan as %s', (name, expected) => {
    expect(isFoodAllowed(name, 'vegan')).toBe(expected);
  });

  it('does not take an adjective for a pastry', () => {
    expect(isFoodAllowed('crisp white wine', 'gluten-free')).toBe(true);
  });

  it('does not take misspelled flour for a flower', () => {
    expect(isFoodAllowed('all purpose flower', 'gluten-free')).toBe(false);
  });

  it('does not take the source of a milk for meat', () => {
    expect(isFoodAllowed('buffalo ricotta', 'vegetarian')).toBe(true);
  });

  it.each(['parmesan (optional for vegan)', 'honey (not vegan)', 'non-vegan cheese'])(
    'ignores the canceled claim in %s',
    (name) => {
      expect(isFoodAllowed(name, 'vegan')).toBe(false);
    },
  );

  it.each([
    ['orange tofu', 'gluten-free'],
    ['mushroom linguine', 'dairy-free'],
    ['Sichuan green beans', 'vegetarian'],
    ['rum truffles', 'dairy-free'],
  ])('does not assume that the dish %s lists all its ingredients for %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each(['apple danish', 'tomato and swiss', 'fillet with mushrooms', 'rice 🍤', 'chiken rice'])(
    'does not skip the word that may be a food in %s',
    (name) => {
      expect(isFoodAllowed(name, 'vegan')).toBeNull();
    },
  );

  it.each([
    ['lamb seasoning', 'vegetarian'],
    ['oil for the fish', 'vegetarian'],
    ['mock chicken', 'vegetarian'],
    ['flourless cake', 'gluten-free'],
    ['pigeon pea flour', 'gluten-free'],
  ])('raises no alarm for %s, which may be %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });
});
