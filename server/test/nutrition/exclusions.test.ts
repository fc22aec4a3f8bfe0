import { describe, expect, it } from 'vitest';

import { containsExcludedFood } from '../../src/nutrition/index.ts';

const containsFood = (food, excludedFood, modelTags = []) =>
  containsExcludedFood({ food, modelTags }, excludedFood);

describe('containsExcludedFood', () => {
  it.each([
    ['pesto', 'nuts'],
    ['mayonnaise', 'Eggs'],
    ['shiitake', 'mushrooms'],
    ['ghee', 'dairy products'],
    ['pancetta', 'pork'],
    ['oyster sauce', 'seafood'],
    ['scallions', 'onion'],
    ['gruyère', 'cheese'],
    ['lamb chops', 'red meat'],
    ['gochujang', 'spicy food'],
    ['mirin', 'alcohol'],
    ['hilsa', 'fish'],
    ['chironji', 'nuts'],
  ])('finds that %s is in the class %s', (food, excludedFood) => {
    expect(containsFood(food, excludedFood)).toBe(true);
  });

  it.each([
    ['fresh coriander', 'cilantro'],
    ['guacamole', 'cilantro'],
    ['aubergine', 'eggplants'],
    ['marzipan', 'almonds'],
    ['chicken broth', 'chicken'],
    ['canned cannellini beans', 'beans'],
    ['green pepper', 'bell peppers'],
    ['red bell pepper', 'peppers'],
    ['lemon zest', 'lemon'],
    ['lime juice', 'citrus'],
    ['red lentils', 'legumes'],
    ['walnut milk', 'walnuts'],
    ['cooked brown rice', 'rice'],
    ['badam', 'almonds'],
    ['dhania', 'cilantro'],
    ['fig paste', 'figs'],
  ])('finds that %s is, or is made with, %s', (food, excludedFood) => {
    expect(containsFood(food, excludedFood)).toBe(true);
  });

  it.each([
    ['nutmeg', 'nuts'],
    ['butternut squash', 'nuts'],
    ['eggplant', 'egg'],
    ['coconut milk', 'milk'],
    ['butter beans', 'butter'],
    ['oyster mushrooms', 'oysters'],
    ['sweet potato', 'potatoes'],
    ['olive oil', 'olives'],
    ['black pepper', 'bell peppers'],
    ['black pepper', 'peppers'],
    ['almonds', 'peanuts'],
    ['tuna steak', 'beef'],
    ['turkey bacon', 'pork'],
    ['vegan cheese', 'dairy'],
    ['vegan butter', 'butter'],
    ['hog plum', 'pork'],
    ['corn nuts', 'nuts'],
  ])('does not take %s for %s', (food, excludedFood) => {
    expect(containsFood(food, excludedFood)).toBe(false);
  });

  it('checks each food of a list', () => {
    expect(containsFood('aioli', 'onion and garlic')).toBe(true);
  });

  it('finds an unknown food by its name', () => {
    expect(containsFood('dried quandongs', 'quandong')).toBe(true);
  });

  it("uses the model's tags for an unknown food", () => {
    expect(containsFood('quandong paste', 'nuts', ['treeNut'])).toBe(true);
  });

  it("uses the model's tags where brands differ", () => {
    expect(containsFood('dark chocolate', 'dairy', ['dairy'])).toBe(true);
  });

  it("uses the model's tags for what the vocabulary leaves open", () => {
    expect(containsFood('matbucha', 'garlic', ['garlic'])).toBe(true);
  });

  it("uses the model's tags for a cut whose animal is not named", () => {
    expect(containsFood('salmon and chops', 'pork', ['pork'])).toBe(true);
  });

  it("ignores the model's tags for a known food", () => {
    expect(containsFood('nutmeg', 'nuts', ['treeNut'])).toBe(false);
  });
});
