import { once } from 'node:events';
import { connect } from 'node:net';
import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { execaNode } from 'execa';
import getPort from 'get-port';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createApiClient } from '../../../test/support/api-client.ts';
import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { buildTestEnvironment, startTestServer } from '../../../test/support/test-server.ts';
import { putRecipe } from '../recipes/support/recipe-api.ts';
import { waitForBlockedQueries, waitUntil } from '../support/waits.ts';

const ENTRY_POINT_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

const server = await startTestServer({ environment: { ROLE: 'api' } });
const { settings } = server.context;

afterAll(() => server.close());

/** Runs what `npm start` runs, in a directory without `.env`. */
function startProcess(environment) {
  const subprocess = execaNode(ENTRY_POINT_PATH, {
    nodeOptions: ['--import', 'tsx'],
    cwd: import.meta.dirname,
    env: environment,
    reject: false,
  });
  onTestFinished(() => subprocess.kill('SIGKILL'));
  return subprocess;
}

function isListening(client) {
  return client.get('/health', { connection: 'close' }).then(
    () => true,
    () => false,
  );
}

it('names each missing setting and exits with code 1', async () => {
  const { exitCode, stderr } = await startProcess(
    Object.fromEntries(Object.keys(settings).map((name) => [name, ''])),
  );
  expect(exitCode).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'AI_API_KEY',
  ]);
});

it.each([
  ['PostgreSQL is not running', 'postgres://127.0.0.1:1/tamarindo'],
  ['the password is not percent-encoded', 'postgres://user:a#b@127.0.0.1:1/tamarindo'],
])('says what to do when %s', async (_name, databaseUrl) => {
  const environment = { DATABASE_URL: databaseUrl };
  await expect(server.startPeer({ environment })).rejects.toThrow('Start it, or set DATABASE_URL');
});

it('says what to do when the port is in use', async () => {
  const environment = { PORT: String(settings.PORT) };
  await expect(server.startPeer({ environment })).rejects.toThrow(
    '(EADDRINUSE). Change HOST or PORT',
  );
});

it('leaves no worker connected when it cannot listen', async () => {
  const databaseUrl = new URL(settings.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', 'failed_start');
  const environment = { PORT: String(settings.PORT), DATABASE_URL: databaseUrl.href };
  await expect(server.startPeer({ environment })).rejects.toThrow();

  const listConnections = () => server.runSql`
    select 1 from pg_stat_activity
    where datname = current_database() and application_name = 'failed_start'`;
  await expect.poll(listConnections, { timeout: 10_000 }).toEqual([]);
});

it('opens no port with ROLE=worker', async () => {
  const worker = await server.startPeer({ environment: { ROLE: 'worker' } });
  onTestFinished(() => worker.close());
  expect(await isListening(worker.guest)).toBe(false);
});

it('closes a connection that never sent a request when it shuts down', async () => {
  const peer = await server.startPeer({ environment: { ROLE: 'api' } });
  const socket = connect(peer.context.settings.PORT, '127.0.0.1');
  await peer.guest.get('/health');
  await Promise.all([peer.close(), once(socket, 'close')]);
  expect(socket.readyState).toBe('closed');
});

it('finishes a running request after SIGTERM, and exits with code 0', async () => {
  const port = await getPort({ host: '127.0.0.1' });
  const environment = buildTestEnvironment({
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    port,
  });
  const subprocess = startProcess(environment);
  const client = createApiClient(environment.PUBLIC_URL, (await server.signIn()).token);
  await waitUntil(() => isListening(client));

  let pendingWrite;
  await server.context.database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table recipes`);
    pendingWrite = putRecipe(client, buildRecipe());
    await waitForBlockedQueries(server, 1);
    subprocess.kill('SIGTERM');
    await waitUntil(async () => !(await isListening(client)));
  });

  expect((await pendingWrite).status).toBe(200);
  expect((await subprocess).exitCode).toBe(0);
});
