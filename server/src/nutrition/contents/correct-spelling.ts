import { FOODS } from '../foods/index.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import { computeOnce } from './compute-once.ts';

/** Shorter words are often one typing error away from another food: "peasant" and "pheasant". */
const MIN_WORD_LENGTH = 8;
const MAX_WORD_LENGTH = 20;

const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');
const UNSTRESSED_VOWELS = ['a', 'e', 'i'];

const getTableWords = computeOnce(() => {
  const names = FOODS.flatMap(({ name, aliases = [] }) => [name, ...aliases]);
  return new Set(splitIntoWords(names.join(',')));
});

/**
 * Lists the words from which a missing, doubled or swapped letter at `index` makes `word`. A wrong
 * letter is undone only among a, e and i, since real foods differ in others: "escamole", "escarole".
 */
function listCandidates(word: string, index: number): string[] {
  const start = word.slice(0, index);
  const end = word.slice(index);
  return [
    ...LETTERS.map((letter) => start + letter + end),
    ...UNSTRESSED_VOWELS.map((vowel) => start + end.replace(/^[aei](?=..)/, vowel)),
    start + end.replace(/^(.)\1/, '$1'),
    start + end.replace(/^(.)(.)/, '$2$1'),
  ];
}

/** Returns the only other word of the food table that is one typing error away, or else `word`. */
export function correctSpelling(word: string): string {
  if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) return word;
  const candidates = Array.from(word, (_, index) => listCandidates(word, index + 1)).flat();
  const [correction = word, ...otherCorrections] = new Set(
    candidates.filter((candidate) => candidate !== word && getTableWords().has(candidate)),
  );
  return otherCorrections.length === 0 ? correction : word;
}
