import { type Contents, FOOD_TAGS, type FoodTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import { memoizeByName } from '../names/memoize-by-name.ts';
import type { Clause } from '../names/parse-name.ts';
import { analyzeName } from './analyze-name.ts';
import { type FoodPart, isPartKindOf } from './food-part.ts';
import { isUnderstood } from './is-understood.ts';

/** Unknown words that make the tags of the known foods beside them uncertain: "mock chicken". */
const UNCERTAIN_TAGS_BY_WORD = new Map<string, readonly FoodTag[]>([
  ...['mock', 'faux', 'fake', 'substitute', 'alternative', 'replacement'].map(
    (word) => [word, FOOD_TAGS] as const,
  ),
  ...['flourless', 'wheatfree', 'grainfree', 'keto', 'paleo'].map(
    (word) => [word, ['gluten']] as const,
  ),
]);

/** `splitIntoWords` drops emoji, which may stand for a food. */
const EMOJI_PATTERN = /\p{Emoji_Presentation}/u;

function listCertainTags({ parts, unknownWords }: Clause<FoodPart>): FoodTag[] {
  const uncertainTags = unknownWords.flatMap((word) => UNCERTAIN_TAGS_BY_WORD.get(word) ?? []);
  return parts.flatMap((part) => part.tags).filter((tag) => !uncertainTags.includes(tag));
}

/** In "chorizo sausage" the specific food settles what the general food leaves open. */
function listPossibleTags({ parts, unknownWords }: Clause<FoodPart>): FoodTag[] {
  const isGeneral = (part: FoodPart): boolean =>
    parts.some((other) => isPartKindOf(other, part.row) && !isPartKindOf(part, other.row));
  return [
    ...parts.filter((part) => !isGeneral(part)).flatMap((part) => part.possibleTags),
    // An unknown word here is a cut, which may be from another animal: "salmon and chops".
    ...(unknownWords.length > 0 ? MEAT_AND_SEAFOOD_TAGS : []),
  ];
}

/** Returns the tags of all foods in `name`. With an unknown word or dish, any tag is possible. */
export const getContents = memoizeByName((name: string): Contents => {
  const analysis = analyzeName(name);
  const { clauses, literalTags } = analysis;
  const isKnown = !EMOJI_PATTERN.test(name) && isUnderstood(analysis);
  return {
    tags: clauses.flatMap(listCertainTags),
    possibleTags: isKnown ? [...clauses.flatMap(listPossibleTags), ...literalTags] : FOOD_TAGS,
  };
});
