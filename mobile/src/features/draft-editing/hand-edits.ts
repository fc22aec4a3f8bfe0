import {
  assignPositions,
  type Ingredient,
  ingredientSchema,
  LIMITS,
  type RecipeContent,
  rescaleRecipe,
  type Step,
  stepSchema,
} from '@tamarindo/core';

type IngredientFields = Pick<Ingredient, 'id' | 'name' | 'quantity' | 'unit' | 'note'>;
type StepFields = Pick<Step, 'id' | 'text' | 'durationSec' | 'ingredients'>;

function upsertRow<Row extends { id: string; position: number }>(rows: Row[], row: Row): Row[] {
  const isNew = !rows.some(({ id }) => id === row.id);
  return assignPositions(
    isNew ? [...rows, row] : rows.map((other) => (other.id === row.id ? row : other)),
  );
}

function replaceIngredients(content: RecipeContent, ingredients: Ingredient[]): RecipeContent {
  return {
    ...content,
    ingredients,
    nutrition: content.nutrition && { ...content.nutrition, estimated: true },
  };
}

/** The weight follows a change of quantity. After any other change, the food table works it out. */
function scaleGrams(
  previous: Ingredient,
  { name, quantity, unit }: IngredientFields,
): number | null {
  const isSameMeasure = name === previous.name && unit === previous.unit;
  if (!isSameMeasure || previous.grams === null || !previous.quantity || !quantity) return null;
  return Math.min((previous.grams * quantity) / previous.quantity, LIMITS.quantity);
}

export function upsertIngredient(content: RecipeContent, fields: IngredientFields): RecipeContent {
  const { ingredients } = content;
  const previous = ingredients.find(({ id }) => id === fields.id);
  if (!previous) {
    const ingredient = ingredientSchema.parse({
      ...fields,
      position: 0,
      group: ingredients.at(-1)?.group,
    });
    return replaceIngredients(content, upsertRow(ingredients, ingredient));
  }

  const isSameFood = fields.name === previous.name;
  if (isSameFood && fields.quantity === previous.quantity && fields.unit === previous.unit) {
    return { ...content, ingredients: upsertRow(ingredients, { ...previous, ...fields }) };
  }
  return replaceIngredients(
    content,
    upsertRow(ingredients, {
      ...previous,
      ...fields,
      food: isSameFood ? previous.food : null,
      grams: scaleGrams(previous, fields),
      // The evidence was for the previous amount.
      evidence: null,
    }),
  );
}

export function removeIngredient(content: RecipeContent, ingredientId: string): RecipeContent {
  const steps = content.steps.map((step) => ({
    ...step,
    ingredients: step.ingredients.filter((use) => use.ingredientId !== ingredientId),
  }));
  const ingredients = assignPositions(content.ingredients.filter(({ id }) => id !== ingredientId));
  return replaceIngredients({ ...content, steps }, ingredients);
}

export function upsertStep(content: RecipeContent, fields: StepFields): RecipeContent {
  const previous = content.steps.find(({ id }) => id === fields.id);
  const label = previous?.text === fields.text ? previous.label : null;
  const step = stepSchema.parse({ position: 0, ...previous, ...fields, label });
  return { ...content, steps: upsertRow(content.steps, step) };
}

export function removeStep(content: RecipeContent, stepId: string): RecipeContent {
  return { ...content, steps: assignPositions(content.steps.filter(({ id }) => id !== stepId)) };
}

/** Changes the servings. Without `scalesAmounts`, the same food is divided into other portions. */
export function changeServings(
  content: RecipeContent,
  servings: number,
  scalesAmounts: boolean,
): RecipeContent {
  if (servings === content.servings) return content;
  if (scalesAmounts) return rescaleRecipe(content, servings);
  return replaceIngredients({ ...content, servings }, content.ingredients);
}
