import { randomUUID } from 'node:crypto';

import { LIMITS, rescaleRecipe } from '@tamarindo/core';
import { describe, expect, it } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { respondWith } from '../../../test/support/scripted-model.ts';
import {
  buildAssistantReply,
  buildWrittenIngredient,
  buildWrittenRecipe,
  buildWrittenStep,
} from '../../../test/support/scripted-model-replies.ts';
import { readBrief, setUpAssistant } from './set-up-assistant.ts';

const { model, client } = await setUpAssistant();
const ANSWER = buildAssistantReply({ kind: 'answer', recipe: null, reply: 'Yes, for a month.' });
const VEGETARIAN = { diets: ['vegetarian'] };

function buildImportedDraft(overrides = {}) {
  const buildImageUrl = () => `https://example.com/pictures/${randomUUID()}`;
  const ingredients = Object.entries({ rice: 125, beef: 300, cumin: 2 }).map(([name, grams]) => ({
    id: randomUUID(),
    name,
    food: name,
    quantity: grams,
    unit: 'g',
    grams,
    evidence: { source: 'caption', quote: `${grams} g ${name}` },
  }));
  const steps = ingredients.map(({ id, name }) => ({
    text: `Cook the ${name}.`,
    imageUrl: buildImageUrl(),
    ingredients: [{ ingredientId: id, share: 1 }],
  }));
  return buildRecipe({
    ownerId: client.user.id,
    title: 'Beef and rice',
    origin: 'imported',
    status: 'draft',
    creatorHandle: 'some.cook',
    originalId: randomUUID(),
    imageUrl: buildImageUrl(),
    ingredients,
    steps,
    ...overrides,
  });
}

function buildMessages(length) {
  return Array.from({ length }, (_, index) => ({ role: 'user', text: `Message ${index}` }));
}

async function sendMessage(draft, reply) {
  model.setDefaultReply(reply);
  return (await client.post('/assistant/chat', { message: 'a request', draft })).body;
}

/** Scripts a model that copies the draft in its brief, after `changeRecipe` has mutated it. */
function requestEdit(draft, changeRecipe = () => {}, replyOverrides = {}) {
  return sendMessage(draft, (request, response) => {
    const recipe = readBrief(request).draft;
    recipe.ingredients = recipe.ingredients.map((row) => ({
      ...row,
      food: row.food || row.name,
      tags: [],
    }));
    changeRecipe(recipe);
    return respondWith(buildAssistantReply({ kind: 'edit', recipe, ...replyOverrides }))(
      request,
      response,
    );
  });
}

function replaceFood(index, name) {
  return (recipe) => {
    Object.assign(recipe.ingredients[index], { name, food: name });
    recipe.steps[index].text = `Cook the ${name}.`;
  };
}

const original = buildImportedDraft();

describe('the model is sent', () => {
  it('the visible draft and no other', async () => {
    const storedDrafts = [
      { ...original, title: 'Stored version' },
      buildImportedDraft({ title: 'Stored goulash' }),
    ];
    for (const stored of storedDrafts) {
      expect((await client.put(`/recipes/${stored.id}`, stored)).status).toBe(200);
    }
    await sendMessage(original, ANSWER);
    expect(readBrief(model.requests[0].body).draft.title).toBe('Beef and rice');
    expect(JSON.stringify(model.requests)).not.toContain('Stored');
  });

  it('no draft when none is visible, even right after a call with one', async () => {
    await sendMessage(original, ANSWER);
    await sendMessage(null, ANSWER);
    expect(readBrief(model.requests[1].body)).toMatchObject({ draft: null, conversation: [] });
  });

  it('the latest twelve messages', async () => {
    const messages = buildMessages(20);
    await sendMessage(buildImportedDraft({ messages }), ANSWER);
    expect(readBrief(model.requests[0].body).conversation).toEqual(messages.slice(-12));
  });

  it('no stored ids, addresses or handles', async () => {
    await sendMessage(original, ANSWER);
    expect(model.requests[0].body.messages[1].content).not.toMatch(
      /[0-9a-f]{8}-|example\.com|some\.cook/,
    );
  });
});

describe('a question', () => {
  it('only extends the thread', async () => {
    expect(await sendMessage(original, ANSWER)).toMatchObject({
      kind: 'answer',
      draft: { ...original, messages: [{ text: 'a request' }, { text: 'Yes, for a month.' }] },
    });
  });

  it('drops the oldest messages of a full thread', async () => {
    const messages = buildMessages(LIMITS.messageCount);
    const { draft } = await sendMessage(buildImportedDraft({ messages }), ANSWER);
    expect(draft.messages).toHaveLength(LIMITS.messageCount);
    expect(draft.messages[0].text).toBe('Message 2');
  });
});

