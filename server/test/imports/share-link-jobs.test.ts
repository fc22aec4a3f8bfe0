import { EventEmitter, once } from 'node:events';

import { buildPostUrl, INSTAGRAM_ORIGIN } from '@tamarindo/core';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { startTestServer } from '../../../test/support/test-server.ts';
import { ImportError } from '../../src/imports/import-error.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';
import { waitUntil } from '../support/waits.ts';
import {
  cancelAllJobs,
  countUsedRequests,
  listJobIds,
  listRecipes,
  runImport,
  startImport,
  waitForJob,
  waitForJobEnd,
} from './support/import-api.ts';
import { buildImportResult, runUntilAborted } from './support/import-results.ts';

const POST_LINK = { url: buildPostUrl('C') };
const SHARE_LINK = { url: `${INSTAGRAM_ORIGIN}/share/reel/AAA/` };
const OTHER_SHARE_LINK = { url: `${INSTAGRAM_ORIGIN}/share/reel/BBB/` };

const runner = vi.fn();
const resolveShareLink = vi.fn();
const server = await startTestServer({
  serviceOverrides: { importRunner: { runImport: runner }, videoSource: { resolveShareLink } },
});
let client;

afterAll(() => server.close());
beforeEach(async () => {
  runner.mockReset().mockResolvedValue(buildImportResult());
  resolveShareLink.mockReset().mockResolvedValue(POST_LINK.url);
  client = await server.signIn();
});
afterEach(() => cancelAllJobs(server));

describe('a share link to a new post', () => {
  it('imports that post', async () => {
    await runImport(client, SHARE_LINK);
    expect(runner.mock.calls).toMatchObject([[POST_LINK]]);
  });

  it('fails with the cause that its resolution gives', async () => {
    resolveShareLink.mockRejectedValue(new ImportError('not_a_post', 'A profile'));
    expect((await runImport(client, SHARE_LINK)).job.cause).toBe('not_a_post');
  });

  it("replaces the post's failed job", async () => {
    runner.mockRejectedValue(new ImportError('instagram_blocked', 'HTTP 429'));
    await runImport(client, POST_LINK);
    const { job } = await runImport(client, SHARE_LINK);
    expect(await listJobIds(client)).toEqual([job.id]);
  });

  it("is the running job for the post's own link", async () => {
    runner.mockImplementation(runUntilAborted);
    const job = await startImport(client, SHARE_LINK);
    await waitUntil(() => runner.mock.lastCall);
    expect((await startImport(client, POST_LINK)).id).toBe(job.id);
  });

  it('makes one draft together with a simultaneous share link', async () => {
    await Promise.all([SHARE_LINK, OTHER_SHARE_LINK].map((link) => runImport(client, link)));
    expect(await listRecipes(client)).toHaveLength(1);
  });
});

describe('a share link to a post that was imported', () => {
  let recipe;
  beforeEach(async () => {
    ({ recipe } = await runImport(client, POST_LINK));
  });

  it('ends with the existing recipe', async () => {
    const { job } = await runImport(client, SHARE_LINK);
    expect(job).toMatchObject({ status: 'done', recipeId: recipe.id });
  });

  it('costs no request', async () => {
    await runImport(client, SHARE_LINK);
    expect(await countUsedRequests(client)).toBe(1);
  });

  it('does not end with a draft that edits the recipe', async () => {
    const draft = { ...recipe, id: crypto.randomUUID(), originalId: recipe.id };
    await putRecipe(client, draft, { updatedAt: new Date() });
    expect((await runImport(client, SHARE_LINK)).job.recipeId).toBe(recipe.id);
  });

  it('imports the post again once the recipe is deleted', async () => {
    await client.delete(`/recipes/${recipe.id}`);
    expect((await runImport(client, SHARE_LINK)).recipe.sourceUrl).toBe(POST_LINK.url);
  });

  it('imports the post for another user', async () => {
    const otherClient = await server.signIn();
    expect((await runImport(otherClient, SHARE_LINK)).recipe.ownerId).toBe(otherClient.user.id);
  });
});

describe('a share link to a post that is being imported', () => {
  const runnerEvents = new EventEmitter();
  let runningJob;
  let shareJob;
  beforeEach(async () => {
    runner.mockImplementation(({ signal }) =>
      once(runnerEvents, 'finish', { signal }).then(buildImportResult),
    );
    runningJob = await startImport(client, POST_LINK);
    await waitUntil(() => runner.mock.lastCall);
    shareJob = await startImport(client, SHARE_LINK);
    await waitForJob(client, shareJob, ({ id }) => id === runningJob.id);
  });

  it('ends with the one draft of the running job', async () => {
    runnerEvents.emit('finish');
    const { recipeId } = await waitForJobEnd(client, shareJob);
    expect(await listRecipes(client)).toMatchObject([{ id: recipeId }]);
  });

  it('costs no request', async () => {
    expect(await countUsedRequests(client)).toBe(1);
  });

  it('is not listed as a second job', async () => {
    expect(await listJobIds(client)).toEqual([runningJob.id]);
  });

  it('is deleted with the running job', async () => {
    await client.delete(`/imports/${runningJob.id}`);
    expect((await client.get(`/imports/${shareJob.id}`)).status).toBe(404);
  });
});
