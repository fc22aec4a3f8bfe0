import { randomUUID } from 'node:crypto';

import { RecipeRepository } from '@/entities/recipe/store/recipe-repository';
import { syncRecipes } from '@/features/sync/recipe-sync';
import { AppError } from '@/shared/api/app-error';

import { buildRecipe } from '../../../test/support/recipe-builder';
import { createMemoryStorage } from '../support/memory-storage';
import { createMemorySyncServer } from '../support/memory-sync-server';

const FAR_FUTURE = '2100-01-01T00:00:00.000Z';
const recipe = buildRecipe();
let storage, server, repository;

async function restartApp(getTime = Date.now) {
  repository = new RecipeRepository(getTime);
  await repository.open(storage);
}

function runSync() {
  return syncRecipes({ repository, api: server, generateId: randomUUID, onConflict: () => {} });
}

beforeEach(async () => {
  storage = createMemoryStorage();
  server = createMemorySyncServer();
  await server.putRecipe(recipe);
  await restartApp();
  await runSync();
  server.putRecipe.mockClear();
});

test('the outbox is replayed in order after a restart', async () => {
  await repository.saveRecipe(buildRecipe({ title: 'First' }));
  await repository.saveRecipe({ ...recipe, title: 'Second' });
  await restartApp();

  await runSync();

  expect(server.putRecipe.mock.calls.map(([{ title }]) => title)).toEqual(['First', 'Second']);
  expect(repository.listOutboxIds()).toEqual([]);
});

test('a refused change stays queued and does not hold up the next', async () => {
  const nextRecipe = buildRecipe();
  await repository.saveRecipe({ ...recipe, title: 'Refused' });
  await repository.saveRecipe(nextRecipe);
  server.putRecipe.mockRejectedValueOnce(new AppError('invalid_request'));

  await expect(runSync()).rejects.toThrow('invalid_request');

  expect(repository.listOutboxIds()).toEqual([recipe.id]);
  expect(server.findRecipe(nextRecipe.id)).not.toBeNull();
});

test('a pull does not undo a queued delete', async () => {
  await server.putRecipe({ ...recipe, updatedAt: new Date(Date.now() - 1000).toISOString() });
  await repository.deleteRecipe(recipe.id);
  server.deleteRecipe.mockRejectedValueOnce(new AppError('internal_error'));

  await expect(runSync()).rejects.toThrow();

  expect(repository.findRecipe(recipe.id)).toBeNull();
});

test('an edit that loses to a later one is kept as a draft of the winner', async () => {
  await repository.saveRecipe({ ...recipe, title: 'Mine' });
  await server.putRecipe({ ...recipe, title: 'Theirs', updatedAt: FAR_FUTURE });

  await runSync();

  expect(repository.findRecipe(recipe.id).title).toBe('Theirs');
  expect(repository.listDraftsOf(recipe.id)).toMatchObject([{ title: 'Mine', status: 'draft' }]);
});

test('a delete that loses to a later edit brings the recipe back', async () => {
  await repository.deleteRecipe(recipe.id);
  await server.putRecipe({ ...recipe, title: 'Edited', updatedAt: FAR_FUTURE });

  await runSync();

  expect(repository.findRecipe(recipe.id).title).toBe('Edited');
});

test('an edit made during a push stays queued', async () => {
  await repository.saveRecipe({ ...recipe, title: 'Sent' });
  server.putRecipe.mockImplementationOnce(async (sentRecipe) => {
    await repository.saveRecipe({ ...recipe, title: 'Newer' });
    return sentRecipe;
  });

  await runSync();

  expect(repository.findEntry(recipe.id)).toMatchObject({
    recipe: { title: 'Newer' },
    pendingChange: expect.any(Object),
  });
});

test('an edit is stamped after the version that it changes when the clock is behind', async () => {
  await restartApp(() => 0);
  await repository.saveRecipe({ ...recipe, title: 'Edited' });

  await runSync();

  expect(server.findRecipe(recipe.id).title).toBe('Edited');
});

test('deleting a recipe deletes the draft that edits it', async () => {
  const draft = buildRecipe({ status: 'draft', originalId: recipe.id });
  await repository.saveRecipe(draft);

  await repository.deleteRecipe(recipe.id);

  expect(repository.findRecipe(draft.id)).toBeNull();
});

describe.each(['{"version":1,"da', '{"version":1,"data":{"recipe":{},"pendingChange":null}}'])(
  'the damaged entry %s',
  (text) => {
    beforeEach(() => void storage.values.set(`recipe/${recipe.id}`, text));

    test('costs only that entry', async () => {
      const otherRecipe = buildRecipe();
      await repository.saveRecipe(otherRecipe);

      await restartApp();

      expect([...repository.store.getState().entries.keys()]).toEqual([otherRecipe.id]);
    });

    test('is pulled again', async () => {
      await restartApp();

      await runSync();

      expect(repository.findRecipe(recipe.id)).toEqual(recipe);
    });
  },
);
