import type { Recipe } from '@tamarindo/core';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const LETTER_FOLDS: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', '’': "'" };

const searchTexts = new WeakMap<Recipe, string>();

/** Removes differences of case, accent, character width and kana script. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßœæø’]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

function getSearchText(recipe: Recipe): string {
  const text =
    searchTexts.get(recipe) ??
    foldText([recipe.title, ...recipe.ingredients.map(({ name }) => name)].join('\n'));
  searchTexts.set(recipe, text);
  return text;
}

/** Returns the recipes whose title and ingredients contain every word of `query`. */
export function searchRecipes(recipes: Recipe[], query: string): Recipe[] {
  const words = foldText(query)
    .split(/[\s,、]+/)
    .filter(Boolean);
  if (words.length === 0) return recipes;
  return recipes.filter((recipe) => words.every((word) => getSearchText(recipe).includes(word)));
}
