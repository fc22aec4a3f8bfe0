import type { FoodTag } from '../food-tags.ts';
import { STATE_WORDS } from '../names/descriptors.ts';
import { isQualifier } from '../names/qualifiers.ts';
import type { WordContext } from '../names/word-context.ts';
import { TABLE_ALIASES } from '../vocabulary/table-aliases.ts';
import type { FoodPart, PartMatch } from './food-part.ts';
import { createPartMatcher, matchVocabulary } from './match-vocabulary.ts';

const matchTableAlias = createPartMatcher(TABLE_ALIASES);

function listTags(name: readonly string[]): FoodTag[] {
  return [matchTableAlias(name), matchVocabulary(name)].flatMap((match) =>
    match?.wordCount === name.length ? [...match.part.tags, ...match.part.possibleTags] : [],
  );
}

/**
 * Lists the tags that the row or group of `match` lacks: those of its alias, and those of a name
 * that qualifiers interrupt, such as "Spanish rice" in "Spanish-style rice".
 */
export function listHiddenTags(
  match: PartMatch,
  { word, previousWords, nextWords }: WordContext<FoodPart>,
): FoodTag[] {
  const matchedWords = [word, ...nextWords].slice(0, match.wordCount);
  const keywordIndex = previousWords.findLastIndex((previousWord) => !isQualifier(previousWord));
  const qualifiedNames = previousWords
    .slice(keywordIndex + 1)
    .map((qualifier) => [qualifier, ...matchedWords]);
  // A more qualified name is another food: "Mexican green beans" are not "Mexican beans".
  const isSameFood = (name: readonly string[]): boolean =>
    match.qualifiers.every((qualifier) => name.includes(qualifier) || STATE_WORDS.has(qualifier));
  return [matchedWords, ...qualifiedNames].filter(isSameFood).flatMap(listTags);
}
