import type { Food, PortionUnit } from '../food.ts';
import { hasAnyTag, MEAT_TAGS } from '../food-tags.ts';
import { CUT_WORDS } from '../names/descriptors.ts';
import { isQualifier } from '../names/qualifiers.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import { getEdibleShare } from './edible-share.ts';

type Portions = Pick<Food, 'name' | 'unitGrams' | 'edibleShare' | 'peeledShare' | 'tags'>;

const CUP_ML = 240;
const CUPS_PER_HANDFUL = 0.4;

const MIN_WHOLE_ANIMAL_GRAMS = 800;

/** For a food whose row has a weight for a piece but none for a slice. */
const SLICES_PER_PIECE = 8;

const GRAMS_BY_MASS_UNIT = new Map(Object.entries({ g: 1, kg: 1000, oz: 28.35, lb: 453.6 }));

// prettier-ignore
const ML_BY_VOLUME_UNIT = new Map(Object.entries({
  ml: 1, cl: 10, dl: 100, l: 1000, floz: 30, cup: CUP_ML, tbsp: 15, tsp: 5, pint: 2 * CUP_ML,
  quart: 4 * CUP_ML, gallon: 16 * CUP_ML, handful: CUPS_PER_HANDFUL * CUP_ML, pinch: 0.3, dash: 0.6,
  drop: 0.05, splash: 10, drizzle: 10, knob: 15, dollop: 30, scoop: 120, glass: 200,
  pat: 5, shot: 44, jigger: 44, dessertspoon: 10, mug: 300, twist: 0.2,
}));

/** Units that weigh about the same for any food whose row has no figure of its own. */
const DEFAULT_GRAMS_BY_UNIT = new Map(
  Object.entries({ clove: 3, sprig: 1, leaf: 2, floret: 12, wedge: 10, can: 400, bunch: 100 }),
);

const FACTOR_BY_SIZE = new Map(
  Object.entries({ mini: 0.4, baby: 0.3, small: 0.7, medium: 1, large: 1.35, big: 1.35 }),
);

const FACTOR_BY_THICKNESS = new Map(Object.entries({ thin: 0.7, thick: 1.5 }));

// prettier-ignore
const PIECE_UNITS = new Set([
  'piece', 'whole', 'each', 'ear', 'fillet', 'link', 'rib', 'bulb', 'cube', 'stalk', 'stick',
  'head', 'sheet', 'square', ...FACTOR_BY_SIZE.keys(),
]);

/** Units that a name gives in place of a unit: "7 lettuce leaves" are not 7 lettuces. */
const PART_UNITS = new Set(['leaf', 'slice', 'floret', 'wedge', 'sprig', 'rack']);

const CUTTING_STARTS = new Set([',', 'cut', 'into']);

/** What follows a food's name describes it after cutting: "leeks, cut into large slices". */
function listWordsBeforeCutting(name: string): readonly string[] {
  const words = splitIntoWords(name);
  const foodIndex = words.findIndex((word) => word !== ',' && !isQualifier(word));
  const endIndex = words.findIndex((word, index) => index > foodIndex && CUTTING_STARTS.has(word));
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

/** A row's piece may be the whole animal, which says nothing of the weight of "rabbit legs". */
function isPartOfWholeAnimal(
  { unitGrams, tags = [] }: Portions,
  words: readonly string[],
): boolean {
  return (
    hasAnyTag(tags, MEAT_TAGS) &&
    (unitGrams?.piece ?? 0) >= MIN_WHOLE_ANIMAL_GRAMS &&
    words.some((word) => CUT_WORDS.has(word) || word === 'piece')
  );
}

function getPieceGrams({ name, unitGrams }: Portions, words: readonly string[]): number | null {
  // The row's weight already allows for a size in its own name: "baby carrot".
  const rowWords = splitIntoWords(name);
  const size =
    words.find((word) => FACTOR_BY_SIZE.has(word) && !rowWords.includes(word)) ?? 'medium';
  if ((size === 'small' || size === 'large') && unitGrams?.[size]) return unitGrams[size];
  return unitGrams?.piece ? unitGrams.piece * (FACTOR_BY_SIZE.get(size) ?? 1) : null;
}

function getSliceGrams({ unitGrams = {} }: Portions, words: readonly string[]): number | null {
  const grams = unitGrams.slice ?? (unitGrams.piece ?? 0) / SLICES_PER_PIECE;
  const thickness = words.find((word) => FACTOR_BY_THICKNESS.has(word)) ?? 'medium';
  return grams > 0 ? grams * (FACTOR_BY_THICKNESS.get(thickness) ?? 1) : null;
}

function getUnitKey(unit: string | null, nameWords: readonly string[]): string {
  const unitKey = unit ? splitIntoWords(unit).join('') : null;
  if (unitKey !== null && !FACTOR_BY_SIZE.has(unitKey)) return unitKey;
  return nameWords.find((word) => PART_UNITS.has(word)) ?? unitKey ?? 'piece';
}

/**
 * Returns the edible grams in one `unit` of a food, or null if `portions` has no weight for it.
 * A null `unit` counts pieces, whose size `name` may give ("large onion").
 */
export function getUnitGrams(portions: Portions, unit: string | null, name: string): number | null {
  const nameWords = listWordsBeforeCutting(name);
  const unitKey = getUnitKey(unit, nameWords);
  const { unitGrams = {} } = portions;

  if (unitKey === 'slice') return getSliceGrams(portions, nameWords);
  if (unitKey !== 'piece' && Object.hasOwn(unitGrams, unitKey)) {
    return unitGrams[unitKey as PortionUnit] ?? null;
  }

  const massGrams = GRAMS_BY_MASS_UNIT.get(unitKey);
  if (massGrams) return massGrams * getEdibleShare(portions, name);

  const volumeMl = ML_BY_VOLUME_UNIT.get(unitKey);
  if (volumeMl) return unitGrams.cup ? (volumeMl / CUP_ML) * unitGrams.cup : null;

  if (unitKey === 'package') return unitGrams.can ?? null;
  if (isPartOfWholeAnimal(portions, nameWords)) return null;
  if (PIECE_UNITS.has(unitKey)) return getPieceGrams(portions, [unitKey, ...nameWords]);
  return DEFAULT_GRAMS_BY_UNIT.get(unitKey) ?? null;
}
