import { describe, expect, it } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import {
  buildAssistantReply,
  buildWrittenRecipe,
} from '../../../test/support/scripted-model-replies.ts';
import { readBrief, setUpAssistant } from './set-up-assistant.ts';

const { model, client } = await setUpAssistant();
const BEEF_RECIPE = buildWrittenRecipe({ ingredients: ['beef'] });

async function describeDish(request = {}, reply = {}) {
  model.setDefaultReply(buildAssistantReply(reply));
  return (await client.post('/assistant/describe', { prompt: 'a pilaf', ...request })).body;
}

it('returns a whole draft for the user', async () => {
  expect(await describeDish()).toMatchObject({
    kind: 'new',
    reply: 'Here you go.',
    draft: {
      ownerId: client.user.id,
      title: 'Rice pilaf',
      origin: 'generated',
      status: 'draft',
      draftVersion: 1,
      cover: { dish: 'rice-bowl', ingredients: ['carrot'] },
      nutrition: { kcal: 400, source: 'ai', estimated: false },
      messages: [
        { role: 'user', text: 'a pilaf', draftVersion: 1 },
        { role: 'assistant', text: 'Here you go.', draftVersion: 1 },
      ],
    },
  });
});

it("links steps to the draft's own ingredient ids", async () => {
  const { draft } = await describeDish();
  expect(draft.steps[0].ingredients).toEqual(
    draft.ingredients.map(({ id }) => ({ ingredientId: id, share: 1 })),
  );
});

it('stores nothing', async () => {
  const { draft } = await describeDish();
  const { recipes } = (await client.get('/recipes')).body;
  expect(recipes.map(({ id }) => id)).not.toContain(draft.id);
});

it('returns a draft that can be synced as it is', async () => {
  const { draft } = await describeDish();
  expect((await client.put(`/recipes/${draft.id}`, draft)).body).toEqual(draft);
});

it('answers a request that is not about food without a draft', async () => {
  const response = await describeDish({ draft: buildRecipe() }, { kind: 'answer', recipe: null });
  expect(response).toMatchObject({ kind: 'answer', draft: null, reply: 'Here you go.' });
});

it('does not show the model a draft that comes with the request', async () => {
  await describeDish({ draft: buildRecipe({ title: 'Hidden goulash' }) });
  expect(JSON.stringify(model.requests[0].body)).not.toContain('Hidden goulash');
});

describe('the prompt', () => {
  it.each(['👩‍🍳', '麺'])('may be 500 times %s', async (character) => {
    const prompt = character.repeat(500);
    await describeDish({ prompt });
    expect(readBrief(model.requests[0].body).request).toBe(prompt);
  });

  it.each([
    ['only spaces', ' \u3000\n'],
    ['501 characters', 'a'.repeat(501)],
  ])('is refused with %s, before any paid call', async (_name, prompt) => {
    expect((await describeDish({ prompt })).code).toBe('invalid_request');
    expect(model.requests).toEqual([]);
  });
});

it.each([
  [{}, { language: 'en', region: null, measures: 'metric' }],
  [{ language: 'en-US' }, { region: 'US', measures: 'us' }],
  [
    { language: 'es', region: 'US' },
    { language: 'es', measures: 'us' },
  ],
  [{ language: 'en-US', region: 'DE' }, { measures: 'metric' }],
  [{ language: 'zh-Hans-CN' }, { region: 'CN' }],
])('briefs the model for %o with %o', async (request, expected) => {
  await describeDish(request);
  expect(readBrief(model.requests[0].body)).toMatchObject(expected);
});

describe('wishes', () => {
  const request = { wishes: { diets: ['vegetarian'], maxTotalMin: 15, servings: 4 } };

  it('from the pills are sent to the model', async () => {
    await describeDish(request);
    expect(readBrief(model.requests[0].body).standingWishes).toMatchObject(request.wishes);
  });

  it('from the pills are enforced when the model ignores them', async () => {
    expect((await describeDish(request, { recipe: BEEF_RECIPE })).code).toBe('wishes_not_met');
  });

  it('in the typed words beat the pills', async () => {
    const wishes = { liftedDiets: ['vegetarian'], maxTotalMin: 90, servings: 2 };
    const { draft } = await describeDish(request, { recipe: BEEF_RECIPE, wishes });
    expect(draft.wishes).toEqual({ diets: [], excludedFoods: [], maxTotalMin: 90, servings: 2 });
  });

  it('from the pills and the words are stored together', async () => {
    const { draft } = await describeDish(request, { wishes: { excludedFoods: ['Cilantro'] } });
    expect(draft.wishes).toEqual({ ...request.wishes, excludedFoods: ['cilantro'] });
  });

  it.each([
    { diets: ['nut-free'] },
    { excludedFoods: ['cashews'] },
    { excludedFoods: ['seafood'] },
  ])('such as %o add a reminder to check the labels', async (wishes) => {
    expect((await describeDish({ language: 'de' }, { wishes })).reply).toContain(
      'Prüfe die Etiketten',
    );
  });

  it.each([{ diets: ['vegetarian'] }, { excludedFoods: ['cilantro'] }])(
    'such as %o add no reminder',
    async (wishes) => {
      expect((await describeDish({}, { wishes })).reply).toBe('Here you go.');
    },
  );
});
