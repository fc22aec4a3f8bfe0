import { calculateNutrition } from '@tamarindo/server/nutrition/index';
import type { WrittenIngredient, WrittenRecipe, WrittenStep } from '@tamarindo/server/writer/index';

const BRACKETED_ID = /\[([^\]]+)\]/g;

/**
 * `text` is "name" or "name, note". Its bracketed part, else the whole name, is the id.
 * `grams` defaults to `quantity`, which suits g and ml.
 */
type IngredientLine = [quantity: number | null, unit: string | null, text: string, grams?: number];

/** `text` brackets the ids that the step uses. Steps that bracket the same id share it equally. */
type StepLine = [label: string, text: string, durationMin?: number];

interface SampleDefinition extends Pick<
  WrittenRecipe,
  'title' | 'description' | 'servings' | 'prepMin' | 'cookMin' | 'cover'
> {
  /** Matches the requests that name this dish. */
  pattern: RegExp;
  difficulty?: WrittenRecipe['difficulty'];
  /** One list, or a list for each group heading. */
  ingredients: IngredientLine[] | Record<string, IngredientLine[]>;
  steps: StepLine[];
}

export interface Sample {
  pattern: RegExp;
  recipe: WrittenRecipe;
}

function findIds(text: string): string[] {
  return [...text.matchAll(BRACKETED_ID)].map(([, id = '']) => id);
}

function buildIngredient(
  [quantity, unit, text, grams]: IngredientLine,
  group: string | null,
): WrittenIngredient {
  const [name = '', note = null] = text.replace(BRACKETED_ID, '$1').split(', ');
  const id = findIds(text)[0] ?? name;
  return {
    id,
    name,
    quantity,
    unit,
    note,
    group,
    food: name.toLowerCase(),
    grams: grams ?? quantity,
    tags: [],
  };
}

function buildSteps(lines: StepLine[]): WrittenStep[] {
  const usedIds = lines.flatMap(([, text]) => findIds(text));
  return lines.map(([label, text, durationMin], index) => ({
    id: `s${index + 1}`,
    text: text.replace(BRACKETED_ID, '$1'),
    label,
    durationSec: durationMin ? durationMin * 60 : null,
    uses: findIds(text).map((id) => ({
      id,
      share: 1 / usedIds.filter((usedId) => usedId === id).length,
    })),
  }));
}

/** Expands a compact definition into a recipe as the model would write it. */
export function defineSample(definition: SampleDefinition): Sample {
  const { pattern, title, servings, ingredients: lines, steps, ...otherFields } = definition;
  const ingredients = Array.isArray(lines)
    ? lines.map((line) => buildIngredient(line, null))
    : Object.entries(lines).flatMap(([group, groupLines]) =>
        groupLines.map((line) => buildIngredient(line, group)),
      );
  const {
    kcal = 0,
    proteinG = 0,
    carbsG = 0,
    fatG = 0,
  } = calculateNutrition({ servings, ingredients }) ?? {};
  return {
    pattern,
    recipe: {
      title,
      servings,
      ingredients,
      steps: buildSteps(steps),
      difficulty: 'easy',
      ...otherFields,
      language: 'en',
      nutrition: { kcal, proteinG, carbsG, fatG },
    },
  };
}
