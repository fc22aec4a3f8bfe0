import { randomUUID } from 'node:crypto';

import { buildPostUrl } from '@tamarindo/core';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { AiError } from '../../src/ai/index.ts';
import { ImportError } from '../../src/imports/import-error.ts';
import { importJobs } from '../../src/imports/tables.ts';
import { createLogger } from '../../src/logger.ts';
import { recipes } from '../../src/recipes/tables.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';
import { waitUntil } from '../support/waits.ts';
import {
  cancelAllJobs,
  countPictures,
  countUsedRequests,
  listJobIds,
  listRecipes,
  listWorkDirectories,
  runImport,
  startImport,
  waitForJob,
} from './support/import-api.ts';
import { buildImportResult, runUntilAborted } from './support/import-results.ts';

const url = buildPostUrl('C');
const runner = vi.fn();
const logLines = [];
let server;
let client;

beforeAll(async () => {
  server = await startTestServer({
    serviceOverrides: { importRunner: { runImport: runner } },
    limits: {
      runningImportsPerUser: 5,
      aiRequestsPerUserPerDay: 6,
      paidRefundsPerUserPerDay: 1,
      recipesPerUser: 7,
    },
    logger: createLogger('info', { write: (line) => logLines.push(JSON.parse(line)) }),
  });
});
afterAll(() => server.close());
beforeEach(async () => {
  runner.mockReset().mockImplementation(async () => buildImportResult());
  client = await server.signIn();
});
afterEach(() => cancelAllJobs(server));

function waitForLogLine(job) {
  return waitUntil(() => logLines.find(({ importId }) => importId === job.id));
}

function fillCookbook() {
  const length = server.context.limits.recipesPerUser;
  return Promise.all(Array.from({ length }, () => putRecipe(client, buildRecipe())));
}

/** Starts an import that runs until it is aborted, and waits for its thumbnail. */
async function startStalledImport(implementation = runUntilAborted) {
  runner.mockImplementationOnce(implementation);
  return waitForJob(client, await startImport(client), (job) => job.imageUrl);
}

/** A runner that finishes its work although it was aborted. */
function finishDespiteAbort(run) {
  return runUntilAborted(run).catch(buildImportResult);
}

describe('POST /imports', () => {
  it('answers a queued job with the canonical link', async () => {
    const job = await startImport(client, { url: 'Look! https://instagr.am/p/C?igsh=x== 😍' });
    expect(job).toMatchObject({ url, ownerId: client.user.id, status: 'queued', recipeId: null });
  });

  it.each(['https://example.com/reel/C', 'https://www.instagram.com/some.cook/', 'pasta'])(
    'refuses %s and creates no job',
    async (badUrl) => {
      const response = await client.post('/imports', { url: badUrl });
      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_link' } });
      expect(await listJobIds(client)).toEqual([]);
    },
  );

  it('makes one job, at the cost of one, for simultaneous requests', async () => {
    runner.mockImplementation(runUntilAborted);
    const urls = [url, url, 'https://www.instagram.com/p/C'];
    const jobs = await Promise.all(urls.map((url) => startImport(client, { url })));
    expect(new Set(jobs.map(({ id }) => id)).size).toBe(1);
    expect(await countUsedRequests(client)).toBe(1);
  });

  it('replaces the failed job of the same post', async () => {
    runner.mockRejectedValue(new ImportError('instagram_blocked', 'HTTP 429'));
    await runImport(client, { url });
    const { job: retriedJob } = await runImport(client, { url });
    expect(runner).toHaveBeenCalledTimes(2);
    expect(await listJobIds(client)).toEqual([retriedJob.id]);
  });

  it("defaults the language to the account's", async () => {
    await client.patch('/me', { locale: 'ja' });
    await runImport(client);
    expect(runner.mock.calls[0][0].language).toBe('ja');
  });

  it('refuses an import whose draft would exceed the recipe limit', async () => {
    await fillCookbook();
    const response = await client.post('/imports', { url });
    expect(response).toMatchObject({ status: 409, body: { code: 'recipe_limit' } });
  });

  it('refuses more running imports than the limit, at no cost', async () => {
    runner.mockImplementation(runUntilAborted);
    await Promise.all(Array.from({ length: 5 }, () => startImport(client)));
    const response = await client.post('/imports', { url });
    expect(response).toMatchObject({ status: 429, body: { code: 'import_limit' } });
    expect(await countUsedRequests(client)).toBe(5);
  });
});

describe('GET /imports', () => {
  it('lists running and failed jobs, newest first', async () => {
    await runImport(client);
    runner.mockRejectedValueOnce(new ImportError('private', 'Private'));
    const { job: failedJob } = await runImport(client);
    const runningJob = await startStalledImport();
    expect(await listJobIds(client)).toEqual([runningJob.id, failedJob.id]);
  });

  it('shows the progress of a running job', async () => {
    const progress = {
      stage: 'watching',
      creatorHandle: 'some.cook',
      durationSec: 48,
      speech: 'heard',
    };
    const job = await startStalledImport(async (run) => {
      await run.reportProgress(progress);
      return runUntilAborted(run);
    });
    expect(job).toMatchObject({ ...progress, status: 'analysing' });
  });

  it('serves the thumbnail of a running job', async () => {
    const { imageUrl } = await startStalledImport();
    expect((await client.get(imageUrl)).body.toString()).toBe('thumbnail');
  });

  it("hides another user's job", async () => {
    const job = await startStalledImport();
    const otherClient = await server.signIn();
    expect((await otherClient.get(`/imports/${job.id}`)).status).toBe(404);
    expect((await otherClient.get('/imports')).body).toEqual({ imports: [] });
  });
});

