import { createWordSet } from '../names/descriptors.ts';
import { hasFoodWord } from '../names/qualifiers.ts';
import { splitIntoClauses } from '../names/split-into-clauses.ts';
import { isUnknownDish } from './is-unknown-dish.ts';
import { listParts, listUnknownWords, parseWords } from './parse-words.ts';

type Words = readonly string[];

const LIST_SEPARATORS = new Set([',', 'and']);
const MAX_ENDING_LENGTH = 5;

/** Alone after "or", these name the usual food: "almond milk or regular". */
const USUAL_FOOD_WORDS = createWordSet(
  'regular normal ordinary standard traditional whole wholegrain nonfat lowfat',
);

/** Splits at "or", and in a list also after an unknown word: "navy, pinto and red beans". */
function splitIntoItems(words: Words): Words[] {
  const lastIndex = words.findLastIndex((word) => word === 'or' || word === 'and');
  if (lastIndex === -1) return [words];

  const unknownWords = listUnknownWords(words);
  const items: string[][] = [[]];
  for (const [index, word] of words.entries()) {
    const endsUnknownItem =
      LIST_SEPARATORS.has(word) &&
      index <= lastIndex &&
      unknownWords.includes(words[index - 1] ?? '');
    if (word === 'or' || endsUnknownItem) items.push([]);
    else items.at(-1)?.push(word);
  }
  return items;
}

function isKnownName(words: Words): boolean {
  return parseWords(words).every(
    (clause) =>
      clause.parts.length > 0 && clause.unknownWords.length === 0 && !isUnknownDish(clause),
  );
}

/** Appends the longest fitting ending of `lastItem`: "chicken or beef stock", "whole or soy milk". */
function appendEnding(item: Words, lastItem: Words): Words {
  const [lastName = []] = splitIntoClauses(lastItem);
  const names = lastName
    .map((_, index) => lastName.slice(index + 1))
    .filter((ending) => ending.length <= MAX_ENDING_LENGTH && hasFoodWord(ending))
    .map((ending) => [...item, ...ending])
    .filter(isKnownName);
  const isFitting = (name: Words): boolean => !isKnownName(item) || listParts(name).length === 1;
  return names.find(isFitting) ?? item;
}

/** Returns "regular milk" for the last item of "almond milk or regular", and otherwise null. */
function findUsualName(lastItem: Words, previousItem: Words): Words | null {
  const [word = '', ...otherWords] = lastItem.filter((itemWord) => itemWord !== ',');
  const name = [word, previousItem.findLast((itemWord) => itemWord !== ',') ?? ''];
  return otherWords.length === 0 && USUAL_FOOD_WORDS.has(word) && isKnownName(name) ? name : null;
}

/** Completes a last item that names no food: "cod, plain or breaded", "vanilla extract or paste". */
function prependBeginning(lastItem: Words, previousItem: Words): Words {
  if (isKnownName(lastItem)) return lastItem;
  if (!hasFoodWord(lastItem)) return [...previousItem, ...lastItem];
  const name = [...previousItem.slice(0, -1), ...lastItem];
  return isKnownName(name) ? name : lastItem;
}

/** Returns each alternative in `words` as a full name, with the words that the alternatives share. */
export function listAlternatives(words: Words): Words[] {
  const items = splitIntoItems(words);
  const [previousItem, lastItem] = items.slice(-2);
  if (!previousItem || !lastItem) return [words];
  return [
    ...items.slice(0, -1).map((item) => appendEnding(item, lastItem)),
    findUsualName(lastItem, previousItem) ?? prependBeginning(lastItem, previousItem),
  ];
}
