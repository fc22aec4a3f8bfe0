import { hasAnyTag, MEAT_AND_SEAFOOD_TAGS } from '../food-tags.ts';
import type { BrandGroup } from '../vocabulary/brands.ts';
import { ANIMAL_PART_WORDS } from '../vocabulary/words/part-words.ts';
import type { NameAnalysis } from './analyze-name.ts';
import type { FoodPart } from './food-part.ts';
import { isUnknownDish } from './is-unknown-dish.ts';

/** Rows that are a product under any brand, and never the flavor of another product. */
// prettier-ignore
const PRODUCT_ROW_NAMES = new Set([
  'vinaigrette', 'mustard', 'tomato juice', 'vegetable stock', 'corn tortilla', 'soy milk',
  'coconut milk', 'cooking spray', 'unsweetened chocolate', 'rice noodle', 'balsamic vinegar',
  'barbecue sauce', 'frosting', 'artichoke heart', 'gluten-free flour', 'sweet chili sauce',
]);

/** Rows that name a dish or a flavor after any brand: "Uncle Ben's chicken". */
const DISH_ROW_NAMES = new Set(['beef', 'chicken', 'chili', 'pork']);

/** False if `parts` may be only the flavor of the brand's product. */
function isProductOf({ productTags }: BrandGroup, parts: readonly FoodPart[]): boolean {
  const rowName = parts.at(-1)?.row?.name ?? '';
  if (!productTags) return !DISH_ROW_NAMES.has(rowName);
  const tags = parts.flatMap((part) => [...part.tags, ...part.possibleTags]);
  return hasAnyTag(tags, productTags) || PRODUCT_ROW_NAMES.has(rowName);
}

/** True if no word, brand or dish in a name can stand for more than the foods that were found. */
export function isUnderstood({ clauses, brands }: NameAnalysis): boolean {
  const parts = clauses.flatMap((clause) => clause.parts);
  const tags = parts.flatMap((part) => part.tags);
  const isAnimalPart = (word: string): boolean =>
    ANIMAL_PART_WORDS.has(word) && hasAnyTag(tags, MEAT_AND_SEAFOOD_TAGS);
  return (
    parts.length > 0 &&
    clauses.every((clause) => clause.unknownWords.every(isAnimalPart) && !isUnknownDish(clause)) &&
    brands.every((brand) => isProductOf(brand, parts))
  );
}
