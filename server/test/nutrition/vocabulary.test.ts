import { describe, expect, it } from 'vitest';

import { matchVocabulary } from '../../src/nutrition/contents/match-vocabulary.ts';
import { FOODS } from '../../src/nutrition/foods/index.ts';
import { findFood } from '../../src/nutrition/index.ts';
import { DESCRIPTORS } from '../../src/nutrition/names/descriptors.ts';
import { splitIntoWords } from '../../src/nutrition/names/split-into-words.ts';
import { BRANDS } from '../../src/nutrition/vocabulary/brands.ts';
import { VOCABULARY } from '../../src/nutrition/vocabulary/index.ts';
import { listNames } from '../../src/nutrition/vocabulary/name-group.ts';
import { TABLE_ALIASES } from '../../src/nutrition/vocabulary/table-aliases.ts';

const getKey = (name) => splitIntoWords(name).join('');

const NAMES = VOCABULARY.flatMap(listNames);
const TABLE_KEYS = new Set(
  FOODS.flatMap(({ name, aliases = [] }) => [name, ...aliases]).map(getKey),
);

describe('the diet vocabulary', () => {
  it('lists each name once', () => {
    const keys = NAMES.map(getKey).sort();
    expect(keys.filter((key, index) => key === keys[index + 1])).toEqual([]);
  });

  it('repeats no name of the food table', () => {
    expect(NAMES.filter((name) => TABLE_KEYS.has(getKey(name)))).toEqual([]);
  });

  it('adds tags only to aliases that the food table has', () => {
    const aliases = TABLE_ALIASES.flatMap(listNames);
    expect(aliases.filter((alias) => !TABLE_KEYS.has(getKey(alias)))).toEqual([]);
  });

  it('matches every name in full', () => {
    const isUnmatched = (words) => matchVocabulary(words)?.wordCount !== words.length;
    expect(NAMES.map(splitIntoWords).filter(isUnmatched)).toEqual([]);
  });

  it('has no name or brand that is spelled like a descriptor', () => {
    const isDescriptor = (name) => DESCRIPTORS.has(splitIntoWords(name).join(''));
    expect([...NAMES, ...BRANDS.flatMap(listNames)].filter(isDescriptor)).toEqual([]);
  });

  it('links only to rows that exist', () => {
    const links = VOCABULARY.flatMap(({ kindOf }) => kindOf ?? []);
    expect(links.filter((name) => findFood(name)?.name !== name)).toEqual([]);
  });
});
