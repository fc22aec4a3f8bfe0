import { hasFoodWord } from '../names/qualifiers.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import { isPartKindOf } from './food-part.ts';
import { listParts } from './parse-words.ts';

const LIST_PATTERN =
  /^(.+) (beans|cheese|eggs|lettuce|milk|mushrooms|oranges|potatoes|squash|sugar|tomatoes|whiske?y)$/;

/** Foods after which a variety of another food is named. Only the singular names the variety. */
const HOMONYM_PATTERN =
  /\b(acorn|beefsteak|blood|creamer|duck|goat|icing|kidney|kuri|oyster|quail|romano|rye|sheep|soya?)$/;

/** These are also served with such foods: "butter and lima beans". */
const ALTERNATIVE_HOMONYM_PATTERN = /\b(butter|chestnut)$/;

function isOneFood(name: string): boolean {
  const [firstPart, ...otherParts] = listParts(splitIntoWords(name));
  return firstPart !== undefined && otherParts.every(({ row }) => isPartKindOf(firstPart, row));
}

/** Repeats the ending of a list of varieties: "oyster, morel and porcini mushrooms" has no oyster. */
export function expandVarieties(text: string): string {
  const [, list = '', ending = ''] = LIST_PATTERN.exec(text) ?? [];
  const items = list.split(/,? (?:and|or) |, /);
  const isHomonym = (item: string): boolean =>
    HOMONYM_PATTERN.test(item) ||
    (ALTERNATIVE_HOMONYM_PATTERN.test(item) && !list.includes(' and '));
  if (!items.slice(0, -1).some(isHomonym)) return text;

  const isVarietyList =
    items.every((item) => isOneFood(`${item} ${ending}`)) &&
    hasFoodWord(splitIntoWords(items.at(-1) ?? ''));
  if (!isVarietyList) return text;
  const names = items.slice(0, -1).map((item) => (isHomonym(item) ? `${item} ${ending}` : item));
  return `${[...names, ...items.slice(-1)].join(' or ')} ${ending}`;
}
