import { type Diet, findLanguage, getTotalMinutes, type Wishes } from '@tamarindo/core';

import {
  areTagsAllowed,
  containsExcludedFood,
  type FoodTag,
  isFoodAllowed,
} from '../../nutrition/index.ts';
import { createFault, type Fault } from '../fault.ts';
import type { WrittenRecipe } from '../written-recipe.ts';
import { findUnlistedFoodWords, findUnlistedIds } from './unlisted-foods.ts';

interface UsedFood {
  id: string;
  englishNames: string[];
  modelTags: FoodTag[];
}

function listUsedFoods(recipe: WrittenRecipe): UsedFood[] {
  const isEnglish = findLanguage(recipe.language) === 'en';
  return [
    // The cook shops by `name`, so it is checked too where the food table can read it.
    ...recipe.ingredients.map(({ id, name, food, tags }) => ({
      id,
      englishNames: isEnglish ? [...new Set([food || name, name])] : [food],
      modelTags: tags,
    })),
    ...findUnlistedIds(recipe).map((id) => ({ id, englishNames: [id], modelTags: [] })),
  ];
}

/** The food table decides; the model's tags count only where the table cannot tell. */
function breaksDiet({ englishNames, modelTags }: UsedFood, diet: Diet): boolean {
  const verdicts = englishNames.map((name) => isFoodAllowed(name, diet));
  return verdicts.includes(false) || (verdicts.includes(null) && !areTagsAllowed(modelTags, diet));
}

function breaksExclusion({ englishNames, modelTags }: UsedFood, excludedFood: string): boolean {
  return englishNames.some((food) => containsExcludedFood({ food, modelTags }, excludedFood));
}

function checkFood(food: UsedFood, { diets, excludedFoods }: Wishes): Fault[] {
  const subject = `Ingredient "${food.id}" (${food.englishNames.at(-1)})`;
  return [
    ...diets
      .filter((diet) => breaksDiet(food, diet))
      .map((diet) => createFault('wish', 'diet', `${subject} is not ${diet}.`)),
    ...excludedFoods
      .filter((excludedFood) => breaksExclusion(food, excludedFood))
      .map((excludedFood) => {
        const message = `${subject} is or contains ${excludedFood}, which the cook has excluded.`;
        return createFault('wish', 'excluded_food', message);
      }),
  ];
}

/** Catches "top with bacon". One word can be misread, so the fault is only a minor one. */
function checkStepTexts(recipe: WrittenRecipe, wishes: Wishes): Fault[] {
  return findUnlistedFoodWords(recipe)
    .filter(
      (word) => checkFood({ id: word, englishNames: [word], modelTags: [] }, wishes).length > 0,
    )
    .map((word) => {
      const message = `A step mentions "${word}", which is not an ingredient and goes against the cook's wishes.`;
      return createFault('minor', 'unlisted_food', message);
    });
}

/** Holds `recipe` to `wishes`, except for the ingredients in `exemptIds`. */
export function checkWishes(
  recipe: WrittenRecipe,
  wishes: Wishes,
  exemptIds: string[] = [],
): Fault[] {
  const faults = listUsedFoods(recipe)
    .filter(({ id }) => !exemptIds.includes(id))
    .flatMap((food) => checkFood(food, wishes));
  faults.push(...checkStepTexts(recipe, wishes));

  if (wishes.servings !== null && recipe.servings !== wishes.servings) {
    const message = `The recipe serves ${recipe.servings}, but the cook asked for ${wishes.servings}.`;
    faults.push(createFault('minor', 'servings', message));
  }
  if (wishes.maxTotalMin !== null && getTotalMinutes(recipe) > wishes.maxTotalMin) {
    const message = `The recipe takes ${getTotalMinutes(recipe)} minutes, but the cook has ${wishes.maxTotalMin}. Use a quicker method; if there is none, keep the true times and say so in the reply.`;
    faults.push(createFault('minor', 'total_time', message));
  }
  return faults;
}
