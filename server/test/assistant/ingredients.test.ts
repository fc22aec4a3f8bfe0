import { expect, it } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import {
  buildAssistantReply,
  buildWrittenIngredient,
  buildWrittenRecipe,
} from '../../../test/support/scripted-model-replies.ts';
import { readBrief, setUpAssistant } from './set-up-assistant.ts';

const { model, client } = await setUpAssistant();
const ALL_ITEMS_USED = { eggs: 1, spinach: 2, feta: 3 };

async function requestDraft(request = {}, pantryItemByFood = ALL_ITEMS_USED) {
  const ingredients = Object.entries(pantryItemByFood).map(([food, pantryItem]) =>
    buildWrittenIngredient(food, { pantryItem }),
  );
  model.setDefaultReply(buildAssistantReply({ recipe: buildWrittenRecipe({ ingredients }) }));
  return (
    await client.post('/assistant/ingredients', {
      ingredients: ['eggs', 'spinach', 'feta'],
      ...request,
    })
  ).body;
}

function listSentItems() {
  return readBrief(model.requests[0].body).pantry.map(({ item }) => item);
}

it.each([
  'eggs, spinach, feta',
  'eggs; spinach; feta',
  '• eggs\n• spinach\n• feta',
  'eggs、spinach，feta',
  'eggs,, spinach, Eggs, feta,',
])('sends %j as three items', async (text) => {
  await requestDraft({ ingredients: [text] });
  expect(listSentItems()).toEqual(['eggs', 'spinach', 'feta']);
});

it('does not split at a decimal comma', async () => {
  await requestDraft({ ingredients: ['1,5 kg Kartoffeln, Eier'] });
  expect(listSentItems()).toEqual(['1,5 kg Kartoffeln', 'Eier']);
});

it.each([0, 31])('refuses %i items', async (length) => {
  const ingredients = Array.from({ length }, (_, index) => `item ${index}`);
  expect((await requestDraft({ ingredients })).code).toBe('invalid_request');
});

it('starts the thread with the list', async () => {
  expect((await requestDraft()).draft.messages[0].text).toBe('eggs, spinach, feta');
});

it('marks what is neither on the list nor a pantry basic', async () => {
  const { draft } = await requestDraft(
    {},
    { ...ALL_ITEMS_USED, 'olive oil': null, 'truffle oil': null, 'bell pepper': null, leek: 9 },
  );
  expect(draft.ingredients.filter(({ toBuy }) => toBuy).map(({ name }) => name)).toEqual([
    'truffle oil',
    'bell pepper',
    'leek',
  ]);
});

it('asks for a repair when an item of a short list is unused', async () => {
  await requestDraft({}, { eggs: 1, spinach: 2 });
  expect(model.requests[1].body.messages.at(-1).content).toContain('pantryItem 3');
});

it('asks for a repair when there is much to buy', async () => {
  await requestDraft(
    {},
    { ...ALL_ITEMS_USED, leek: null, ham: null, cream: null, dill: null, peas: null },
  );
  expect(model.requests[1].body.messages.at(-1).content).toContain('buy 5 ingredients');
});

it('lets the model choose from a long list', async () => {
  await requestDraft({ ingredients: ['eggs, spinach, feta, jam, tuna, oats'] });
  expect(model.requests).toHaveLength(1);
});

it('enforces the diet pill', async () => {
  expect((await requestDraft({ wishes: { diets: ['vegan'] } })).code).toBe('wishes_not_met');
});

it('does not show the model a draft that comes with the request', async () => {
  await requestDraft({ draft: buildRecipe({ title: 'Hidden goulash' }) });
  expect(JSON.stringify(model.requests[0].body)).not.toContain('Hidden goulash');
});
