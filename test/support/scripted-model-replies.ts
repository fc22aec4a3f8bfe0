/** Builds an ingredient as the model writes it. `id` and `food` default to `name`. */
export function buildWrittenIngredient(name, overrides = {}) {
  return {
    id: name,
    name,
    quantity: 100,
    unit: 'g',
    note: null,
    group: null,
    food: name,
    grams: 100,
    tags: [],
    ...overrides,
  };
}

/** Builds a step that uses all of each ingredient in `usedIds`. */
export function buildWrittenStep(text, usedIds = [], overrides = {}) {
  const uses = usedIds.map((id) => ({ id, share: 1 }));
  return { text, label: null, durationSec: null, uses, ...overrides };
}

/**
 * Builds a recipe that passes the writer's checks. An ingredient may be given as its name, and
 * the default step uses every ingredient.
 */
export function buildWrittenRecipe({
  ingredients = ['white rice', 'carrot'],
  steps = undefined,
  ...overrides
} = {}) {
  const rows = ingredients.map((ingredient) =>
    typeof ingredient === 'string' ? buildWrittenIngredient(ingredient) : ingredient,
  );
  const usedIds = rows.map(({ id }) => id);
  const defaultSteps = [buildWrittenStep('Simmer everything until tender.', usedIds)];
  return {
    title: 'Rice pilaf',
    servings: 2,
    ingredients: rows,
    steps: (steps ?? defaultSteps).map((step, index) => ({ id: `s${index + 1}`, ...step })),
    description: 'A one-pot supper.',
    prepMin: 5,
    cookMin: 20,
    difficulty: 'easy',
    language: 'en',
    cover: { dish: 'rice-bowl', ingredients: ['carrot'] },
    nutrition: { kcal: 400, proteinG: 10, carbsG: 72, fatG: 8 },
    ...overrides,
  };
}

const NO_STATED_WISHES = {
  diets: [],
  excludedFoods: [],
  maxTotalMin: null,
  servings: null,
  liftedDiets: [],
  liftedFoods: [],
  liftsTimeLimit: false,
};

/** Builds a reply for any assistant route. `wishes` are those that the model reports. */
export function buildAssistantReply({
  kind = 'new',
  recipe = buildWrittenRecipe(),
  wishes = {},
  ...overrides
} = {}) {
  return {
    kind,
    recipe: recipe && { ...recipe, wishes: { ...NO_STATED_WISHES, ...wishes } },
    scaleToServings: null,
    outdatedPictures: [],
    reply: 'Here you go.',
    ...overrides,
  };
}
