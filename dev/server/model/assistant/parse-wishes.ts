import { type Diet, DIETS, LIMITS } from '@tamarindo/core';
import type { StatedWishes } from '@tamarindo/server/assistant/wishes';

const PATTERN_BY_DIET: Record<Diet, RegExp> = {
  vegetarian: /vegetarian|veggie|meat.?(free|less)|(no|without) meat/,
  vegan: /vegan|plant.based/,
  'gluten-free': /gluten.?free|(no|without) gluten/,
  'dairy-free': /(dairy|lactose).?free|(no|without) dairy/,
  'nut-free': /\bnut.?free|(no|without) nuts/,
};

// prettier-ignore
const NUMBER_WORDS = [
  'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve',
];
const NUMBER = String.raw`(\d+|${NUMBER_WORDS.join('|')})`;
const SERVINGS = new RegExp(
  String.raw`\b(?:for|serves?|feeds?) ${NUMBER}\b(?! min)|\b${NUMBER} (?:servings|portions|people)`,
);
const TIME_LIMIT = /(\d+)[ -]?min/;
const EXCLUSION =
  /\b(?:drop|remove|skip|leave out|no|without) (?:the |any )?([\p{L} -]+?)(?= (?:and|for|in|from|please)\b|[^\p{L} -]|$)/gu;

export function clampServings(servings: number): number {
  return Math.min(Math.max(Math.round(servings), LIMITS.minServings), LIMITS.maxServings);
}

function parseServings(text: string): number | null {
  const number = text.match(SERVINGS)?.slice(1).find(Boolean);
  return number ? clampServings(Number(number) || NUMBER_WORDS.indexOf(number) + 1) : null;
}

export function removeExclusions(text: string): string {
  return text.replace(EXCLUSION, '');
}

/** Reads the wishes in a lower-case English request. */
export function parseWishes(text: string): StatedWishes {
  return {
    diets: DIETS.filter((diet) => PATTERN_BY_DIET[diet].test(text)),
    excludedFoods: [...text.matchAll(EXCLUSION)].map(([, food = '']) =>
      food.slice(0, LIMITS.nameLength),
    ),
    maxTotalMin: Number(text.match(TIME_LIMIT)?.[1]) || null,
    servings: parseServings(text),
    liftedDiets: [],
    liftedFoods: [],
    liftsTimeLimit: false,
  };
}
