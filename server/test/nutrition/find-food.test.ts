import { describe, expect, it } from 'vitest';

import { findFood } from '../../src/nutrition/index.ts';

describe('findFood', () => {
  it.each([
    ['  CREME   FRAICHE ', 'crème fraîche'],
    ['Jalapenos', 'jalapeño'],
    ['ｔｏｆｕ', 'tofu'],
    ['bay leaves', 'bay leaf'],
    ['red chillies', 'chili'],
    ['goat’s cheese', 'goat cheese'],
  ])('ignores case, accents, width and plurals in %j', (name, expectedName) => {
    expect(findFood(name)?.name).toBe(expectedName);
  });

  it.each([
    ['finely chopped ripe tomatoes', 'tomato'],
    ['shrimp, peeled and deveined', 'shrimp'],
    ['extra-virgin olive oil, for drizzling', 'olive oil'],
  ])('ignores the preparation words in %j', (name, expectedName) => {
    expect(findFood(name)?.name).toBe(expectedName);
  });

  it.each([
    ['milk chocolate', 'milk chocolate'],
    ['chocolate milk', 'chocolate milk'],
    ['large sweet potatoes', 'sweet potato'],
    ['canned green beans', 'green bean'],
    ['ground coriander', 'coriander seed'],
    ['mayonnaise, low-fat', 'low-fat mayonnaise'],
    ['sharp cheddar cheese', 'cheddar'],
    ['tuna steaks', 'tuna'],
    ['prune plums', 'plum'],
  ])('takes the most specific row for %j', (name, expectedName) => {
    expect(findFood(name)?.name).toBe(expectedName);
  });

  it.each([
    ['basmati rice', 'rice'],
    ['steamed basmati rice', 'cooked rice'],
    ['cooked orzo', 'cooked pasta'],
    ['dried garbanzo beans', 'dried chickpea'],
    ['tinned plum tomatoes', 'canned tomato'],
  ])('tells cooked, canned and dry apart in %j', (name, expectedName) => {
    expect(findFood(name)?.name).toBe(expectedName);
  });

  it.each([
    ['precooked chicken sausages', 'chicken sausage'],
    ['canned baked beans', 'baked beans'],
    ['ground italian sausage', 'italian sausage'],
  ])('does not take the state row of a more general food for %j', (name, expectedName) => {
    expect(findFood(name)?.name).toBe(expectedName);
  });

  it.each([
    ['butter or margarine', 'butter'],
    ['butter or olive oil', 'butter'],
    ['water or chicken stock', 'water'],
    ['fresh or frozen peas', 'pea'],
    ['chicken or vegetable broth', 'chicken stock'],
    ['chicken or vegetable stock cube', 'chicken bouillon'],
    ['milk or dark chocolate chips', 'milk chocolate'],
    ['vegetable or sunflower oil, plus extra for the tin', 'oil'],
  ])('takes the first alternative of %j', (name, expectedName) => {
    expect(findFood(name)?.name).toBe(expectedName);
  });

  it.each([
    ['80% lean ground beef', 'ground beef'],
    ['90% lean ground beef', 'lean ground beef'],
    ['5% fat beef mince', 'extra lean ground beef'],
  ])('selects the row by the percentage in %j', (name, expectedName) => {
    expect(findFood(name)?.name).toBe(expectedName);
  });

  it('ignores spacing', () => {
    expect(findFood('won ton wrappers')?.name).toBe('wonton wrapper');
  });

  it('adds the tags of a flavor', () => {
    expect(findFood('walnut oil')).toMatchObject({ name: 'oil', tags: ['treeNut'] });
  });

  it.each(['', 'finely chopped', 'quandong milk', 'rice and beans', 'constructor', '🍅', '豆腐'])(
    'gives no match for %j',
    (name) => {
      expect(findFood(name)).toBeNull();
    },
  );
});
