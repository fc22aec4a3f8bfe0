import { buildPictureUrl } from '@tamarindo/core';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { deleteUnusedPictures, storePictures } from '../../src/pictures/pictures.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';

const PICTURE_DATA = Buffer.from([0, 255, 128, 10]);

const server = await startTestServer({ environment: { ROLE: 'api' } });
const { database } = server.context;
const client = await server.signIn();
let imageUrl;

afterAll(() => server.close());
beforeEach(async () => {
  const id = crypto.randomUUID();
  await storePictures(database, client.user.id, [
    { id, contentType: 'image/webp', data: PICTURE_DATA },
  ]);
  imageUrl = buildPictureUrl(server.url, id);
});

it('serves the stored bytes with their content type', async () => {
  const { headers, body } = await client.get(imageUrl);
  expect(body).toEqual(PICTURE_DATA);
  expect(headers.get('content-type')).toBe('image/webp');
});

it('lets the phone cache a picture, but no shared cache', async () => {
  expect((await client.get(imageUrl)).headers.get('cache-control')).toMatch(/^private.*immutable/);
});

describe('the clean-up', () => {
  async function cleanUpAfter(dayCount) {
    await server.runSql`update pictures set last_used_at = last_used_at - make_interval(days => ${dayCount})`;
    await deleteUnusedPictures(database);
  }

  it.each([
    ['cover', () => ({ imageUrl })],
    ['step picture', () => ({ steps: [{ text: 'Stir.', imageUrl }] })],
    [
      'evidence frame',
      () => ({ ingredients: [{ name: 'rice', evidence: { source: 'seen', imageUrl } }] }),
    ],
  ])('keeps an old %s', async (_name, buildFields) => {
    await putRecipe(client, buildRecipe(buildFields()));
    await cleanUpAfter(400);
    expect((await client.get(imageUrl)).status).toBe(200);
  });

  it.each([
    [30, 200],
    [32, 404],
  ])("%i days after the recipe's deletion leaves a %i", async (dayCount, expectedStatus) => {
    const { body: recipe } = await putRecipe(client, buildRecipe({ imageUrl }));
    await cleanUpAfter(400);
    await client.delete(`/recipes/${recipe.id}`);
    await cleanUpAfter(dayCount);
    expect((await client.get(imageUrl)).status).toBe(expectedStatus);
  });

  it("does not count another user's recipe as a use", async () => {
    await putRecipe(await server.signIn(), buildRecipe({ imageUrl }));
    await cleanUpAfter(32);
    expect((await client.get(imageUrl)).status).toBe(404);
  });
});
