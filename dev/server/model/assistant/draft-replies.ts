import { findLanguage, getTotalMinutes, scaleQuantity } from '@tamarindo/core';
import type { Brief } from '@tamarindo/server/assistant/brief';
import type { DescribeReply, DraftedRecipe } from '@tamarindo/server/assistant/reply-formats';
import { resolveWishes } from '@tamarindo/server/assistant/wishes';
import { findFood } from '@tamarindo/server/nutrition/index';
import type { WrittenIngredient } from '@tamarindo/server/writer/index';

import { SAMPLES } from '../../samples/index.ts';
import { adaptRecipe, describeChanges } from './adapt-recipe.ts';
import { translateAppText } from './app-texts.ts';
import { chooseSample, countSharedWords } from './choose-sample.ts';
import { splitWords } from './edit-recipe.ts';
import { parseWishes, removeExclusions } from './parse-wishes.ts';

const OFF_TOPIC =
  /^(who|what|when|where|why|how|write|tell|explain|translate|fix|help|hello|hi)\b|\b(weather|poem|joke|code|tax(es)?|homework|e-?mail|car)\b/;
const ABOUT_FOOD =
  /\b(cook|bake|make|eat|recipe|dish|meal|breakfast|lunch|dinner|supper|dessert|snack|hungry)/;
const NAMES_MEAT = /\b(beef|chicken|pork|lamb|bacon|salmon|fish|prawn|shrimp)/;
const NEAREST_SAMPLE_NOTE =
  'I’m the stand-in model and know only a few sample recipes, so this is the nearest one.';

interface SampleDraft {
  recipe: DraftedRecipe;
  isNamedDish: boolean;
  notes: string[];
}

export function scaleIngredient(ingredient: WrittenIngredient, factor: number): WrittenIngredient {
  const { quantity, unit, grams } = ingredient;
  return {
    ...ingredient,
    quantity: quantity && scaleQuantity(quantity, unit, factor),
    grams: grams && grams * factor,
  };
}

export function namesSample(text: string): boolean {
  return SAMPLES.some(({ pattern }) => pattern.test(text));
}

function isOffTopic(text: string): boolean {
  const namesFood = namesSample(text) || splitWords(text).some((word) => findFood(word));
  return OFF_TOPIC.test(text) && !ABOUT_FOOD.test(text) && !namesFood;
}

function draftFromSample(text: string, { standingWishes, language }: Brief): SampleDraft {
  const dishText = removeExclusions(text);
  const statedWishes = parseWishes(text);
  if (NAMES_MEAT.test(dishText)) statedWishes.liftedDiets = ['vegetarian', 'vegan'];
  const wishes = resolveWishes(standingWishes, statedWishes);

  const sample = chooseSample(dishText, wishes);
  const { recipe, changes } = adaptRecipe(sample.recipe, wishes);
  const servings = wishes.servings ?? recipe.servings;
  const ingredients = recipe.ingredients.map((row) =>
    scaleIngredient(row, servings / recipe.servings),
  );

  const notes = [describeChanges(changes)];
  if (getTotalMinutes(recipe) > (wishes.maxTotalMin ?? Infinity)) {
    notes.push(`It needs ${getTotalMinutes(recipe)} minutes, which is longer than you asked for.`);
  }
  if (findLanguage(language) !== 'en') notes.push('The stand-in model writes only English.');
  return {
    recipe: { ...recipe, servings, ingredients, wishes: statedWishes },
    isNamedDish: sample.pattern.test(dishText),
    notes: notes.filter(Boolean),
  };
}

export function buildDescribeReply(brief: Brief): DescribeReply {
  const text = translateAppText(brief.request ?? '');
  if (isOffTopic(text)) {
    const reply =
      'I’m only any good in the kitchen. Tell me a dish or a craving, and I’ll write the recipe.';
    return { kind: 'answer', recipe: null, reply };
  }
  const { recipe, isNamedDish, notes } = draftFromSample(text, brief);
  const opening = isNamedDish
    ? `Here’s your ${recipe.title.toLowerCase()} recipe.`
    : NEAREST_SAMPLE_NOTE;
  return { kind: 'new', recipe, reply: [opening, ...notes].join(' ') };
}

export function buildPantryReply(brief: Brief): DescribeReply {
  const { pantry = [] } = brief;
  const text = pantry.map(({ item }) => item.toLowerCase()).join(', ');
  const { recipe, notes } = draftFromSample(text, brief);
  const ingredients = recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    pantryItem:
      pantry.find(({ item }) => countSharedWords(item, ingredient.id) > 0)?.number ?? null,
  }));
  const usesEveryItem = pantry.every(({ number }) =>
    ingredients.some(({ pantryItem }) => pantryItem === number),
  );
  const opening = usesEveryItem ? 'This uses everything on your list.' : NEAREST_SAMPLE_NOTE;
  return { kind: 'new', recipe: { ...recipe, ingredients }, reply: [opening, ...notes].join(' ') };
}
