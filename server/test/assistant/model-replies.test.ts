import { describe, expect, it } from 'vitest';

import {
  respondWith,
  respondWithBrokenStream,
  respondWithError,
  respondWithRefusal,
} from '../../../test/support/scripted-model.ts';
import {
  buildAssistantReply,
  buildWrittenIngredient,
  buildWrittenRecipe,
  buildWrittenStep,
} from '../../../test/support/scripted-model-replies.ts';
import { setUpAssistant } from './set-up-assistant.ts';

const { model, client } = await setUpAssistant();

function buildReply(recipeOverrides = {}, wishes = {}) {
  return buildAssistantReply({ recipe: buildWrittenRecipe(recipeOverrides), wishes });
}

async function requestDraft(...replies) {
  model.queueReplies(...replies);
  return (await client.post('/assistant/describe', { prompt: 'a pilaf' })).body;
}

const VEGETARIAN = { diets: ['vegetarian'] };
const NEGATIVE_AMOUNT = buildWrittenIngredient('rice', { quantity: -1 });

// prettier-ignore
describe.each([
  ['no steps', buildReply({ steps: [] }), 'ai_invalid_reply'],
  ['no ingredients', buildReply({ ingredients: [] }), 'ai_invalid_reply'],
  ['no recipe', buildAssistantReply({ recipe: null }), 'ai_invalid_reply'],
  ['0 servings', buildReply({ servings: 0 }), 'ai_invalid_reply'],
  ['200 servings', buildReply({ servings: 200 }), 'ai_invalid_reply'],
  ['a negative amount', buildReply({ ingredients: [NEGATIVE_AMOUNT] }), 'ai_invalid_reply'],
  ['a step of 1,500 characters', buildReply({ steps: [buildWrittenStep('a'.repeat(1500))] }), 'ai_invalid_reply'],
  ['prose in place of JSON', 'Sure! First, rinse the rice.', 'ai_invalid_reply'],
  ['its end cut off', respondWith('{"kind":"new","rec', { finishReason: 'length' }), 'ai_invalid_reply'],
  ['all tokens spent on reasoning', respondWith('', { finishReason: 'length' }), 'ai_invalid_reply'],
  ['an error inside HTTP 200', respondWithError(200), 'ai_unavailable'],
  ['a stream that just stops', respondWithBrokenStream('{"kind"'), 'ai_unavailable'],
  ...['chicken stock', 'gelatine', 'anchovies', 'fish sauce'].map((food) =>
    [`${food} for a vegetarian`, buildReply({ ingredients: [food] }, VEGETARIAN), 'wishes_not_met']),
  ['a hidden excluded food', buildReply({ ingredients: ['tahini'] }, { excludedFoods: ['sesame'] }), 'wishes_not_met'],
])('a reply with %s', (_name, faultyReply, code) => {
  it('is replaced by a valid second reply', async () => {
    const { draft } = await requestDraft(faultyReply, buildReply({ title: 'Second' }));
    expect(draft.title).toBe('Second');
  });

  it(`gives ${code} if the second reply is no better`, async () => {
    expect((await requestDraft(faultyReply, faultyReply)).code).toBe(code);
    expect(model.requests).toHaveLength(2);
  });
});

it('a refusal gives ai_refused without a retry', async () => {
  expect((await requestDraft(respondWithRefusal())).code).toBe('ai_refused');
  expect(model.requests).toHaveLength(1);
});

describe('the repair round', () => {
  const meatReply = buildReply({ ingredients: ['chicken stock'] }, VEGETARIAN);

  it('shows the model its reply and the fault', async () => {
    await requestDraft(meatReply, buildReply());
    expect(model.requests[1].body.messages.slice(2)).toEqual([
      { role: 'assistant', content: JSON.stringify(meatReply) },
      { role: 'user', content: expect.stringContaining('(chicken stock) is not vegetarian') },
    ]);
  });

  it('cannot be passed by dropping the wish', async () => {
    const response = await requestDraft(meatReply, buildReply({ ingredients: ['chicken stock'] }));
    expect(response.code).toBe('wishes_not_met');
  });
});

describe('a minor fault', () => {
  const steps = [buildWrittenStep('Boil the rice.', ['rice', 'saffron'])];
  const faultyReply = buildReply({ title: 'First', ingredients: ['rice'], steps });

  it('is repaired', async () => {
    expect((await requestDraft(faultyReply, buildReply({ title: 'Second' }))).draft.title).toBe(
      'Second',
    );
  });

  it.each([
    ['changes nothing', faultyReply],
    ['is invalid', buildReply({ steps: [] })],
    ['withdraws the recipe', buildAssistantReply({ kind: 'answer', recipe: null })],
    ['fails', respondWithError(402)],
  ])('does not cost the recipe when the repair %s', async (_name, repair) => {
    expect((await requestDraft(faultyReply, repair)).draft.title).toBe('First');
  });

  it('never leaves a link to an ingredient that does not exist', async () => {
    const { draft } = await requestDraft(faultyReply, faultyReply);
    expect(draft.steps[0].ingredients).toEqual([
      { ingredientId: draft.ingredients[0].id, share: 1 },
    ]);
  });
});

describe('without a repair round', () => {
  it('"1 cup (240 ml) milk" in two rows becomes one ingredient', async () => {
    const ingredients = [
      buildWrittenIngredient('milk', { quantity: 1, unit: 'cups', grams: 245 }),
      buildWrittenIngredient('milk', { id: 'milk-ml', quantity: 240, unit: 'ml', grams: 240 }),
    ];
    const { draft } = await requestDraft(buildReply({ ingredients }));
    expect(draft.ingredients).toMatchObject([{ name: 'milk', quantity: 1, unit: 'cup' }]);
    expect(model.requests).toHaveLength(1);
  });

  it('a quantity of 0 becomes "to taste"', async () => {
    const salt = buildWrittenIngredient('salt', { quantity: 0, unit: '', grams: 0 });
    const { draft } = await requestDraft(buildReply({ ingredients: ['rice', salt] }));
    expect(draft.ingredients[1]).toMatchObject({ quantity: null, unit: null });
  });

  it('a code fence around the JSON is ignored', async () => {
    const fencedReply = ['```json', JSON.stringify(buildReply()), '```'].join('\n');
    expect((await requestDraft(fencedReply)).kind).toBe('new');
  });

  it('an empty reply text is replaced by the title', async () => {
    expect((await requestDraft(buildAssistantReply({ reply: '' }))).reply).toBe('Rice pilaf');
  });
});

describe('900 kcal with macros worth 400', () => {
  const nutrition = { kcal: 900, proteinG: 10, carbsG: 72, fatG: 8 };

  it('is worked out again from the food table', async () => {
    const { draft } = await requestDraft(buildReply({ ingredients: ['sugar'], nutrition }));
    expect(draft.nutrition).toMatchObject({ kcal: 194, source: 'dataSource', estimated: false });
  });

  it('is marked as estimated if the table lacks the food', async () => {
    const { draft } = await requestDraft(buildReply({ ingredients: ['hakarl'], nutrition }));
    expect(draft.nutrition).toMatchObject({ kcal: 900, source: 'ai', estimated: true });
  });
});