describe('DELETE /imports/:id', () => {
  it('aborts the running work and leaves nothing behind', async () => {
    const job = await startStalledImport();
    await client.delete(`/imports/${job.id}`);
    expect((await waitForLogLine(job)).outcome).toBe('cancelled');
    expect(await countPictures(server, client)).toBe(0);
    expect(listWorkDirectories(job)).toEqual([]);
  });

  it('stores no draft for work that finishes after the cancellation', async () => {
    const job = await startStalledImport(finishDespiteAbort);
    await client.delete(`/imports/${job.id}`);
    await waitForLogLine(job);
    expect(await listRecipes(client)).toEqual([]);
  });

  it('dismisses a failed job', async () => {
    runner.mockRejectedValue(new ImportError('private', 'Private'));
    const { job } = await runImport(client);
    await client.delete(`/imports/${job.id}`);
    expect(await listJobIds(client)).toEqual([]);
  });

  it("keeps the cover of a finished job's draft", async () => {
    const { job, recipe } = await runImport(client);
    await client.delete(`/imports/${job.id}`);
    expect((await client.get(recipe.imageUrl)).status).toBe(200);
  });

  it('answers 204 for a job that is already gone', async () => {
    expect((await client.delete(`/imports/${randomUUID()}`)).status).toBe(204);
  });

  it("leaves another user's job running", async () => {
    const job = await startStalledImport();
    await (await server.signIn()).delete(`/imports/${job.id}`);
    expect(await listJobIds(client)).toEqual([job.id]);
  });
});

describe('quota', () => {
  function failInAiCall(wasPaidCallMade) {
    const error = new AiError('unavailable', 'Outage', { wasPaidCallMade });
    return (run) => run.trackPaidCall(() => Promise.reject(error));
  }

  it('refuses an import beyond the daily limit, with the reset time', async () => {
    for (let importCount = 0; importCount < 6; importCount++) await runImport(client);
    expect(await client.post('/imports', { url })).toMatchObject({
      status: 429,
      body: { code: 'daily_limit', resetAt: expect.any(String) },
    });
  });

  it('refunds every failure that cost nothing', async () => {
    runner.mockImplementation(failInAiCall(false));
    await runImport(client);
    await runImport(client);
    expect(await countUsedRequests(client)).toBe(0);
  });

  it('refunds failures after a paid call only up to their limit', async () => {
    runner.mockImplementation(failInAiCall(true));
    await runImport(client);
    await runImport(client);
    expect(await countUsedRequests(client)).toBe(1);
  });

  it('refunds a cancellation before any paid call', async () => {
    const job = await startStalledImport();
    await client.delete(`/imports/${job.id}`);
    expect(await countUsedRequests(client)).toBe(0);
  });

  it('counts a cancellation during a paid call', async () => {
    const job = await startStalledImport((run) => run.trackPaidCall(() => runUntilAborted(run)));
    await client.delete(`/imports/${job.id}`);
    await waitForLogLine(job);
    expect(await countUsedRequests(client)).toBe(1);
  });

  it('does not refund a failed job again when it is dismissed', async () => {
    await runImport(client);
    runner.mockRejectedValue(new ImportError('private', 'Private'));
    const { job } = await runImport(client);
    await client.delete(`/imports/${job.id}`);
    expect(await countUsedRequests(client)).toBe(1);
  });
});

describe('worker', () => {
  it('fails a job on an unexpected error, without a retry', async () => {
    runner.mockRejectedValue(new TypeError('Unexpected'));
    const { job } = await runImport(client);
    expect(job).toMatchObject({ status: 'failed', errorCode: 'network', cause: 'server_error' });
    expect(runner).toHaveBeenCalledOnce();
  });

  it('stores no picture when the draft cannot be stored', async () => {
    runner.mockImplementation(() => fillCookbook().then(buildImportResult));
    expect((await runImport(client)).job.status).toBe('failed');
    expect(await countPictures(server, client)).toBe(0);
  });

  it('leaves nothing when the account is deleted during an import', async () => {
    const job = await startStalledImport(finishDespiteAbort);
    await client.delete('/me');
    await waitForLogLine(job);

    const { database } = server.context;
    expect(await database.$count(importJobs, eq(importJobs.ownerId, client.user.id))).toBe(0);
    expect(await database.$count(recipes, eq(recipes.ownerId, client.user.id))).toBe(0);
    expect(await countPictures(server, client)).toBe(0);
    expect(listWorkDirectories(job)).toEqual([]);
  });

  it('cleans up old jobs while imports occupy every slot', async () => {
    const { database } = server.context;
    const { job: oldJob } = await runImport(client);
    const { job: recentJob } = await runImport(client);
    const heartbeatAt = sql`now() - interval '31 days'`;
    await database.update(importJobs).set({ heartbeatAt }).where(eq(importJobs.id, oldJob.id));
    for (let importCount = 0; importCount < 4; importCount++) await startStalledImport();

    await database.execute(sql`select graphile_worker.add_job('clean_up')`);
    await waitUntil(async () => (await client.get(`/imports/${oldJob.id}`)).status === 404);
    expect((await client.get(`/imports/${recentJob.id}`)).status).toBe(200);
  });
});
