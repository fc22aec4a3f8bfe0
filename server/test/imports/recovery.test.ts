import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { execaNode } from 'execa';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { buildTestEnvironment, startTestServer } from '../../../test/support/test-server.ts';
import { createPool } from '../../src/database/database.ts';
import { acquireLease } from '../../src/imports/jobs/lease.ts';
import { recoverJobs } from '../../src/imports/jobs/recover-jobs.ts';
import { runJob } from '../../src/imports/jobs/run-job.ts';
import { DEFAULT_JOB_TIMINGS } from '../../src/imports/jobs/timings.ts';
import { importJobs } from '../../src/imports/tables.ts';
import { startWorker } from '../../src/worker/worker.ts';
import { waitUntil } from '../support/waits.ts';
import {
  countPictures,
  countUsedRequests,
  listRecipes,
  listWorkDirectories,
  startImport,
  waitForJob,
  waitForJobEnd,
} from './support/import-api.ts';
import { buildImportResult, runUntilAborted } from './support/import-results.ts';

const WORKER_SCRIPT_PATH = fileURLToPath(new URL('support/stalled-worker.ts', import.meta.url));
let server;
let client;

beforeAll(async () => {
  server = await startTestServer({ environment: { ROLE: 'api' } });
});
afterAll(() => server.close());
beforeEach(async () => {
  client = await server.signIn();
});
afterEach(() => server.context.database.delete(importJobs));

function buildContext(runImport) {
  return { ...server.context, services: { importRunner: { runImport } } };
}

/** Runs a worker in this process until `task` ends, and returns the result of `task`. */
async function runWithWorker(runImport, timings, task) {
  const pool = createPool(server.context.settings.DATABASE_URL, server.context.logger);
  const worker = await startWorker(buildContext(runImport), pool, {
    ...DEFAULT_JOB_TIMINGS,
    ...timings,
  });
  try {
    return await task();
  } finally {
    await worker.stop();
    await pool.end();
  }
}

function runAttempt(job, runImport) {
  const options = { timings: DEFAULT_JOB_TIMINGS, shutdownSignal: new AbortController().signal };
  return runJob(buildContext(runImport), job.id, options);
}

async function getJob({ id }) {
  return (await client.get(`/imports/${id}`)).body;
}

it('finishes the job of a killed worker process, with one recipe and no orphaned data', async () => {
  const { DATABASE_URL: databaseUrl, SMTP_URL: smtpUrl } = server.context.settings;
  const workerProcess = execaNode(WORKER_SCRIPT_PATH, {
    nodeOptions: ['--import', 'tsx'],
    env: buildTestEnvironment({ databaseUrl, smtpUrl, port: 0 }),
    reject: false,
  });
  onTestFinished(() => workerProcess.kill('SIGKILL'));
  const job = await waitForJob(client, await startImport(client), ({ imageUrl }) => imageUrl);
  workerProcess.kill('SIGKILL');
  await workerProcess;

  const timings = { heartbeatIntervalMs: 50, leaseTimeoutMs: 3000, recoveryIntervalMs: 100 };
  const endedJob = await runWithWorker(buildImportResult, timings, () =>
    waitForJobEnd(client, job),
  );

  expect(await listRecipes(client)).toMatchObject([{ id: endedJob.recipeId }]);
  expect(await countPictures(server, client)).toBe(1);
  expect(listWorkDirectories(job)).toEqual([]);
});

it('recovers a job within a minute on the default timings', () => {
  const { leaseTimeoutMs, recoveryIntervalMs } = DEFAULT_JOB_TIMINGS;
  expect(leaseTimeoutMs + recoveryIntervalMs).toBeLessThan(60_000);
});

it('fails and refunds a job that loses a second worker', async () => {
  const job = await startImport(client);
  for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
    await acquireLease(server.context.database, job.id);
    await recoverJobs(server.context, 0);
  }
  expect(await getJob(job)).toMatchObject({ status: 'failed', cause: 'server_error' });
  expect(await countUsedRequests(client)).toBe(0);
});

it('recovers a job once when two workers find it together', async () => {
  const job = await startImport(client);
  await acquireLease(server.context.database, job.id);
  await Promise.all([recoverJobs(server.context, 0), recoverJobs(server.context, 0)]);
  expect(await server.context.database.select().from(importJobs)).toMatchObject([
    { status: 'queued', recoveryCount: 1 },
  ]);
});

it('discards the result of a worker whose lease has expired', async () => {
  const job = await startImport(client);
  await runAttempt(job, async () => {
    await recoverJobs(server.context, 0);
    await runAttempt(job, buildImportResult);
    return buildImportResult();
  });
  expect(await listRecipes(client)).toMatchObject([{ id: (await getJob(job)).recipeId }]);
});

it('runs a job once when it is delivered twice', async () => {
  const job = await startImport(client);
  const runImport = vi.fn(buildImportResult);
  await Promise.all([runAttempt(job, runImport), runAttempt(job, runImport)]);
  expect(runImport).toHaveBeenCalledOnce();
});

it('renews the lease of a job that reports no progress', async () => {
  const { database } = server.context;
  const job = await startImport(client);
  await runWithWorker(
    runUntilAborted,
    { heartbeatIntervalMs: 50, recoveryIntervalMs: 60_000 },
    async () => {
      await waitForJob(client, job, ({ imageUrl }) => imageUrl);
      await database.update(importJobs).set({ heartbeatAt: new Date(0) });
      await waitUntil(() =>
        database.$count(importJobs, sql`heartbeat_at > created_at`).then(Boolean),
      );
      await recoverJobs(server.context, 60_000);
      expect((await getJob(job)).status).toBe('fetching');
    },
  );
});

it('runs a queued job whose queue entry was lost', async () => {
  const job = await startImport(client);
  await server.context.database.execute(sql`select graphile_worker.remove_job(${job.id})`);
  await recoverJobs(server.context, 0);
  const endedJob = await runWithWorker(buildImportResult, {}, () => waitForJobEnd(client, job));
  expect(endedJob.status).toBe('done');
});

it("keeps a waiting batch behind another user's first import", async () => {
  await startImport(client);
  const secondJob = await startImport(client);
  await recoverJobs(server.context, 0);
  const otherUserJob = await startImport(await server.signIn());

  const queueEntries = await server.runSql`
    select key from graphile_worker.jobs
    where key in (${secondJob.id}, ${otherUserJob.id}) order by priority, run_at`;
  expect(queueEntries).toEqual([{ key: otherUserJob.id }, { key: secondJob.id }]);
});

it('requeues a job at every graceful shutdown', async () => {
  const job = await startImport(client);
  for (let shutdownCount = 0; shutdownCount < 2; shutdownCount++) {
    await runWithWorker(runUntilAborted, {}, () => waitForJob(client, job, ({ stage }) => stage));
    expect((await getJob(job)).status).toBe('queued');
  }
  const endedJob = await runWithWorker(buildImportResult, {}, () => waitForJobEnd(client, job));
  expect(endedJob.status).toBe('done');
});

it('fails an attempt that exceeds its timeout', async () => {
  const job = await startImport(client);
  const endedJob = await runWithWorker(runUntilAborted, { attemptTimeoutMs: 100 }, () =>
    waitForJobEnd(client, job),
  );
  expect(endedJob).toMatchObject({ errorCode: 'network', cause: 'timeout' });
});
