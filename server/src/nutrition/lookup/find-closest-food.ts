import type { Food } from '../food.ts';
import { CONNECTORS } from '../names/descriptors.ts';
import { getKeywords } from '../names/qualifiers.ts';
import { splitIntoClauses } from '../names/split-into-clauses.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import { findSingleFood, getFirstAlternative } from './find-food.ts';
import { findTableFoods } from './find-table-foods.ts';
import { isKindOf } from './food-links.ts';

const MAX_UNKNOWN_WORD_COUNT = 2;

/** Two foods count as similar if their kcal per 100 g differ by at most the larger of these. */
const MAX_KCAL_DIFFERENCE = 25;
const MAX_KCAL_DIFFERENCE_SHARE = 0.25;

/** Words for a shape or an assortment. They may hide an ingredient, but hardly change the kcal. */
const SHAPE_WORDS = new Set(
  splitIntoWords(`
    ball log round square ring slab side rack nest bundle branch frond ear length lump shred drop tube link
    trimming mix mixture blend medley selection assortment topping flavoring
  `),
);

/** A word before these makes another food of them: "quandong milk", "cocoa bean", "fish cake". */
const AMBIGUOUS_HEAD_WORDS = new Set(
  splitIntoWords(`
    milk cream butter flour noodle steak meat mince pepper clove seed bean berry nut fruit egg curd
    cake pie tart roll dough batter crisp water rib flower blossom candy herb hen mate vanilla
  `),
);

/** These say that a food stands in for the one named. */
const SUBSTITUTE_WORDS = new Set(
  splitIntoWords('imitation mock faux fake diet keto zero low no not non without calorie carb'),
);

function hasSimilarKcal(first: Food, second: Food): boolean {
  const difference = Math.abs(first.per100g.kcal - second.per100g.kcal);
  const largerKcal = Math.max(first.per100g.kcal, second.per100g.kcal);
  return difference <= Math.max(MAX_KCAL_DIFFERENCE, largerKcal * MAX_KCAL_DIFFERENCE_SHARE);
}

/** Any one food can stand for a mixture of similar ones: "peppers and onions". */
function findMixtureFood(words: readonly string[]): Food | null {
  const { foods, unknownWords } = findTableFoods(words);
  const lastFood = foods.at(-1);
  if (!lastFood || unknownWords.length > 0) return null;
  return foods.every((food) => hasSimilarKcal(food, lastFood)) ? lastFood : null;
}

/** An English name ends with its food, after a variety or a flavor: "sebago potato". */
function findHeadFood(words: readonly string[]): Food | null {
  const { foods, unknownWords } = findTableFoods(words);
  const headWord = getKeywords(words).findLast((word) => !CONNECTORS.has(word)) ?? '';
  const isReliable =
    splitIntoClauses(words).length === 1 &&
    unknownWords.length <= MAX_UNKNOWN_WORD_COUNT &&
    !unknownWords.some((word) => word === headWord || SUBSTITUTE_WORDS.has(word));
  const headFood = foods.at(-1);
  if (!isReliable || !headFood) return null;

  // A longer name such as "almond milk" settles what its last word leaves open.
  const isAmbiguous =
    AMBIGUOUS_HEAD_WORDS.has(headWord) && findSingleFood([headWord])?.name === headFood.name;
  if (isAmbiguous) return null;

  // "Imported gruyère cheese" names one food twice.
  return foods.find((food) => isKindOf(food, headFood)) ?? headFood;
}

/** Two flavors may share one food: "spinach and ricotta ravioli". */
function findFoodAfterFlavors(words: readonly string[]): Food | null {
  const [, lastClause = [], ...otherClauses] = splitIntoClauses(words);
  if (!words.includes('and') || otherClauses.length > 0) return null;
  const [flavor, food] = findTableFoods(lastClause).foods;
  return flavor && food && !isKindOf(flavor, food) ? findHeadFood(lastClause) : null;
}

/**
 * Like `findFood`, but also accepts a food with about the same figures as the one that `name`
 * means. Its tags may lack some of that food's, so it must not be used for diets or exclusions.
 */
export function findClosestFood(name: string): Food | null {
  const words = getFirstAlternative(name);
  const plainWords = words.filter((word) => !SHAPE_WORDS.has(word));
  return (
    findSingleFood(words) ??
    findSingleFood(plainWords) ??
    findMixtureFood(plainWords) ??
    findHeadFood(words) ??
    findHeadFood(plainWords) ??
    findFoodAfterFlavors(plainWords)
  );
}
