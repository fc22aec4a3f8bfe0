import { join } from 'node:path';

import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';

import {
  buildDatabaseUrl,
  dropDatabase,
  getDatabaseName,
} from '../../../dev/server/local-database.ts';
import { startMailInbox } from '../../../dev/server/mail-inbox.ts';
import { isFfmpegMissing } from '../../../test/support/ffmpeg.ts';
import { startScriptedModel } from '../../../test/support/scripted-model.ts';
import { createTestDatabase } from '../../../test/support/test-database.ts';
import { buildTestEnvironment } from '../../../test/support/test-server.ts';
import { checkDatabase } from '../../src/doctor/check-services.ts';
import { runDoctor } from '../../src/doctor/run-doctor.ts';
import { createServices } from '../../src/services.ts';
import { parseSettings } from '../../src/settings.ts';
import { buildImportedRecipe } from '../imports/support/import-results.ts';
import { printMetadata, setUpScriptedYtDlp } from '../imports/support/scripted-yt-dlp.ts';

const LINK = 'https://www.instagram.com/reel/C/';
const ytDlp = setUpScriptedYtDlp();
let database;
let inbox;
let model;

beforeAll(async () => {
  const models = [
    { id: 'current' },
    { id: 'deprecated', shutdown_date: '2999-01-01' },
    { id: 'retired', shutdown_date: '2020-01-01' },
  ];
  [database, inbox, model] = await Promise.all([
    createTestDatabase(),
    startMailInbox(),
    startScriptedModel({ models }),
  ]);
});
afterAll(() => Promise.all([database.drop(), inbox.close(), model.close()]));
beforeEach(() => model.reset());

async function runChecks({ environment = {}, scenario = {}, link = undefined } = {}) {
  ytDlp.setScenario({
    version: { stdout: '2026.08.19' },
    targets: { stdout: 'Chrome-136  Macos-15  curl_cffi' },
    ...scenario,
  });
  const settings = parseSettings({
    ...buildTestEnvironment({ databaseUrl: database.url, smtpUrl: inbox.smtpUrl, port: 0 }),
    AI_BASE_URL: model.baseUrl,
    AI_MODEL: 'current',
    SPEECH_MODEL: 'current',
    YT_DLP_PATH: ytDlp.path,
    ...environment,
  });
  const lines = [];
  const printLine = (line) => lines.push(line);
  const isHealthy = await runDoctor({
    settings,
    services: createServices(settings),
    link,
    printLine,
  });
  return { isHealthy, output: lines.join('\n') };
}

it.skipIf(isFfmpegMissing)('passes a working setup without a paid call', async () => {
  const { isHealthy, output } = await runChecks();
  expect(isHealthy, output).toBe(true);
  expect(model.requests).toEqual([]);
});

it.each([
  ['DATABASE_URL', 'postgres://127.0.0.1:1/tamarindo'],
  ['SMTP_URL', 'smtp://127.0.0.1:1'],
  ['FFMPEG_PATH', join(ytDlp.directory, 'missing')],
  ['YT_DLP_PATH', join(ytDlp.directory, 'missing')],
  ['AI_MODEL', 'unlisted'],
  ['SPEECH_MODEL', 'retired'],
])('fails and names %s when that setting is wrong', async (name, value) => {
  const result = await runChecks({ environment: { [name]: value } });
  expect(result).toEqual({ isHealthy: false, output: expect.stringContaining(name) });
});

it('reports a database that is not in UTF-8', async () => {
  const name = `${getDatabaseName(database.url)}_latin1`;
  const databaseUrl = buildDatabaseUrl(database.url, name);
  const pool = new pg.Pool({ connectionString: database.url });
  onTestFinished(() => Promise.all([pool.end(), dropDatabase(databaseUrl)]));
  await pool.query(`create database ${name} encoding 'LATIN1' locale 'C' template template0`);

  expect(await checkDatabase(databaseUrl)).toEqual({
    level: 'fail',
    message: 'The encoding is LATIN1',
  });
});

it('reports an outdated yt-dlp', async () => {
  const { output } = await runChecks({ scenario: { version: { stdout: '2026.03.17' } } });
  expect(output).toContain('fail  yt-dlp: Version 2026.03.17 is too old');
});

it('reports a yt-dlp without curl_cffi', async () => {
  const { output } = await runChecks({
    scenario: { targets: { stdout: 'Chrome  -  curl_cffi (unavailable)' } },
  });
  expect(output).toMatch(/^fail {2}yt-dlp: .* lacks curl_cffi/m);
});

it("warns of a model's coming shutdown", async () => {
  const { output } = await runChecks({ environment: { AI_MODEL: 'deprecated' } });
  expect(output).toContain('warn  Recipe model: "deprecated" shuts down on 2999-01-01');
});

it('imports a given link and says what was read', async () => {
  model.queueReplies({ recipe: buildImportedRecipe({ title: 'Crêpes' }), reply: '' });
  const { output } = await runChecks({
    link: LINK,
    scenario: { metadata: printMetadata({ formats: [] }) },
  });
  expect(output).toMatch(/Import: "Crêpes".* from the caption only/);
});

it('reports the cause of a failed import', async () => {
  const { output } = await runChecks({
    link: LINK,
    scenario: { metadata: { stderr: 'ERROR: HTTP Error 429' } },
  });
  expect(output).toContain('fail  Import: instagram_blocked');
});
