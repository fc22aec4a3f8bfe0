import { expect, it } from 'vitest';

import { normalizeUnit, UNITS } from '../src/index.ts';

it('keeps every unit key', () => {
  expect(UNITS.map(normalizeUnit)).toEqual(UNITS);
});

// prettier-ignore
it.each([
  ['Tablespoons', 'tbsp'], ['tsp.', 'tsp'], ['fl. oz', 'floz'], ['lbs', 'lb'], ['L', 'l'],
  ['EL', 'tbsp'], ['cuillères à café', 'tsp'], ['c. à s.', 'tbsp'], ['dientes', 'clove'],
  ['cucchiai', 'tbsp'], ['colheres (sopa)', 'tbsp'], ['大さじ', 'tbsp'], ['ｇ', 'g'],
  ['작은술', 'tsp'], ['毫升', 'ml'], ['cup (240 ml)', 'cup'], ['pieces', null], ['', null],
])('reads "%s" as %s', (spelling, expected) => {
  expect(normalizeUnit(spelling)).toBe(expected);
});

it.each(['knob', 'glass', '合', 'can (400 g)'])('keeps "%s" as written', (unit) => {
  expect(normalizeUnit(unit)).toBe(unit);
});
