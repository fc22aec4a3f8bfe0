// Records this release's database, and its API's responses, for upgrade.test.ts. Needs pg_dump.
// Usage, once for each release: npx tsx server/test/release/record-sample.ts
import { hash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';

import { execa } from 'execa';

import { createApiClient } from '../../../test/support/api-client.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import packageJson from '../../package.json' with { type: 'json' };
import { ImportError } from '../../src/imports/import-error.ts';
import { runJob } from '../../src/imports/jobs/run-job.ts';
import { DEFAULT_JOB_TIMINGS } from '../../src/imports/jobs/timings.ts';
import { buildImportResult } from '../imports/support/import-results.ts';
import { buildCompleteRecipe } from '../recipes/support/complete-recipe.ts';
import { pullChanges, putRecipe } from '../recipes/support/recipe-api.ts';
import { buildEventBatch } from '../usage/support/event-batch.ts';
import { readResponses, SAMPLE_EMAIL, SAMPLE_TOKEN, SAMPLES_URL } from './sample.ts';

const DONE_POST_URL = 'https://www.instagram.com/reel/Done/';
const FAILED_POST_URL = 'https://www.instagram.com/reel/Private/';

async function runImport({ url }) {
  if (url === FAILED_POST_URL) throw new ImportError('private', 'The post is private');
  return buildImportResult();
}

/** Writes to every table, and returns the paths that read the data back. */
async function populateAccount(server) {
  const client = await server.signIn(SAMPLE_EMAIL);
  await client.patch('/me', { displayName: 'Sample cook', locale: 'de', theme: 'ocean' });
  await client.post('/events', buildEventBatch());
  await server.guest.post('/auth/code', { email: SAMPLE_EMAIL });

  const recipe = buildCompleteRecipe({ originalId: null });
  await putRecipe(client, recipe);
  const { cursor } = await pullChanges(client);
  await putRecipe(client, {
    ...recipe,
    id: crypto.randomUUID(),
    status: 'draft',
    originalId: recipe.id,
  });
  await client.delete(`/recipes/${crypto.randomUUID()}`);

  const jobPaths = [];
  for (const url of [DONE_POST_URL, FAILED_POST_URL]) {
    const { body: job } = await client.post('/imports', { url });
    await runJob(server.context, job.id, {
      timings: DEFAULT_JOB_TIMINGS,
      shutdownSignal: new AbortController().signal,
    });
    jobPaths.push(`/imports/${job.id}`);
  }
  const picturePath = new URL((await client.get(jobPaths[0])).body.imageUrl).pathname;

  await server.runSql`update sessions set token_hash = ${hash('sha256', SAMPLE_TOKEN)}`;
  return [
    '/me',
    '/quota',
    '/recipes',
    `/recipes?since=${cursor}`,
    '/imports',
    ...jobPaths,
    picturePath,
  ];
}

/** Leaves out the queue's schema, which graphile-worker creates and migrates by itself. */
async function dumpDatabase(databaseUrl) {
  const options = [
    '--schema=public',
    '--schema=drizzle',
    '--column-inserts',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
  ];
  const { stdout: lines } = await execa('pg_dump', [...options, databaseUrl], { lines: true });
  // Comments, psql's own commands, blank lines, and a schema that every database has.
  const omittedLinePattern = /^(--|\\|$|CREATE SCHEMA public)/;
  return lines.filter((line) => !omittedLinePattern.test(line)).join('\n');
}

const server = await startTestServer({
  environment: { ROLE: 'api' },
  serviceOverrides: { importRunner: { runImport } },
});
try {
  const paths = await populateAccount(server);
  const responses = await readResponses(createApiClient(server.url, SAMPLE_TOKEN), paths);
  const statements = await dumpDatabase(server.context.settings.DATABASE_URL);

  const directoryUrl = new URL(`${packageJson.version}/`, SAMPLES_URL);
  mkdirSync(directoryUrl, { recursive: true });
  writeFileSync(new URL('database.sql', directoryUrl), `${statements}\n`);
  writeFileSync(
    new URL('responses.json', directoryUrl),
    JSON.stringify({ recordedAt: new Date(), responses }, null, 2),
  );
} finally {
  await server.close();
}
