import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { buildCompleteRecipe } from './support/complete-recipe.ts';
import { deleteRecipe, pullChanges, putRecipe } from './support/recipe-api.ts';

const MONDAY = '2026-03-02T12:00:00.000Z';
const TUESDAY = '2026-03-03T12:00:00.000Z';
const WEDNESDAY = '2026-03-04T12:00:00.000Z';
const FUTURE = '2999-01-01T00:00:00.000Z';

const server = await startTestServer({ environment: { ROLE: 'api' } });
let client;
let recipe;

afterAll(() => server.close());
beforeEach(async () => {
  client = await server.signIn();
  recipe = buildCompleteRecipe({ ownerId: client.user.id, updatedAt: TUESDAY });
  await putRecipe(client, recipe);
});

async function listRecipes() {
  return (await pullChanges(client)).recipes;
}

async function putDraft(updatedAt, overrides = {}) {
  const draft = { ...recipe, id: crypto.randomUUID(), status: 'draft', originalId: recipe.id };
  return (await putRecipe(client, draft, { updatedAt, ...overrides })).body;
}

describe('PUT /recipes/:id', () => {
  it('stores every field', async () => {
    expect(await listRecipes()).toEqual([recipe]);
  });

  it('replaces an older version with all its child rows', async () => {
    const edit = buildRecipe({
      id: recipe.id,
      ownerId: recipe.ownerId,
      nutrition: null,
      updatedAt: WEDNESDAY,
    });
    expect((await putRecipe(client, edit)).body).toEqual(edit);
    expect(await listRecipes()).toEqual([edit]);
  });

  it.each([
    ['an earlier', MONDAY],
    ['the same', TUESDAY],
    ['an earlier, offset', '2026-03-03T20:00:00+09:00'],
  ])('answers a write with %s updatedAt with the stored recipe', async (_name, updatedAt) => {
    const response = await putRecipe(client, recipe, { title: 'Edited', updatedAt });
    expect(response).toMatchObject({ status: 200, body: recipe });
    expect(await listRecipes()).toEqual([recipe]);
  });

  it('keeps the latest of concurrent writes', async () => {
    const timestamps = [5, 9, 1, 7, 3].map((day) => `2026-04-0${day}T00:00:00.000Z`);
    await Promise.all(timestamps.map((updatedAt) => putRecipe(client, recipe, { updatedAt })));
    expect(await listRecipes()).toMatchObject([{ updatedAt: '2026-04-09T00:00:00.000Z' }]);
  });

  it('counts a future updatedAt as now', async () => {
    const startMs = Date.now();
    const { body } = await putRecipe(client, recipe, { updatedAt: FUTURE });
    expect(Date.parse(body.updatedAt)).toBeGreaterThanOrEqual(startMs);
    expect(Date.parse(body.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  it("reads the latest valid time back when PostgreSQL's own zone is east of UTC", async () => {
    const [{ name }] = await server.runSql`select current_database() as name`;
    await server.runSql`alter database ${sql.identifier(name)} set timezone = 'Asia/Tokyo'`;
    const peer = await server.startPeer({ environment: { ROLE: 'api' } });
    onTestFinished(() => peer.close());
    client = await peer.signIn();

    const messages = [{ role: 'user', text: 'Less salt', createdAt: '9999-12-31T23:59:59.999Z' }];
    await putRecipe(client, buildRecipe({ messages }));
    expect(await listRecipes()).toMatchObject([{ messages }]);
  });

  it('takes the order of steps from the array, not from position', async () => {
    await putRecipe(client, recipe, { steps: recipe.steps.toReversed(), updatedAt: WEDNESDAY });
    const [{ steps }] = await listRecipes();
    expect(steps).toMatchObject([{ text: 'Bake.', position: 0 }, { position: 1 }]);
  });

  it('stores a draft that shares its row ids with the original', async () => {
    const draft = await putDraft(WEDNESDAY);
    expect(await listRecipes()).toEqual([recipe, draft]);
  });

  it.each([TUESDAY, WEDNESDAY])(
    "answers 410 to a write of %s after Wednesday's delete",
    async (updatedAt) => {
      await deleteRecipe(client, recipe, WEDNESDAY);
      const response = await putRecipe(client, recipe, { updatedAt });
      expect(response).toMatchObject({ status: 410, body: { code: 'recipe_deleted' } });
      expect(await pullChanges(client)).toMatchObject({
        recipes: [],
        deleted: [{ id: recipe.id }],
      });
    },
  );

  it('restores a recipe that was edited after its delete', async () => {
    await deleteRecipe(client, recipe, TUESDAY);
    await putRecipe(client, recipe, { updatedAt: WEDNESDAY });
    expect(await pullChanges(client)).toMatchObject({ recipes: [{ id: recipe.id }], deleted: [] });
  });
});

describe('replacesDraftId', () => {
  it('removes the draft with the write', async () => {
    const draft = await putDraft(TUESDAY);
    await putRecipe(client, recipe, { updatedAt: WEDNESDAY, replacesDraftId: draft.id });
    expect(await pullChanges(client)).toMatchObject({
      recipes: [{ id: recipe.id }],
      deleted: [{ id: draft.id }],
    });
  });

  it('refuses the draft when it arrives after the write', async () => {
    const draft = buildRecipe({ status: 'draft', updatedAt: TUESDAY });
    await putRecipe(client, recipe, { updatedAt: WEDNESDAY, replacesDraftId: draft.id });
    expect((await putRecipe(client, draft)).status).toBe(410);
  });

  it('keeps the draft when the write loses', async () => {
    const draft = await putDraft(MONDAY);
    await putRecipe(client, recipe, { updatedAt: MONDAY, replacesDraftId: draft.id });
    expect(await listRecipes()).toContainEqual(draft);
  });

  it.each([
    ['edited', FUTURE, 'draft'],
    ['saved', TUESDAY, 'saved'],
  ])('keeps a draft that another phone has %s since', async (_name, updatedAt, status) => {
    const draft = await putDraft(updatedAt, { status });
    await putRecipe(client, recipe, { updatedAt: WEDNESDAY, replacesDraftId: draft.id });
    expect(await listRecipes()).toContainEqual(draft);
  });

  it('is ignored when it names the written recipe', async () => {
    await putRecipe(client, recipe, {
      status: 'draft',
      updatedAt: WEDNESDAY,
      replacesDraftId: recipe.id,
    });
    expect(await listRecipes()).toMatchObject([{ id: recipe.id, status: 'draft' }]);
  });
});

describe('DELETE /recipes/:id', () => {
  it('removes the ingredients, steps, messages and nutrition', async () => {
    await deleteRecipe(client, recipe, WEDNESDAY);
    const childRows = await server.runSql`
      select 1 from ingredients where recipe_id = ${recipe.id}
      union all select 1 from steps where recipe_id = ${recipe.id}
      union all select 1 from chat_messages where recipe_id = ${recipe.id}
      union all select 1 from nutrition where recipe_id = ${recipe.id}`;
    expect(childRows).toEqual([]);
  });

  it('leaves only the id and the time', async () => {
    await deleteRecipe(client, recipe, WEDNESDAY);
    const { recipes, deleted } = await pullChanges(client);
    expect({ recipes, deleted }).toEqual({
      recipes: [],
      deleted: [{ id: recipe.id, deletedAt: WEDNESDAY }],
    });
  });

  it('answers 204 when it is repeated', async () => {
    expect((await deleteRecipe(client, recipe, WEDNESDAY)).status).toBe(204);
    expect((await deleteRecipe(client, recipe, WEDNESDAY)).status).toBe(204);
  });

  it('keeps the later time of two deletes', async () => {
    await deleteRecipe(client, recipe, WEDNESDAY);
    await deleteRecipe(client, recipe, MONDAY);
    expect((await pullChanges(client)).deleted).toMatchObject([{ deletedAt: WEDNESDAY }]);
  });

  it('answers with the recipe when a later edit won', async () => {
    expect(await deleteRecipe(client, recipe, MONDAY)).toMatchObject({ status: 200, body: recipe });
    expect(await listRecipes()).toEqual([recipe]);
  });

  it.each(['', `?deletedAt=${FUTURE}`])(
    'takes the current time for the query %j',
    async (query) => {
      const startMs = Date.now();
      await client.delete(`/recipes/${recipe.id}${query}`);
      const [{ deletedAt }] = (await pullChanges(client)).deleted;
      expect(Date.parse(deletedAt)).toBeGreaterThanOrEqual(startMs);
      expect(Date.parse(deletedAt)).toBeLessThanOrEqual(Date.now());
    },
  );

  it('removes an older draft that edits the recipe', async () => {
    const draft = await putDraft(TUESDAY);
    await deleteRecipe(client, recipe, WEDNESDAY);
    expect(await pullChanges(client)).toMatchObject({
      recipes: [],
      deleted: [{ id: recipe.id }, { id: draft.id }],
    });
  });

  it('keeps a later draft that edits the recipe', async () => {
    const draft = await putDraft(WEDNESDAY);
    await deleteRecipe(client, recipe, TUESDAY);
    expect(await listRecipes()).toEqual([draft]);
  });

  it('of a draft leaves the original unchanged', async () => {
    await deleteRecipe(client, await putDraft(TUESDAY), WEDNESDAY);
    expect(await listRecipes()).toEqual([recipe]);
  });
});

describe('a draftOnly change from a phone that has not seen the Save', () => {
  beforeEach(() => putRecipe(client, recipe, { status: 'saved', updatedAt: WEDNESDAY }));

  it('does not overwrite the saved recipe', async () => {
    const response = await putRecipe(client, recipe, {
      status: 'draft',
      draftOnly: true,
      updatedAt: FUTURE,
    });
    expect(response.body).toMatchObject({ status: 'saved', updatedAt: WEDNESDAY });
  });

  it('does not delete the saved recipe', async () => {
    const response = await client.delete(`/recipes/${recipe.id}?draftOnly=true`);
    expect(response).toMatchObject({ status: 200, body: { status: 'saved' } });
  });
});
