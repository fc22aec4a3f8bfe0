import { hash } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { runImport, startImport, waitForJob } from '../imports/support/import-api.ts';
import { buildImportResult, runUntilAborted } from '../imports/support/import-results.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';
import { waitForBlockedQueries, waitForEmptyQueue } from '../support/waits.ts';
import { buildEventBatch } from '../usage/support/event-batch.ts';

const importRunner = { runImport: vi.fn(async () => buildImportResult()) };
const server = await startTestServer({ serviceOverrides: { importRunner } });
let client;

afterAll(() => server.close());
beforeEach(async () => {
  client = await server.signIn();
});

describe('a session', () => {
  function ageSessions(interval) {
    return server.runSql`update sessions set last_used_at = last_used_at - ${interval}::interval`;
  }

  it('is stored as the hash of its token', async () => {
    const rows = await server.runSql`select * from sessions where owner_id = ${client.user.id}`;
    expect(rows).toMatchObject([{ token_hash: hash('sha256', client.token) }]);
    expect(JSON.stringify(rows)).not.toContain(client.token);
  });

  it('ends at sign-out', async () => {
    await client.delete('/auth/session');
    expect((await client.get('/me')).body.code).toBe('unauthorized');
  });

  it("outlasts another phone's sign-out", async () => {
    const secondClient = await server.signIn(client.user.email);
    await secondClient.delete('/auth/session');
    expect((await client.get('/me')).status).toBe(200);
  });

  it('expires after 180 days without use', async () => {
    await ageSessions('181 days');
    expect((await client.get('/me')).status).toBe(401);
  });

  it('is extended by use', async () => {
    await ageSessions('179 days');
    await client.get('/me');
    await ageSessions('179 days');
    expect((await client.get('/me')).status).toBe(200);
  });
});

describe('PATCH /me', () => {
  it('carries settings to another phone', async () => {
    const update = { displayName: 'Zoë', locale: 'ja', theme: 'ocean', mode: 'dark' };
    await client.patch('/me', update);
    expect((await server.signIn(client.user.email)).user).toEqual({ ...client.user, ...update });
  });

  it('ignores fields that the user may not change', async () => {
    await client.patch('/me', { email: 'other@example.com', id: crypto.randomUUID() });
    expect((await client.get('/me')).body).toEqual(client.user);
  });
});

describe('DELETE /me', () => {
  function listTables() {
    return server.runSql`
      select schemaname, tablename from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema') order by tablename`;
  }

  /** Returns the name of every table, in any schema, that holds one of `values` or its hash. */
  async function findTablesContaining(values) {
    const pattern = values.flatMap((value) => [value, hash('sha256', value)]).join('|');
    const tableNames = [];
    for (const { schemaname, tablename } of await listTables()) {
      const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
      const rows =
        await server.runSql`select 1 from ${table} record where record::text ~ ${pattern}`;
      if (rows.length > 0) tableNames.push(tablename);
    }
    return tableNames;
  }

  /** Uses every feature, and returns the values that identify the user's rows. */
  async function populateAccount() {
    const recipe = buildRecipe({ messages: [{ role: 'user', text: 'Less salt' }] });
    await putRecipe(client, recipe);
    await client.delete(`/recipes/${crypto.randomUUID()}`);
    const { job } = await runImport(client);
    await client.post('/events', buildEventBatch());
    await server.guest.post('/auth/code', { email: client.user.email });
    await waitForEmptyQueue(server);
    return [client.user.id, client.user.email, client.token, recipe.id, job.id, job.recipeId];
  }

  it('leaves nothing of a user who had rows in every table', async () => {
    const identifiers = await populateAccount();
    const appTables = (await listTables()).filter(({ schemaname }) => schemaname === 'public');
    expect(await findTablesContaining(identifiers)).toEqual(
      appTables.map(({ tablename }) => tablename),
    );

    await client.delete('/me');
    expect(await findTablesContaining(identifiers)).toEqual([]);
  });

  it('leaves nothing when a running import finishes after the deletion', async () => {
    const identifiers = await populateAccount();
    importRunner.runImport.mockImplementationOnce((run) =>
      runUntilAborted(run).catch(buildImportResult),
    );
    const job = await waitForJob(client, await startImport(client), ({ imageUrl }) => imageUrl);

    await client.delete('/me');
    await waitForEmptyQueue(server);
    expect(await findTablesContaining([...identifiers, job.id])).toEqual([]);
  });

  it('ends the sessions of all phones', async () => {
    const secondClient = await server.signIn(client.user.email);
    await client.delete('/me');
    expect((await secondClient.get('/me')).status).toBe(401);
  });

  it.each([
    ['a recipe', () => putRecipe(client, buildRecipe())],
    ['events', () => client.post('/events', buildEventBatch())],
  ])('makes a concurrent write of %s answer 401', async (_name, sendRequest) => {
    let pendingResponse;
    await server.context.database.transaction(async (transaction) => {
      await transaction.execute(sql`delete from users where id = ${client.user.id}`);
      pendingResponse = sendRequest();
      await waitForBlockedQueries(server, 1);
    });
    expect((await pendingResponse).body.code).toBe('unauthorized');
  });
});
