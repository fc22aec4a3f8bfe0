import { getPictureId } from '@tamarindo/core';
import { afterAll, describe, expect, it } from 'vitest';

import { createApiClient } from '../../../test/support/api-client.ts';
import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { runImport } from '../imports/support/import-api.ts';
import { buildImportResult } from '../imports/support/import-results.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';
import { callOperation, listOperations } from './support/operations.ts';

const OPEN_OPERATION_NAMES = [
  'GET /health',
  'GET /ready',
  'GET /openapi.json',
  'POST /auth/code',
  'POST /auth/session',
];

const server = await startTestServer({
  serviceOverrides: { importRunner: { runImport: buildImportResult } },
});
const operations = await listOperations(server);

afterAll(() => server.close());

it('documents the bearer token on every operation but the open ones', () => {
  const namesWithoutToken = operations.filter(({ security }) => !security).map(({ name }) => name);
  expect(namesWithoutToken.sort()).toEqual(OPEN_OPERATION_NAMES.toSorted());
});

it('has a sample body for every operation that takes one', () => {
  expect(operations.filter(({ requestBody, body }) => requestBody && !body)).toEqual([]);
});

describe.each([
  ['no token', undefined],
  ['an unknown token', 'A'.repeat(43)],
])('with %s', (_name, token) => {
  it.each(operations.filter(({ name }) => !OPEN_OPERATION_NAMES.includes(name)))(
    '$name answers 401',
    async (operation) => {
      const response = await callOperation(createApiClient(server.url, token), operation);
      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    },
  );
});

describe("given another user's recipe, job and picture", async () => {
  const owner = await server.signIn();
  const otherUser = await server.signIn();
  const { job, recipe } = await runImport(owner);
  const foreignIds = [recipe.id, job.id, getPictureId(recipe.imageUrl), owner.user.id];

  async function readOwnerData() {
    const paths = ['/me', '/recipes', `/imports/${job.id}`, recipe.imageUrl];
    const responses = await Promise.all(paths.map((path) => owner.get(path)));
    return responses.map(({ body }) => body);
  }
  const ownerData = await readOwnerData();

  describe.each(operations.filter(({ path }) => path.includes('{')))('$name', (operation) => {
    it('returns none of them', async () => {
      for (const id of foreignIds) {
        const { body } = await callOperation(otherUser, operation, { id });
        expect(ownerData).not.toContainEqual(body);
        expect(JSON.stringify(body)).not.toContain(recipe.title);
      }
    });

    it('changes none of them', async () => {
      for (const id of foreignIds) await callOperation(otherUser, operation, { id });
      expect(await readOwnerData()).toEqual(ownerData);
    });
  });

  it.each(operations.filter(({ method }) => method === 'GET'))(
    '$name lists none of them',
    async (operation) => {
      const { body } = await callOperation(await server.signIn(), operation);
      expect(JSON.stringify(body)).not.toContain(owner.user.id);
    },
  );

  it("ignores them in a recipe's body", async () => {
    const foreignFields = { id: recipe.id, ownerId: owner.user.id, replacesDraftId: recipe.id };
    await putRecipe(otherUser, buildRecipe(), { ...foreignFields, updatedAt: new Date() });
    expect(await readOwnerData()).toEqual(ownerData);
  });
});
