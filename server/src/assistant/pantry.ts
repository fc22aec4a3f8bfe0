import type { Recipe } from '@tamarindo/core';

import { createFault, type Fault } from '../writer/index.ts';
import type { PantryRecipe } from './reply-formats.ts';

type PantryIngredient = PantryRecipe['ingredients'][number];

/** The foods that every kitchen is assumed to have, as prompts/pantry.txt lists them. */
const BASIC_FOODS = [
  /^((cold|warm|hot|boiling|ice|tap|pasta) )?water$/,
  /^((fine|coarse|flaky|sea|table|kosher) )*salt$/,
  /^(salt and )?((freshly|ground|black) )*pepper$/,
  /^((extra[- ]virgin|olive|vegetable|sunflower|canola|rapeseed|neutral|cooking) )*oil$/,
  /^((white|granulated|caster) )*sugar$/,
  /^((all[- ]purpose|plain|white|wheat) )*flour$/,
  /^((white|wine) )*vinegar$/,
];

/** A list up to this long is meant to be used whole; a longer one is a fridge to choose from. */
const MAX_SHORT_LIST_LENGTH = 5;
const MAX_TO_BUY_COUNT = 4;

function isListed({ pantryItem }: PantryIngredient, items: string[]): boolean {
  return pantryItem !== null && items[pantryItem - 1] !== undefined;
}

function mustBeBought(ingredient: PantryIngredient, items: string[]): boolean {
  return !isListed(ingredient, items) && !BASIC_FOODS.some((basic) => basic.test(ingredient.food));
}

export function checkPantryUse({ ingredients }: PantryRecipe, items: string[]): Fault[] {
  const faults: Fault[] = [];
  const unusedNumbers = items
    .map((_item, index) => index + 1)
    .filter((number) => !ingredients.some(({ pantryItem }) => pantryItem === number));
  const minUsedCount = items.length <= MAX_SHORT_LIST_LENGTH ? items.length : 1;
  if (items.length - unusedNumbers.length < minUsedCount) {
    const message = `No ingredient has pantryItem ${unusedNumbers.join(' or ')}. Use what the cook has, or say in the reply why you left it out.`;
    faults.push(createFault('minor', 'unused_pantry_item', message));
  }

  const toBuyCount = ingredients.filter((ingredient) => mustBeBought(ingredient, items)).length;
  if (toBuyCount > MAX_TO_BUY_COUNT) {
    const message = `The cook would have to buy ${toBuyCount} ingredients. Make do with fewer.`;
    faults.push(createFault('minor', 'too_much_to_buy', message));
  }
  return faults;
}

/** Sets `toBuy` on the ingredients of `draft`, which was built from `recipe`. */
export function markIngredientsToBuy(draft: Recipe, recipe: PantryRecipe, items: string[]): Recipe {
  const toBuyFlags = recipe.ingredients.map((ingredient) => mustBeBought(ingredient, items));
  return {
    ...draft,
    ingredients: draft.ingredients.map((row, index) => ({
      ...row,
      toBuy: toBuyFlags[index] ?? false,
    })),
  };
}
