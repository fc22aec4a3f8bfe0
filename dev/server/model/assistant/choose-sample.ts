import { getTotalMinutes, type Wishes } from '@tamarindo/core';

import { type Sample, SAMPLES } from '../../samples/index.ts';
import { breaksDiets } from './adapt-recipe.ts';
import { splitWords } from './edit-recipe.ts';

const SCORES = { namedDish: 100, withinTime: 20, titleWord: 4, ingredientWord: 3, suitsDiets: 2 };
const IGNORED_WORDS = new Set(['a', 'and', 'with', 'of', 'g', 'kg', 'fresh', 'red']);

function listStems(text: string): string[] {
  return splitWords(text)
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => word.replace(/e?s$|e$/, ''));
}

export function countSharedWords(left: string, right: string): number {
  const rightStems = new Set(listStems(right));
  return listStems(left).filter((stem) => rightStems.has(stem)).length;
}

function scoreSample({ pattern, recipe }: Sample, text: string, wishes: Wishes): number {
  const foods = recipe.ingredients.map(({ food }) => food);
  return (
    SCORES.namedDish * Number(pattern.test(text)) +
    SCORES.withinTime * Number(getTotalMinutes(recipe) <= (wishes.maxTotalMin ?? Infinity)) +
    SCORES.titleWord * countSharedWords(text, recipe.title) +
    SCORES.ingredientWord * countSharedWords(text, foods.join(' ')) +
    SCORES.suitsDiets * Number(!foods.some((food) => breaksDiets(food, wishes.diets)))
  );
}

/** Returns the sample that is nearest to a lower-case English request. */
export function chooseSample(text: string, wishes: Wishes): Sample {
  const candidates = SAMPLES.map((sample) => ({
    sample,
    score: scoreSample(sample, text, wishes),
  }));
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    .sample;
}
