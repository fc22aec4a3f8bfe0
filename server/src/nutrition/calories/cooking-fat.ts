import type { Food } from '../food.ts';
import { hasAnyTag } from '../food-tags.ts';
import type { WeighedIngredient } from './weigh-ingredient.ts';

const KCAL_PER_FAT_GRAM = 9;

/** Fat that melts out of meat is mostly poured off, but stays in some stews and sauces. */
const DISCARDED_SHARE_OF_RENDERED_FAT = 0.75;

/** The share of its fat that a cut of beef, pork or lamb loses when the cook trims it. */
const TRIMMED_FAT_SHARE = 0.5;

const MIN_FRYING_FAT_PERCENT = 99;

/** More frying fat than this is a bath, of which the food absorbs only a part. */
const MAX_PAN_FAT_GRAMS = 60;

/** For fat "for frying" without an amount: two tablespoons coat a pan. */
const UNMEASURED_PAN_FAT_GRAMS = 27;

/** More oil than this is a bath even if its name does not say so: a cake takes up to 1.5 cups. */
const MAX_MIXED_IN_OIL_GRAMS = 400;

/** The fat absorbed from a bath, as a share of the other ingredients' weight. */
const ABSORBED_SHARE_OF_FOOD = 0.05;

function getLostFatShare({ tags = [], renderedFatShare = 0 }: Food, name: string): number {
  const isTrimmed = hasAnyTag(tags, ['beef', 'pork', 'lamb']) && /\btrimmed\b/i.test(name);
  return isTrimmed ? TRIMMED_FAT_SHARE : renderedFatShare * DISCARDED_SHARE_OF_RENDERED_FAT;
}

/** Takes the fat that is trimmed off or lost in cooking out of a raw meat's figures. */
export function subtractLostFat(weighed: WeighedIngredient): WeighedIngredient {
  const { food, ingredient } = weighed;
  if (!food) return weighed;

  const { kcal, fatG } = food.per100g;
  const lostFatG = fatG * getLostFatShare(food, ingredient.name);
  const per100g = {
    ...food.per100g,
    kcal: kcal - lostFatG * KCAL_PER_FAT_GRAM,
    fatG: fatG - lostFatG,
  };
  return { ...weighed, food: { ...food, per100g } };
}

function isCookingFat({ food }: WeighedIngredient): boolean {
  return food !== null && food.per100g.fatG >= MIN_FRYING_FAT_PERCENT;
}

/** Returns the grams of `fat` that are eaten with `foodGrams` of other ingredients. */
function getEatenFatGrams(fat: WeighedIngredient, foodGrams: number): number {
  const { ingredient, food, grams } = fat;
  const names = `${ingredient.food} ${ingredient.name}`;
  const isForFrying = /\bfrying\b/i.test(names);
  const absorbedGrams = foodGrams * ABSORBED_SHARE_OF_FOOD;
  if (grams === 0) {
    if (/\bdeep[- ]frying\b/i.test(names)) return absorbedGrams;
    return isForFrying ? Math.min(UNMEASURED_PAN_FAT_GRAMS, absorbedGrams) : 0;
  }

  // Oil that outweighs the other ingredients is the dish itself: mayonnaise, chili oil.
  const isUnnamedBath = food?.name === 'oil' && grams > MAX_MIXED_IN_OIL_GRAMS && grams < foodGrams;
  const isBath = isUnnamedBath || (isForFrying && grams > MAX_PAN_FAT_GRAMS);
  return isBath ? Math.min(grams, absorbedGrams) : grams;
}

/** Replaces the weight of each frying fat with the weight that the food absorbs. */
export function applyFatAbsorption(ingredients: readonly WeighedIngredient[]): WeighedIngredient[] {
  const foodGrams = ingredients
    .filter((weighed) => !isCookingFat(weighed) && weighed.food?.per100g.kcal !== 0)
    .reduce((sum, { grams }) => sum + grams, 0);
  return ingredients.map((weighed) =>
    isCookingFat(weighed) ? { ...weighed, grams: getEatenFatGrams(weighed, foodGrams) } : weighed,
  );
}
