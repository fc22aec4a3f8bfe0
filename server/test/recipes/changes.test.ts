import { afterAll, beforeEach, expect, it } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { writeRecipe } from '../../src/recipes/write-recipe.ts';
import { waitForBlockedQueries } from '../support/waits.ts';
import { pullChanges, putRecipe } from './support/recipe-api.ts';

const server = await startTestServer({
  environment: { ROLE: 'api' },
  limits: { changesPerPage: 3, bytesPerPage: 8000 },
});
let client;

afterAll(() => server.close());
beforeEach(async () => {
  client = await server.signIn();
});

async function putRecipes(recipeCount, overrides = {}) {
  const recipes = [];
  while (recipes.length < recipeCount) {
    recipes.push((await putRecipe(client, buildRecipe(overrides))).body);
  }
  return recipes;
}

function listPageSizes({ pages }) {
  return pages.map(({ recipes, deleted }) => recipes.length + deleted.length);
}

/** Puts the user's change log back to `cursor`, as a restore from a backup does. */
async function restoreBackup(cursor) {
  await server.runSql`delete from recipes where owner_id = ${client.user.id} and change_number > ${cursor}`;
  await server.runSql`update users set last_change_number = ${cursor} where id = ${client.user.id}`;
}

it('returns nothing for a new account', async () => {
  expect((await client.get('/recipes')).body).toMatchObject({
    recipes: [],
    deleted: [],
    more: false,
  });
});

it('returns only the changes after the cursor', async () => {
  await putRecipes(2);
  const { cursor } = await pullChanges(client);
  const newRecipes = await putRecipes(1);
  expect((await pullChanges(client, cursor)).recipes).toEqual(newRecipes);
});

it('does not report a replayed write as a change', async () => {
  const [recipe] = await putRecipes(1);
  const { cursor } = await pullChanges(client);
  await putRecipe(client, recipe);
  expect(await pullChanges(client, cursor)).toMatchObject({ recipes: [], cursor });
});

it.each([
  [3, [3]],
  [7, [3, 3, 1]],
])('splits %i recipes into pages of %j, in commit order', async (recipeCount, expectedSizes) => {
  const recipes = await putRecipes(recipeCount);
  const changes = await pullChanges(client);
  expect(listPageSizes(changes)).toEqual(expectedSizes);
  expect(changes.recipes).toEqual(recipes);
});

it('counts deletes towards the page size', async () => {
  const recipes = await putRecipes(5);
  for (const { id } of recipes.slice(1)) await client.delete(`/recipes/${id}`);
  expect(listPageSizes(await pullChanges(client))).toEqual([3, 2]);
});

it('ends a page at its size limit', async () => {
  await putRecipes(2, { messages: [{ role: 'user', text: '麺'.repeat(4000) }] });
  expect(listPageSizes(await pullChanges(client))).toEqual([1, 1]);
});

it('returns a recipe again when it changes between two pages', async () => {
  const [recipe] = await putRecipes(4);
  const { body: firstPage } = await client.get('/recipes');
  const { body: edit } = await putRecipe(client, recipe, { updatedAt: new Date() });
  expect((await pullChanges(client, firstPage.cursor)).recipes.at(-1)).toEqual(edit);
});

it("delivers Monday's offline edit to a phone that synced on Wednesday", async () => {
  const [recipe] = await putRecipes(1, { updatedAt: '2026-03-01T12:00:00Z' });
  await putRecipes(1, { updatedAt: '2026-03-04T12:00:00Z' });
  const { cursor } = await pullChanges(client);
  await putRecipe(client, recipe, { title: 'Edited offline', updatedAt: '2026-03-02T12:00:00Z' });
  expect((await pullChanges(client, cursor)).recipes).toMatchObject([{ title: 'Edited offline' }]);
});

it('does not move the cursor past a write that has yet to commit', async () => {
  const slowRecipe = buildRecipe({ ownerId: client.user.id });
  const fastRecipe = buildRecipe({ ownerId: client.user.id });
  let pendingWrite;
  const { cursor } = await server.context.database.transaction(async (transaction) => {
    await writeRecipe({ ...server.context, database: transaction }, slowRecipe);
    pendingWrite = putRecipe(client, fastRecipe);
    await waitForBlockedQueries(server, 1);
    return pullChanges(client);
  });
  await pendingWrite;
  expect((await pullChanges(client, cursor)).recipes).toEqual([slowRecipe, fastRecipe]);
});

it('delivers each of 30 concurrent writes once to a phone that keeps pulling', async () => {
  const recipes = Array.from({ length: 30 }, () => buildRecipe());
  const pendingWrites = recipes.map((recipe) => putRecipe(client, recipe));
  const pulledIds = [];
  let cursor = '';
  for (const pendingWrite of pendingWrites) {
    await pendingWrite;
    const changes = await pullChanges(client, cursor);
    pulledIds.push(...changes.recipes.map(({ id }) => id));
    cursor = changes.cursor;
  }
  expect(pulledIds.sort()).toEqual(recipes.map(({ id }) => id).sort());
});

it('starts again for a cursor from before a database restore', async () => {
  const restoredRecipes = await putRecipes(1);
  const backup = await pullChanges(client);
  await putRecipes(1);
  const { cursor } = await pullChanges(client);
  await restoreBackup(backup.cursor);
  expect((await pullChanges(client, cursor)).recipes).toEqual(restoredRecipes);
});

it('delivers every write after a database restore to a phone with an old cursor', async () => {
  const backup = await pullChanges(client);
  await putRecipes(2);
  const { cursor } = await pullChanges(client);
  await restoreBackup(backup.cursor);
  const newRecipes = await putRecipes(3);
  expect((await pullChanges(client, cursor)).recipes).toEqual(newRecipes);
});

it.each(['2026-03-04T12:00:00Z', '-1', '9'.repeat(30)])('refuses the cursor %s', async (cursor) => {
  expect((await client.get(`/recipes?since=${cursor}`)).body.code).toBe('invalid_request');
});
