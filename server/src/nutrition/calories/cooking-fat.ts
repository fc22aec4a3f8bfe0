import type { Food } from '../food.ts';
import { hasAnyTag } from '../food-tags.ts';
import type { WeighedIngredient } from './weigh-ingredient.ts';

const KCAL_PER_FAT_GRAM = 9;

/** Fat that melts out of meat is mostly poured off, but stays in some stews and sauces. */
const DISCARDED_SHARE_OF_RENDERED_FAT = 0.75;

/** The share of its fat that a cut of beef, pork or lamb loses when the cook trims it. */
const TRIMMED_FAT_SHARE = 0.5;

const MIN_FRYING_FAT_PERCENT = 99;

/** More frying fat than this is a bath, of which the food absorbs only a share. */
const MAX_PAN_FAT_GRAMS = 120;
const ABSORBED_SHARE_OF_BATH = 0.15;

/** For a bath without an amount: the fat absorbed, as a share of the other ingredients' weight. */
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

function isFryingBath({ ingredient, food, grams }: WeighedIngredient): boolean {
  if (!food || food.per100g.fatG < MIN_FRYING_FAT_PERCENT) return false;
  const names = `${ingredient.food} ${ingredient.name}`;
  if (grams === 0) return /\bdeep[- ]frying\b/i.test(names);
  return grams > MAX_PAN_FAT_GRAMS && /\bfrying\b/i.test(names);
}

/** Replaces the weight of each bath of frying fat with the weight that the food absorbs. */
export function applyFatAbsorption(ingredients: readonly WeighedIngredient[]): WeighedIngredient[] {
  const foodGrams = ingredients
    .filter((weighed) => !isFryingBath(weighed) && weighed.food?.per100g.kcal !== 0)
    .reduce((sum, { grams }) => sum + grams, 0);
  return ingredients.map((weighed) => {
    if (!isFryingBath(weighed)) return weighed;
    const absorbedGrams =
      weighed.grams > 0
        ? weighed.grams * ABSORBED_SHARE_OF_BATH
        : foodGrams * ABSORBED_SHARE_OF_FOOD;
    return { ...weighed, grams: absorbedGrams };
  });
}
