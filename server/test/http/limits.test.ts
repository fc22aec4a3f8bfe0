import { LIMITS } from '@tamarindo/core';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createApiClient, generateEmail } from '../../../test/support/api-client.ts';
import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { DEFAULT_SERVER_LIMITS } from '../../src/limits.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';
import { buildEventBatch } from '../usage/support/event-batch.ts';

const IMPORT_BODY = { url: 'https://www.instagram.com/reel/C/' };

const server = await startTestServer({
  environment: { ROLE: 'api' },
  limits: {
    recipesPerUser: 2,
    runningImportsPerUser: 0,
    eventBatchesPerUserPerHour: 1,
    requestsPerUserPerMinute: 10,
  },
});
let client;

afterAll(() => server.close());
beforeEach(async () => {
  client = await server.signIn();
  await server.runSql`delete from rate_counters`;
});

function expectRefusal(response, status, limitText) {
  expect(response).toMatchObject({ status, body: { message: expect.stringContaining(limitText) } });
}

async function startPeer({ environment = {}, ...options }) {
  const peer = await server.startPeer({ ...options, environment: { ROLE: 'api', ...environment } });
  onTestFinished(() => peer.close());
  return peer;
}

describe('a body', () => {
  it.each([
    [413, '2097152 bytes', { title: 'x'.repeat(2 * 1024 * 1024) }],
    [400, '16 levels of nesting', { extra: JSON.parse('['.repeat(16) + ']'.repeat(16)) }],
    [400, '25000 values', { ingredients: Array(500_000).fill({}) }],
    [
      400,
      'body/ingredients Too big: expected array to have <=100',
      { ingredients: Array(101).fill(buildRecipe().ingredients[0]) },
    ],
    [
      400,
      'body/steps Too big: expected array to have <=60',
      { steps: Array(61).fill(buildRecipe().steps[0]) },
    ],
    [400, 'body/title Expected at most 120 characters', { title: 'x'.repeat(121) }],
  ])('gets a %i that says "%s"', async (status, limitText, fields) => {
    expectRefusal(await putRecipe(client, buildRecipe(), fields), status, limitText);
  });

  it('of a guest is limited to 4 KiB', async () => {
    expectRefusal(
      await server.guest.post('/auth/code', { email: 'x'.repeat(4096) }),
      413,
      '4096 bytes',
    );
  });

  it('may hold brackets, commas and quotes in its text', async () => {
    const description = `\\"${'[{,'.repeat(300)}\\`;
    expect((await putRecipe(client, buildRecipe({ description }))).body.description).toBe(
      description,
    );
  });

  it('may have every list of a recipe at its limit', async () => {
    const ingredients = Array.from({ length: LIMITS.ingredientCount }, () => ({
      id: crypto.randomUUID(),
      name: 'rice',
      evidence: { source: 'heard' },
    }));
    const step = {
      text: 'Stir.',
      ingredients: ingredients.map(({ id }) => ({ ingredientId: id, share: 1 })),
    };
    const recipe = buildRecipe({
      ingredients,
      steps: Array(LIMITS.stepCount).fill(step),
      messages: Array(LIMITS.messageCount).fill({ role: 'user', text: 'More salt' }),
    });
    expect((await putRecipe(client, recipe)).status).toBe(200);
  });
});

describe('the recipe limit', () => {
  it('holds for concurrent writes', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => putRecipe(client, buildRecipe())));
    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals).toHaveLength(1);
    expectRefusal(refusals[0], 409, '2 recipes per user');
  });

  it('does not block an edit', async () => {
    await putRecipe(client, buildRecipe());
    const { body: recipe } = await putRecipe(client, buildRecipe());
    const { body } = await putRecipe(client, recipe, { title: 'Edited', updatedAt: new Date() });
    expect(body.title).toBe('Edited');
  });
});

it('names the limit of running imports', async () => {
  const response = await client.post('/imports', IMPORT_BODY);
  expectRefusal(response, 429, '0 running imports');
});

it('counts refunded imports towards the hourly limit', async () => {
  const importer = await (await startPeer({ limits: { importsPerUserPerHour: 1 } })).signIn();
  const { body: job } = await importer.post('/imports', IMPORT_BODY);
  await importer.delete(`/imports/${job.id}`);
  expectRefusal(await importer.post('/imports', IMPORT_BODY), 429, '1 imports per hour');
});

it('names the limit of event batches', async () => {
  await client.post('/events', buildEventBatch());
  expectRefusal(await client.post('/events', buildEventBatch()), 429, '1 event batches per hour');
});

describe('the request rate', () => {
  beforeEach(async () => {
    await Promise.all(Array.from({ length: 10 }, () => client.get('/me')));
  });

  it('is limited across servers', async () => {
    const peer = await startPeer({ limits: server.context.limits });
    expectRefusal(
      await createApiClient(peer.url, client.token).get('/me'),
      429,
      '10 requests per minute',
    );
  });

  it('says when to retry', async () => {
    const retryAfterSec = Number((await client.get('/me')).headers.get('retry-after'));
    expect(retryAfterSec).toBeGreaterThan(0);
    expect(retryAfterSec).toBeLessThanOrEqual(60);
  });

  it('of one user does not limit another', async () => {
    expect((await (await server.signIn()).get('/me')).status).toBe(200);
  });
});

describe('a client', () => {
  function requestCode(peer, forwardedFor) {
    return peer.guest.post(
      '/auth/code',
      { email: generateEmail() },
      { 'x-forwarded-for': forwardedFor },
    );
  }

  it('gets 60 codes an hour', async () => {
    const { codesPerClientPerHour } = DEFAULT_SERVER_LIMITS;
    const peer = await startPeer({
      limits: { codesPerClientPerHour },
      serviceOverrides: { mailer: { send() {} } },
    });
    const responses = await Promise.all(
      Array.from({ length: 61 }, () => requestCode(peer, '192.0.2.1')),
    );
    const refusals = responses.filter(({ status }) => status !== 204);
    expect(refusals).toHaveLength(1);
    expectRefusal(refusals[0], 429, '60 codes per hour for a client');
  });

  it('has a limit of sign-in attempts', async () => {
    const peer = await startPeer({ limits: { signInAttemptsPerClientPerMinute: 1 } });
    const submitCode = () =>
      peer.guest.post('/auth/session', { email: generateEmail(), code: '000000' });
    await submitCode();
    expectRefusal(await submitCode(), 429, '1 sign-in attempts per minute');
  });

  it.each([
    ['false', '192.0.2.1', '192.0.2.2', 429],
    ['true', '192.0.2.1', '192.0.2.2', 204],
    ['true', '198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1', 429],
    ['127.0.0.1, 192.0.2.0/24', '198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1', 204],
    ['true', '2001:db8::1', '2001:db8::2', 429],
    ['true', '2001:db8::1', '2001:db8:0:1::1', 204],
    ['true', '::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
  ])(
    'with TRUST_PROXY=%s, forwarded for "%s" and then "%s", gets a %i',
    async (trustProxy, firstHeader, secondHeader, expectedStatus) => {
      const peer = await startPeer({
        environment: { TRUST_PROXY: trustProxy },
        limits: { codesPerClientPerHour: 1 },
      });
      await requestCode(peer, firstHeader);
      expect((await requestCode(peer, secondHeader)).status).toBe(expectedStatus);
    },
  );
});
