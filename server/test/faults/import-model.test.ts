import { afterAll, expect, it } from 'vitest';

import { respondWithBrokenStream, respondWithStall } from '../../../test/support/scripted-model.ts';
import { setUpScriptedModel } from '../../../test/support/scripted-model-hooks.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createChatModel } from '../../src/ai/index.ts';
import { countUsedRequests, listRecipes, runImport } from '../imports/support/import-api.ts';
import { buildImportedRecipe, buildPostContent } from '../imports/support/import-results.ts';

const PHOTO_POST = {
  ...buildPostContent({ caption: 'Flatbread: 200 g flour, 120 ml water' }),
  durationSec: null,
  downloadVideo: async () => null,
  downloadThumbnail: async () => null,
};

const { model, clientOptions } = await setUpScriptedModel();
const server = await startTestServer({
  serviceOverrides: {
    chatModel: createChatModel({ ...clientOptions, idleTimeoutMs: 500 }),
    videoSource: { fetchPost: async () => PHOTO_POST },
  },
});

afterAll(() => server.close());

it.each([
  ['stalls', respondWithStall('{"recipe":')],
  ['breaks off', respondWithBrokenStream('{"recipe":')],
  ['writes prose', 'Sure! Here is your recipe.'],
  ['writes no steps', { recipe: buildImportedRecipe({ steps: [] }), reply: '' }],
])('fails and refunds an import whose model %s', async (_name, reply) => {
  model.setDefaultReply(reply);
  const client = await server.signIn();

  expect((await runImport(client)).job).toMatchObject({
    status: 'failed',
    cause: 'ai_unavailable',
  });
  expect(await listRecipes(client)).toEqual([]);
  expect(await countUsedRequests(client)).toBe(0);
});
