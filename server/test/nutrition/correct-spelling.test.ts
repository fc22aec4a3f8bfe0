import { DIETS } from '@tamarindo/core';
import { describe, expect, it } from 'vitest';

import { correctSpelling } from '../../src/nutrition/contents/correct-spelling.ts';
import { FOODS } from '../../src/nutrition/foods/index.ts';
import { isFoodAllowed } from '../../src/nutrition/index.ts';
import { splitIntoWords } from '../../src/nutrition/names/split-into-words.ts';
import { VOCABULARY } from '../../src/nutrition/vocabulary/index.ts';
import { listNames } from '../../src/nutrition/vocabulary/name-group.ts';

describe('correctSpelling', () => {
  it.each([
    ['hazlenut', 'hazelnut'],
    ['vegtable', 'vegetable'],
    ['peccorino', 'pecorino'],
    ['jalepeno', 'jalapeno'],
  ])('corrects %s to %s', (word, expected) => {
    expect(correctSpelling(word)).toBe(expected);
  });

  it('keeps a short word', () => {
    expect(correctSpelling('chiken')).toBe('chiken');
  });

  it('keeps a word with a wrong consonant', () => {
    expect(correctSpelling('escamole')).toBe('escamole');
  });

  it('would allow no forbidden food if that food were unlisted', () => {
    const names = [
      ...FOODS.flatMap(({ name, aliases = [] }) => [name, ...aliases]),
      ...VOCABULARY.flatMap(listNames),
    ];
    const words = [...new Set(splitIntoWords(names.join(',')))];
    const becomesAllowed = (word) =>
      DIETS.some(
        (diet) => isFoodAllowed(word, diet) === false && isFoodAllowed(correctSpelling(word), diet),
      );
    const correctableWords = words.filter((word) => correctSpelling(word) !== word);
    expect(correctableWords.filter(becomesAllowed)).toEqual([]);
  });
});
