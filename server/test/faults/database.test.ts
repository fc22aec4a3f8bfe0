import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { recoverJobs } from '../../src/imports/jobs/recover-jobs.ts';
import { createLogger } from '../../src/logger.ts';
import {
  countUsedRequests,
  listRecipes,
  runImport,
  startImport,
  waitForJobEnd,
} from '../imports/support/import-api.ts';
import { buildImportResult } from '../imports/support/import-results.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';
import { waitUntil } from '../support/waits.ts';
import { createProxiedDatabase } from './support/database-proxy.ts';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'service_unavailable' } };

const database = await createProxiedDatabase();
const server = await startTestServer({ database, environment: { ROLE: 'api' } });
let client;

afterAll(() => server.close());
beforeEach(async () => {
  database.reconnect();
  client = await server.signIn();
});

describe('while the database is unreachable', () => {
  beforeEach(() => database.disconnect());

  it.each([
    ['a signed-in request', () => client.get('/recipes')],
    ['a sign-in', () => server.guest.post('/auth/code', { email: client.user.email })],
    ['GET /ready', () => server.guest.get('/ready')],
  ])('%s answers 503', async (_name, sendRequest) => {
    expect(await sendRequest()).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('GET /health answers 200', async () => {
    expect((await server.guest.get('/health')).status).toBe(200);
  });
});

it.each(['begin', 'insert into "steps"', 'commit'])(
  'keeps the acknowledged version of a recipe when an edit is cut at: %s',
  async (statementText) => {
    const { body: recipe } = await putRecipe(client, buildRecipe());
    database.disconnectAt(statementText);
    const response = await putRecipe(client, recipe, { title: 'Edited', updatedAt: new Date() });
    database.reconnect();

    expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(await listRecipes(client)).toEqual([recipe]);
  },
);

it('does not run out of pool clients when transactions fail to begin', async () => {
  for (
    let failureCount = 0;
    failureCount < server.context.settings.DATABASE_POOL_SIZE;
    failureCount++
  ) {
    database.disconnectAt('begin');
    await putRecipe(client, buildRecipe());
    database.reconnect();
  }
  expect((await putRecipe(client, buildRecipe())).status).toBe(200);
});

it('neither stores nor counts an import whose request is cut', async () => {
  database.disconnectAt('add_job');
  await expect(startImport(client)).rejects.toThrow('service_unavailable');
  database.reconnect();

  expect((await client.get('/imports')).body.imports).toEqual([]);
  expect(await countUsedRequests(client)).toBe(0);
});

describe('the worker', () => {
  const write = vi.fn();

  async function startWorker(importRunner) {
    write.mockClear();
    const worker = await server.startPeer({
      environment: { ROLE: 'worker' },
      serviceOverrides: { importRunner },
      logger: createLogger('warn', { write }),
    });
    onTestFinished(() => worker.close());
  }

  function waitForLogLine(text) {
    return waitUntil(() => write.mock.calls.join('').includes(text));
  }

  it('takes new imports after an outage', async () => {
    await startWorker({ runImport: buildImportResult });
    await runImport(client);
    database.disconnect();
    await waitForLogLine('Database connection lost');
    database.reconnect();

    expect((await runImport(client)).job.status).toBe('done');
  });

  it('makes one recipe, at the cost of one, of an import that ends during an outage', async () => {
    const importRunner = { runImport: vi.fn(buildImportResult) };
    importRunner.runImport.mockImplementationOnce(() => {
      database.disconnect();
      return buildImportResult();
    });
    const queuedJob = await startImport(client);
    await startWorker(importRunner);
    await waitForLogLine('"outcome":"interrupted"');
    await waitForLogLine('Queue runner stopped');
    database.reconnect();
    // Expires the lease now, in place of waiting for its timeout.
    await recoverJobs(server.context, 0);

    const job = await waitForJobEnd(client, queuedJob);
    expect(await listRecipes(client)).toMatchObject([{ id: job.recipeId }]);
    expect(await countUsedRequests(client)).toBe(1);
  });
});