describe('an edit', () => {
  it('keeps everything that did not change', async () => {
    const { draft } = await requestEdit(original, (recipe) => (recipe.title = 'Supper'));
    expect(draft).toEqual({
      ...original,
      title: 'Supper',
      draftVersion: 2,
      messages: expect.any(Array),
      updatedAt: expect.any(String),
    });
  });

  it('is stamped later than a draft from a fast clock', async () => {
    const updatedAt = new Date(Date.now() + 3_600_000).toISOString();
    const { draft } = await requestEdit({ ...original, updatedAt });
    expect(Date.parse(draft.updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
  });

  it.each([{ draftVersion: 2 ** 31 - 1 }, { updatedAt: '9999-12-31T23:59:59.999Z' }])(
    'is refused for a draft with %o, which has no next version',
    async (fields) => {
      expect((await requestEdit({ ...original, ...fields })).code).toBe('invalid_request');
    },
  );

  it('of an amount keeps the id and loses the evidence', async () => {
    const { draft } = await requestEdit(original, (recipe) => (recipe.ingredients[2].quantity = 4));
    expect(draft.ingredients[2]).toMatchObject({ id: original.ingredients[2].id, evidence: null });
  });

  it('gives a substitute a new id and no evidence', async () => {
    const { draft } = await requestEdit(original, replaceFood(1, 'tofu'));
    expect(draft.ingredients[1].id).not.toBe(original.ingredients[1].id);
    expect(draft.ingredients[1].evidence).toBeNull();
  });

  it('keeps the id of a reworded step', async () => {
    const { draft } = await requestEdit(original, replaceFood(1, 'tofu'));
    expect(draft.steps[1]).toMatchObject({ id: original.steps[1].id, text: 'Cook the tofu.' });
  });

  it('keeps steps that the model renumbered', async () => {
    const { draft } = await requestEdit(original, (recipe) => {
      const steps = [buildWrittenStep('Heat the pan.'), ...recipe.steps];
      recipe.steps = steps.map((step, index) => ({ ...step, id: `s${index + 1}` }));
    });
    expect(draft.steps.slice(1)).toEqual(
      original.steps.map((step) => ({ ...step, position: step.position + 1 })),
    );
  });

  it('keeps the nutrition when no ingredient changed', async () => {
    const { draft } = await requestEdit(original, (recipe) => (recipe.nutrition.kcal = 380));
    expect(draft.nutrition).toEqual(original.nutrition);
  });

  it('takes new nutrition when an ingredient changed', async () => {
    const { draft } = await requestEdit(original, (recipe) => {
      recipe.ingredients[0].quantity = 140;
      recipe.nutrition.kcal = 380;
    });
    expect(draft.nutrition.kcal).toBe(380);
  });
});

describe('pictures', () => {
  function findPictures({ draft }) {
    return {
      cover: draft.imageUrl !== null,
      steps: draft.steps.map(({ imageUrl }) => imageUrl !== null),
    };
  }

  it('of a main ingredient go with it', async () => {
    const response = await requestEdit(original, replaceFood(1, 'tofu'));
    expect(findPictures(response)).toEqual({ cover: false, steps: [true, false, true] });
  });

  it('stay when a spice is replaced', async () => {
    const response = await requestEdit(original, replaceFood(2, 'paprika'));
    expect(findPictures(response)).toEqual({ cover: true, steps: [true, true, true] });
  });

  it('go when the model reports them as outdated', async () => {
    const response = await requestEdit(original, undefined, { outdatedPictures: ['s3', 'cover'] });
    expect(findPictures(response)).toEqual({ cover: false, steps: [true, true, false] });
  });
});

describe('a change of servings', () => {
  const { servings, ingredients } = rescaleRecipe(original, 6);

  it('needs no recipe from the model', async () => {
    const reply = buildAssistantReply({ kind: 'edit', recipe: null, scaleToServings: 6 });
    expect((await sendMessage(original, reply)).draft).toMatchObject({
      servings,
      ingredients,
      steps: original.steps,
      nutrition: original.nutrition,
    });
  });

  it('is applied after the other changes', async () => {
    const { draft } = await requestEdit(original, replaceFood(1, 'tofu'), { scaleToServings: 6 });
    expect(draft.ingredients[1]).toMatchObject({ name: 'tofu', quantity: 900 });
  });

  it("replaces the model's own arithmetic", async () => {
    const { draft } = await requestEdit(original, (recipe) => {
      recipe.servings = 6;
      for (const ingredient of recipe.ingredients) ingredient.quantity *= 2.5;
    });
    expect(draft).toMatchObject({ servings, ingredients });
  });
});

describe('wishes', () => {
  const vegetarianDraft = buildRecipe({ wishes: { ...VEGETARIAN, maxTotalMin: 20 } });
  const addBacon = (recipe) => recipe.ingredients.push(buildWrittenIngredient('bacon'));

  it('stated now apply to the ingredients that are already there', async () => {
    expect((await requestEdit(original, undefined, { wishes: VEGETARIAN })).code).toBe(
      'wishes_not_met',
    );
  });

  it('are stored on the next version', async () => {
    const { draft } = await requestEdit(original, replaceFood(1, 'tofu'), { wishes: VEGETARIAN });
    expect(draft.wishes).toMatchObject(VEGETARIAN);
  });

  it('that concern an allergen get the label reminder once', async () => {
    const first = await requestEdit(original, undefined, { wishes: { diets: ['nut-free'] } });
    const second = await requestEdit(first.draft);
    expect(first.reply).toContain('Check the labels');
    expect(second.reply).not.toContain('Check the labels');
  });

  it('hold in later edits', async () => {
    expect((await requestEdit(vegetarianDraft, addBacon)).code).toBe('wishes_not_met');
  });

  it('end when the cook lifts them', async () => {
    const wishes = { liftedDiets: ['vegetarian'], liftsTimeLimit: true };
    const { draft } = await requestEdit(vegetarianDraft, addBacon, { wishes });
    expect(draft.wishes).toMatchObject({ diets: [], maxTotalMin: null });
  });

  it('do not remove what the cook added by hand', async () => {
    const { draft } = await requestEdit(buildImportedDraft({ wishes: VEGETARIAN }));
    expect(draft).toMatchObject({ wishes: VEGETARIAN, ingredients: [{}, { name: 'beef' }, {}] });
  });

  it('for a diet follow the cook to a new recipe, but the time limit does not', async () => {
    const { draft } = await sendMessage(vegetarianDraft, buildAssistantReply());
    expect(draft.wishes).toMatchObject({ ...VEGETARIAN, maxTotalMin: null });
  });
});

describe('a new recipe', () => {
  it('takes nothing from the visible draft', async () => {
    const visibleDraft = buildImportedDraft({ messages: buildMessages(4), draftVersion: 3 });
    const response = await sendMessage(visibleDraft, buildAssistantReply());
    expect(response.draft.id).not.toBe(visibleDraft.id);
    expect(response).toMatchObject({
      kind: 'new',
      draft: {
        origin: 'generated',
        originalId: null,
        imageUrl: null,
        draftVersion: 1,
        messages: [{ text: 'a request' }, { text: 'Here you go.' }],
      },
    });
  });

  it('is the result of an "edit" without a draft', async () => {
    expect((await sendMessage(null, buildAssistantReply({ kind: 'edit' }))).kind).toBe('new');
  });
});

describe('a hand-edited draft', () => {
  const handEditedDraft = buildRecipe({
    ingredients: [{ name: 'rice', quantity: 5, unit: 'kg' }],
    steps: [{ text: 'Boil 5 kg of rice.' }],
    nutrition: { kcal: 360, proteinG: 7, carbsG: 80, fatG: 1, source: 'ai', estimated: true },
  });

  it('keeps the id of an ingredient whose food the model filled in', async () => {
    const { draft } = await requestEdit(handEditedDraft);
    expect(draft.ingredients[0]).toMatchObject({
      id: handEditedDraft.ingredients[0].id,
      food: 'rice',
    });
  });

  it("starts no repair round for the cook's own choices", async () => {
    await requestEdit(
      handEditedDraft,
      (recipe) => (recipe.steps[0].uses = [{ id: 'i1', share: 1 }]),
    );
    expect(model.requests).toHaveLength(1);
  });

  it('has its estimated nutrition replaced', async () => {
    expect((await requestEdit(handEditedDraft)).draft.nutrition.estimated).toBe(false);
  });

  it('may be empty, and is then written under the same id', async () => {
    const emptyDraft = buildRecipe({ ingredients: [], steps: [], nutrition: null });
    const reply = buildAssistantReply({
      kind: 'edit',
      recipe: buildWrittenRecipe({ servings: 4 }),
    });
    expect((await sendMessage(emptyDraft, reply)).draft).toMatchObject({
      id: emptyDraft.id,
      servings: 4,
      ingredients: [{ quantity: 100 }, { quantity: 100 }],
    });
  });
});
