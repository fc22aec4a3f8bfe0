import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { buildPostUrl } from '@tamarindo/core';
import { eq } from 'drizzle-orm';

import { importJobs } from '../../../src/imports/tables.ts';
import { pictures } from '../../../src/pictures/tables.ts';
import { waitForEmptyQueue, waitUntil } from '../../support/waits.ts';

/** Starts an import and returns its job. The default link is to a new post. */
export async function startImport(client, body = {}) {
  const response = await client.post('/imports', { url: buildPostUrl(randomUUID()), ...body });
  if (response.status !== 200) throw new Error(`POST /imports failed with ${response.body.code}`);
  return response.body;
}

export function waitForJob(client, { id }, condition) {
  return waitUntil(async () => {
    const { body: job } = await client.get(`/imports/${id}`);
    return condition(job) && job;
  });
}

export function waitForJobEnd(client, job) {
  return waitForJob(client, job, ({ status }) => status === 'done' || status === 'failed');
}

export async function listJobIds(client) {
  return (await client.get('/imports')).body.imports.map(({ id }) => id);
}

export async function listRecipes(client) {
  return (await client.get('/recipes')).body.recipes;
}

/** Runs an import to its end. Returns its `job`, and its `recipe` if it made one. */
export async function runImport(client, body = {}) {
  const job = await waitForJobEnd(client, await startImport(client, body));
  return { job, recipe: (await listRecipes(client)).find(({ id }) => id === job.recipeId) };
}

/** Also waits for the worker, whose unfinished attempt would otherwise call the next test's mocks. */
export async function cancelAllJobs(server) {
  await server.context.database.delete(importJobs);
  await waitForEmptyQueue(server);
}

export async function countUsedRequests(client) {
  const { limit, remaining } = (await client.get('/quota')).body;
  return limit - remaining;
}

export function countPictures(server, client) {
  return server.context.database.$count(pictures, eq(pictures.ownerId, client.user.id));
}

export function listWorkDirectories(job) {
  return readdirSync(tmpdir()).filter((name) => name.includes(job.id));
}
