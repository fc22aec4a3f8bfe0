import { describe, expect, it } from 'vitest';

import { isFoodAllowed } from '../../src/nutrition/index.ts';

describe('isFoodAllowed with hidden ingredients', () => {
  it.each([
    ['tobiko', 'gluten-free'],
    ['sweet bean paste', 'gluten-free'],
    ['pavlova', 'dairy-free'],
    ['chocolate truffles', 'nut-free'],
    ['buffalo mozzarella', 'vegetarian'],
  ])('leaves open whether the alias %s is %s, although its row is', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it('reads a descriptor as a food when it stands alone', () => {
    expect(isFoodAllowed('Whole wheat', 'gluten-free')).toBe(false);
  });

  it('keeps the tags of the row when an alias is written as two words', () => {
    expect(isFoodAllowed('flat bread', 'gluten-free')).toBe(false);
  });

  it.each([
    ['Spanish-style rice', 'vegetarian'],
    ['baked firm tofu', 'gluten-free'],
    ['roasted red chili paste', 'vegetarian'],
    ['microwave low-fat popcorn', 'dairy-free'],
  ])('finds the interrupted name in %s, which may not be %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each(['red bean paste', 'Mexican green beans'])(
    'does not take %s for a shorter name',
    (name) => {
      expect(isFoodAllowed(name, 'gluten-free')).toBe(true);
    },
  );

  it.each([
    ['Korean beef', 'gluten-free'],
    ['Thai chicken', 'nut-free'],
    ['meaty marinara', 'vegetarian'],
    ['ultimate potatoes', 'dairy-free'],
    ['dry fruits', 'nut-free'],
    ['vegetarian bacon', 'dairy-free'],
  ])('does not skip the first word of %s, which may not be %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each(['Irish beef', 'Spanish mackerel'])(
    'takes the first word of %s for an origin',
    (name) => {
      expect(isFoodAllowed(name, 'gluten-free')).toBe(true);
    },
  );

  it.each([
    ['Knorr pasta', 'dairy-free'],
    ['Maruchan noodles', 'vegetarian'],
    ['Buitoni linguine', 'vegan'],
    ['Sempio chili paste', 'gluten-free'],
  ])('does not take %s for the plain food, which is %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each([
    ['almond milk or regular', 'dairy-free'],
    ['soy milk (or whole)', 'dairy-free'],
    ['rice flour or all-purpose', 'gluten-free'],
    ['gluten-free pasta or normal', 'gluten-free'],
  ])('finds the usual food in %s, which is not %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(false);
  });

  it('does not select a row by a negated descriptor', () => {
    expect(isFoodAllowed('semisweet not unsweetened chocolate', 'dairy-free')).toBe(false);
  });

  it.each([
    ['sable', 'vegetarian'],
    ['pico', 'gluten-free'],
    ['aji', 'vegetarian'],
    ['onion rings', 'gluten-free'],
  ])('leaves open whether %s is %s, since it names two foods', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBeNull();
  });

  it.each([
    ['Nilla wafers', 'nut-free'],
    ['lasagna strips', 'vegetarian'],
    ['sweet potato puree', 'dairy-free'],
    ['soy, almond or rice milk', 'gluten-free'],
    ['Jell-O instant pudding mix', 'vegetarian'],
  ])('allows %s as %s', (name, diet) => {
    expect(isFoodAllowed(name, diet)).toBe(true);
  });
});
