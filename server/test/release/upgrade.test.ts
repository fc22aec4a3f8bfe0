import { readdirSync, readFileSync } from 'node:fs';

import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createApiClient } from '../../../test/support/api-client.ts';
import { createTestDatabase } from '../../../test/support/test-database.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import packageJson from '../../package.json' with { type: 'json' };
import { pullChanges, putRecipe } from '../recipes/support/recipe-api.ts';
import { readResponses, SAMPLE_EMAIL, SAMPLE_TOKEN, SAMPLES_URL } from './sample.ts';

const versions = readdirSync(SAMPLES_URL).filter((name) => !name.startsWith('.'));

function readSampleFile(version, fileName) {
  return readFileSync(new URL(`${version}/${fileName}`, SAMPLES_URL), 'utf8');
}

async function restoreSample(version) {
  const database = await createTestDatabase();
  const connection = new pg.Client(database.url);
  await connection.connect();
  await connection.query(readSampleFile(version, 'database.sql'));
  // Sessions expire by PostgreSQL's clock, which a test cannot set.
  await connection.query('update public.sessions set last_used_at = now()');
  await connection.end();
  return database;
}

it('has a sample of this release, from record-sample.ts', () => {
  expect(versions).toContain(packageJson.version);
});

describe.each(versions)('on the database of release %s', (version) => {
  const { recordedAt, responses } = JSON.parse(readSampleFile(version, 'responses.json'));
  let server;
  let client;

  beforeAll(async () => {
    server = await startTestServer({
      database: await restoreSample(version),
      environment: { ROLE: 'api' },
    });
    client = createApiClient(server.url, SAMPLE_TOKEN);
    vi.setSystemTime(recordedAt);
  });
  afterAll(async () => {
    vi.useRealTimers();
    await server.close();
  });

  it('returns everything that the release returned', async () => {
    expect(await readResponses(client, Object.keys(responses))).toMatchObject(responses);
  });

  it('signs in to the existing account', async () => {
    expect((await server.signIn(SAMPLE_EMAIL)).user).toMatchObject(responses['/me']);
  });

  it("delivers a new edit after the release's cursor", async () => {
    const { recipes, cursor } = responses['/recipes'];
    await putRecipe(client, recipes[0], { title: 'Edited', updatedAt: recordedAt });
    expect((await pullChanges(client, cursor)).recipes).toMatchObject([{ title: 'Edited' }]);
  });
});
