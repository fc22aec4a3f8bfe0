import { findFood } from '@tamarindo/server/nutrition/index';
import type { WrittenIngredient, WrittenRecipe } from '@tamarindo/server/writer/index';

const ARTICLE = '(?:half |the |remaining |plenty of )*';

export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}+/gu) ?? [];
}

/** The word that prose uses for an ingredient: "beef" for "minced beef", "stock" for "beef stock". */
function getShortName(name: string): string {
  const words = splitWords(name).filter(
    (word) => !/^(breast|thigh|fillet|seed|powder)s?$/.test(word),
  );
  return words.findLast((word) => findFood(word)) ?? words.at(-1) ?? '';
}

/** Builds the source of a pattern that matches the full or the short name, in either number. */
function buildMentionSource(name: string): string {
  const spellings = [splitWords(name).join('.'), getShortName(name)].filter(Boolean);
  return String.raw`\b(?:${spellings.map((spelling) => spelling.replace(/e?s$/, '')).join('|')})(?:e?s|e)?\b`;
}

function rewriteTexts(recipe: WrittenRecipe, rewrite: (text: string) => string): WrittenRecipe {
  const rewriteSentence = (text: string): string =>
    rewrite(text)
      .trim()
      .replace(/^./, (letter) => letter.toUpperCase()) || text;
  return {
    ...recipe,
    title: rewriteSentence(recipe.title),
    description: rewriteSentence(recipe.description),
    steps: recipe.steps.map((step) => ({
      ...step,
      text: rewriteSentence(step.text),
      label: step.label && rewriteSentence(step.label),
    })),
  };
}

export function replaceIngredient(
  recipe: WrittenRecipe,
  ingredient: WrittenIngredient,
  name: string,
): WrittenRecipe {
  // "Add the stock" stays true when one stock replaces another, and so do its amount and note.
  const isSameKind = splitWords(name).includes(getShortName(ingredient.name));
  const isWeighed = !isSameKind && ingredient.unit === null && ingredient.grams !== null;
  const substitute = {
    ...ingredient,
    ...(isWeighed && { quantity: ingredient.grams, unit: 'g' }),
    name,
    food: name,
    note: isSameKind ? ingredient.note : null,
  };
  const ingredients = recipe.ingredients.map((row) =>
    row.id === ingredient.id ? substitute : row,
  );
  if (isSameKind) return { ...recipe, ingredients };

  const mention = new RegExp(`${buildMentionSource(ingredient.name)}(?! stock| broth)`, 'giu');
  const proseName = name.replace(/^cooked /, '');
  const title = recipe.title.replace(mention, proseName.replace(/s$/, ''));
  return rewriteTexts({ ...recipe, title, ingredients }, (text) =>
    text.replace(mention, proseName),
  );
}

/** Removes `ingredient`, its mentions, and any untimed step that handles nothing else. */
export function removeIngredient(
  recipe: WrittenRecipe,
  { id, name }: WrittenIngredient,
): WrittenRecipe {
  const mention = buildMentionSource(name);
  const isMentionedIn = (text: string | null): boolean =>
    new RegExp(mention, 'iu').test(text ?? '');
  const listPositions = [
    `, ${ARTICLE}${mention}(?=, | and )`,
    `${mention}(?:, | and )(?:the )?(?=(?:${recipe.ingredients.map((row) => buildMentionSource(row.name)).join('|')}))`,
    ` (?:and|with) ${ARTICLE}${mention}`,
    `^${mention}(?: and)? `,
  ];
  const steps = recipe.steps
    .filter(({ uses, durationSec }) => durationSec || uses.length !== 1 || uses[0]?.id !== id)
    .map((step) => ({
      ...step,
      label: isMentionedIn(step.label) ? null : step.label,
      uses: step.uses.filter((use) => use.id !== id),
    }));
  const ingredients = recipe.ingredients.filter((row) => row.id !== id);
  const description = isMentionedIn(recipe.description) ? '' : recipe.description;
  return rewriteTexts({ ...recipe, ingredients, steps, description }, (text) =>
    text.replace(new RegExp(listPositions.join('|'), 'giu'), ''),
  );
}
