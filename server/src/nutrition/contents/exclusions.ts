import type { Food } from '../food.ts';
import {
  DAIRY_TAGS,
  FOOD_TAGS,
  type FoodTag,
  hasAnyTag,
  MEAT_TAGS,
  NON_VEGAN_TAGS,
  NUT_TAGS,
  SEAFOOD_TAGS,
} from '../food-tags.ts';
import { findFood } from '../lookup/find-food.ts';
import { findTableFoods } from '../lookup/find-table-foods.ts';
import { isMadeWith } from '../lookup/food-links.ts';
import { COLOR_WORDS } from '../names/descriptors.ts';
import { getKeywords } from '../names/qualifiers.ts';
import { splitIntoClauses } from '../names/split-into-clauses.ts';
import { splitIntoWords } from '../names/split-into-words.ts';
import { analyzeName } from './analyze-name.ts';
import { getContents } from './get-contents.ts';

interface TaggedIngredient {
  food: string;
  modelTags: readonly FoodTag[];
}

const FILLER_WORDS = new Set(['all', 'any', 'added', 'product', 'food']);

/** Exclusions that mean a class of foods, as `splitIntoWords` spells them. */
const TAGS_BY_CLASS_NAME = new Map<string, readonly FoodTag[]>([
  ...FOOD_TAGS.map((tag) => [tag.toLowerCase(), [tag]] as const),
  ...Object.entries<readonly FoodTag[]>({
    animal: NON_VEGAN_TAGS,
    meat: MEAT_TAGS,
    'red meat': ['beef', 'pork', 'lamb', 'otherMeat'],
    // Most gelatin is made from pigs.
    pork: ['pork', 'gelatin'],
    gelatine: ['gelatin'],
    seafood: SEAFOOD_TAGS,
    crustacean: ['shellfish'],
    mollusc: ['shellfish'],
    mollusk: ['shellfish'],
    dairy: DAIRY_TAGS,
    milk: DAIRY_TAGS,
    'cow milk': DAIRY_TAGS,
    lactose: DAIRY_TAGS,
    wheat: ['gluten'],
    nut: NUT_TAGS,
    'tree nut': ['treeNut'],
    groundnut: ['peanut'],
    soybean: ['soy'],
    'sesame seed': ['sesame'],
    fungi: ['mushroom'],
    allium: ['onion', 'garlic'],
    spicy: ['chili'],
    'chili pepper': ['chili'],
    'hot pepper': ['chili'],
    maize: ['corn'],
  }),
]);

function findClassTags(words: readonly string[]): readonly FoodTag[] | undefined {
  return TAGS_BY_CLASS_NAME.get(words.filter((word) => !FILLER_WORDS.has(word)).join(' '));
}

function containsAnyTag(ingredient: TaggedIngredient, excludedTags: readonly FoodTag[]): boolean {
  const { tags, possibleTags } = getContents(ingredient.food);
  const acceptedModelTags = ingredient.modelTags.filter((tag) => possibleTags.includes(tag));
  return hasAnyTag([...tags, ...acceptedModelTags], excludedTags);
}

/** Returns the table's rows in `name`, and those that its vocabulary foods are kinds of. */
function listRows(name: string): Food[] {
  const parts = analyzeName(name).clauses.flatMap((clause) => clause.parts);
  return [
    // A vocabulary name may contain a row's name: "fig paste".
    ...findTableFoods(splitIntoWords(name)).foods,
    ...parts.flatMap(({ row, generalRow }) => row ?? generalRow ?? []),
  ];
}

function containsSingleFood(
  ingredient: TaggedIngredient,
  excludedWords: readonly string[],
): boolean {
  const words = splitIntoWords(ingredient.food);
  const isNamed =
    getKeywords(excludedWords).length > 0 && excludedWords.every((word) => words.includes(word));
  const excludedFood = findFood(excludedWords.join(' '));
  if (!excludedFood) return isNamed;

  // A color narrows the exclusion to one row: "white rice" does not exclude brown rice.
  const isNarrowed = excludedWords.some((word) => COLOR_WORDS.has(word));
  const isLinked = listRows(ingredient.food).some((food) =>
    isNarrowed ? food.name === excludedFood.name : isMadeWith(food, excludedFood),
  );
  const excludedTags = excludedFood.tags ?? [];
  if (excludedTags.length === 0) return isLinked;

  // The tags tell "walnut milk", which has walnuts, from "butter beans" and "vegan butter".
  return (isLinked || isNamed) && containsAnyTag(ingredient, excludedTags);
}

/**
 * True if `ingredient` is or contains `excludedFood`, a plain English name of a food or a class
 * of foods. `modelTags` count only for what the table cannot tell.
 */
export function containsExcludedFood(ingredient: TaggedIngredient, excludedFood: string): boolean {
  const words = splitIntoWords(excludedFood);
  const isList = findTableFoods(words).foods.length !== 1 || !findFood(excludedFood);
  return (isList ? splitIntoClauses(words) : [words]).some((clause) => {
    const classTags = findClassTags(clause);
    return classTags
      ? containsAnyTag(ingredient, classTags)
      : containsSingleFood(ingredient, clause);
  });
}
