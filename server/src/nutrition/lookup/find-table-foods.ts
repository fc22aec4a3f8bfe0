import type { Food } from '../food.ts';
import type { Contents } from '../food-tags.ts';
import { CONNECTORS } from '../names/descriptors.ts';
import { memoizeByName } from '../names/memoize-by-name.ts';
import { applyModifiers } from '../names/modifiers.ts';
import { type Lexicon, parseName } from '../names/parse-name.ts';
import { isQualifier } from '../names/qualifiers.ts';
import { findStateRow, matchTable } from './food-index.ts';

interface TableFoods {
  /** The foods named, in order, with the name's modifiers applied to their tags. */
  foods: (Food & Contents)[];
  unknownWords: string[];
}

function applyQualifiers(food: Food, qualifiers: readonly string[]): Food & Contents {
  const { name, tags = [], possibleTags = [] } = food;
  const stateRow = findStateRow(food, qualifiers);
  const row = stateRow ? { ...stateRow, kindOf: name } : food;
  return { ...row, ...applyModifiers({ tags, possibleTags }, qualifiers) };
}

export const TABLE_LEXICON: Lexicon<Food & Contents> = {
  matchPart({ word, nextWords, qualifiers }) {
    const match = isQualifier(word) ? null : matchTable([word, ...nextWords], qualifiers);
    if (!match) return null;
    const otherQualifiers = qualifiers.filter((qualifier) => !match.qualifiers.includes(qualifier));
    return { part: applyQualifiers(match.food, otherQualifiers), wordCount: match.wordCount };
  },
  isIgnorable: ({ word }) => isQualifier(word) || CONNECTORS.has(word),
};

/** Finds every table food that `words` name, preferring long names: "peanut butter" is one food. */
export const findTableFoods = memoizeByName((words: readonly string[]): TableFoods => {
  const clauses = parseName(words, TABLE_LEXICON);
  return {
    foods: clauses.flatMap((clause) => clause.parts),
    unknownWords: clauses.flatMap((clause) => clause.unknownWords),
  };
});
