import { describe, expect, it } from 'vitest';

import { FOODS } from '../../src/nutrition/foods/index.ts';
import { findFood } from '../../src/nutrition/index.ts';

const findFoodNames = (isMatch) => FOODS.filter(isMatch).map((food) => food.name);

describe('the food table', () => {
  it('has at least 500 foods', () => {
    expect(FOODS.length).toBeGreaterThanOrEqual(500);
  });

  it('resolves every name and alias to its own row', () => {
    const shadowedNames = FOODS.flatMap((food) =>
      [food.name, ...(food.aliases ?? [])]
        .filter((name) => findFood(name)?.per100g !== food.per100g)
        .map((name) => `${name}: ${findFood(name)?.name}, expected ${food.name}`),
    );
    expect(shadowedNames).toEqual([]);
  });

  it('links only to rows that exist', () => {
    const names = new Set(FOODS.map((food) => food.name));
    const hasBrokenLink = ({ name, kindOf = name, madeWith = [] }) =>
      [kindOf, ...madeWith].some((link) => !names.has(link));
    expect(findFoodNames(hasBrokenLink)).toEqual([]);
  });

  it('has no more than 100 g of macros in 100 g, rounding aside', () => {
    const isOverweight = ({ per100g }) => per100g.proteinG + per100g.carbsG + per100g.fatG > 101;
    expect(findFoodNames(isOverweight)).toEqual([]);
  });

  it('tags every cheese as dairy', () => {
    const lacksDairyTag = ({ tags = [] }) => tags.includes('cheese') && !tags.includes('dairy');
    expect(findFoodNames(lacksDairyTag)).toEqual([]);
  });
});
