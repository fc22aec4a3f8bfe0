import { randomUUID } from 'node:crypto';

import { DIETS, getTotalMinutes, LANGUAGES, NO_WISHES, recipeSchema } from '@tamarindo/core';
import { createChatModel } from '@tamarindo/server/ai/index';
import { respondToMessage } from '@tamarindo/server/assistant/chat/respond-to-message';
import { draftFromDescription } from '@tamarindo/server/assistant/draft-from-description';
import { draftFromIngredients } from '@tamarindo/server/assistant/draft-from-ingredients';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { createApiClient } from '../../../test/support/api-client.ts';
import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startModelStandIn } from '../../server/model/index.ts';
import { buildSampleRecipes } from '../../server/samples/index.ts';

const standIn = await startModelStandIn();
afterAll(() => standIn.close());

const chatModel = createChatModel({
  baseUrl: standIn.baseUrl,
  apiKey: 'test-key',
  model: 'gpt-6-luna',
});
const call = { chatModel, user: { id: randomUUID(), locale: 'en' } };
const sampleRecipes = buildSampleRecipes(call.user.id);
const chilli = sampleRecipes.find(({ title }) => title === 'Beef chilli');

function describeDish(prompt, wishes = {}) {
  return draftFromDescription(call, { prompt, wishes: { ...NO_WISHES, ...wishes } });
}

function sendMessage(message, draft = chilli) {
  return respondToMessage(call, { message, draft });
}

function getRecipeText({ title, description, ingredients, steps }) {
  return [
    title,
    description,
    ...ingredients.map(({ name }) => name),
    ...steps.map(({ text }) => text),
  ].join('\n');
}

describe('the protocol', () => {
  it('lists the default model', async () => {
    expect((await chatModel.getStatus()).exists).toBe(true);
  });

  it('sends a plain completion when no stream is requested', async () => {
    const request = { model: 'gpt-6-luna', messages: [{ role: 'user', content: 'ping' }] };
    const { body } = await createApiClient(standIn.baseUrl).post('/v1/chat/completions', request);
    expect(body).toMatchObject({ object: 'chat.completion', choices: [{ finish_reason: 'stop' }] });
  });
});

describe('drafting', () => {
  it('turns "eggs, spinach, feta" into a frittata with a 60-second step', async () => {
    const { draft } = await draftFromIngredients(call, {
      ingredients: ['eggs', 'spinach', 'feta'],
    });
    expect(draft.title).toBe('Spinach and feta frittata');
    expect(draft.steps.map(({ durationSec }) => durationSec)).toContain(60);
  });

  it.each(sampleRecipes)('finds $title by its name', async ({ title }) => {
    expect((await describeDish(title)).draft.title).toBe(title);
  });

  it.each(['moussaka', 'what can I cook tonight?', '김치찌개'])(
    'says that "%s" gets the nearest sample',
    async (prompt) => {
      expect(await describeDish(prompt)).toMatchObject({
        kind: 'new',
        reply: expect.stringContaining('nearest'),
      });
    },
  );

  it.each(['What is the capital of France?', 'write me a poem', 'do my taxes'])(
    'answers "%s" without a draft',
    async (prompt) => {
      expect(await describeDish(prompt)).toMatchObject({ kind: 'answer', draft: null });
    },
  );

  it.each([15, 30, 60])(
    'picks a dish within %i minutes for an open request',
    async (maxTotalMin) => {
      const { draft } = await describeDish('something with tomatoes', { maxTotalMin });
      expect(getTotalMinutes(draft)).toBeLessThanOrEqual(maxTotalMin);
    },
  );

  it('lets typed beef beat the vegetarian pill', async () => {
    expect((await describeDish('beef chilli', { diets: ['vegetarian'] })).draft.title).toBe(
      'Beef chilli',
    );
  });

  it('yields a draft for any dish with any pills', async () => {
    const titles = fc.constantFrom(
      ...sampleRecipes.map(({ title }) => title),
      'tacos',
      'noodle soup',
    );
    const pills = fc.record({
      diets: fc.subarray([...DIETS]),
      maxTotalMin: fc.constantFrom(null, 15, 30, 60),
      servings: fc.integer({ min: 1, max: 50 }),
    });
    const property = fc.asyncProperty(titles, pills, async (title, wishes) => {
      const { draft } = await describeDish(title, wishes);
      expect(recipeSchema.parse(draft).servings).toBe(wishes.servings);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe.each(LANGUAGES)('the texts of the app in %s', async (language) => {
  const { prompts } = await import(
    `../../../mobile/src/shared/i18n/locales/${language}/prompts.ts`
  );

  it.each([
    ['noodleSoup', /noodle soup/],
    ['tacos', /tacos/],
    ['salad', /salad/],
    ['lemonCake', /Lemon cake/],
  ])('give the dish of the %s idea', async (idea, title) => {
    expect((await describeDish(prompts.ideas[idea])).draft.title).toMatch(title);
  });

  it.each([
    ['vegetarian', { draft: { wishes: { diets: ['vegetarian'] } } }],
    ['vegan', { draft: { wishes: { diets: ['vegan'] } } }],
    ['glutenFree', { draft: { wishes: { diets: ['gluten-free'] } } }],
    ['double', { draft: { servings: 8 } }],
    ['lessSpicy', { reply: 'I halved the chilli powder.' }],
    ['freeze', { kind: 'answer', reply: expect.stringContaining('freeze well') }],
  ])('carry out the %s suggestion', async (suggestion, expected) => {
    expect(await sendMessage(prompts.suggestions[suggestion])).toMatchObject(expected);
  });
});

describe('chat', () => {
  it('leaves no mention of beef in a vegetarian version', async () => {
    expect(getRecipeText((await sendMessage('make it vegetarian')).draft)).not.toMatch(/beef/i);
  });

  it.each([
    ['double the portions', 8],
    ['for 6', 6],
    ['make it for two', 2],
  ])('rescales for "%s"', async (message, servings) => {
    expect(await sendMessage(message)).toMatchObject({ kind: 'edit', draft: { servings } });
  });

  it.each(['drop the cumin', 'Remove the cumin.', 'no cumin please', 'without the cumin'])(
    'removes the ingredient for "%s"',
    async (message) => {
      expect(getRecipeText((await sendMessage(message)).draft)).not.toContain('cumin');
    },
  );

  it.each(['a lemon cake', 'now a lemon cake', 'lemon cake', 'a vegan lemon cake for 6'])(
    'starts a new recipe for "%s"',
    async (message) => {
      expect(await sendMessage(message)).toMatchObject({
        kind: 'new',
        draft: { title: 'Lemon cake' },
      });
    },
  );

  it.each(sampleRecipes)('adapts $title to every diet at once', async (recipe) => {
    expect((await sendMessage(DIETS.join(', '), recipe)).draft.wishes.diets).toEqual(DIETS);
  });

  it('edits a hand-written draft without foods or steps', async () => {
    const handWrittenDraft = buildRecipe({
      ingredients: [{ name: 'Bacon' }, { name: 'peas' }],
      steps: [],
    });
    const { draft } = await sendMessage('make it vegetarian', handWrittenDraft);
    expect(draft.ingredients).toMatchObject([{ name: 'smoked tofu' }, { name: 'peas' }]);
  });

  it('answers when the draft is empty', async () => {
    const emptyDraft = buildRecipe({ ingredients: [], steps: [] });
    expect((await sendMessage('make it vegan', emptyDraft)).kind).toBe('answer');
  });
});
