import { startServer } from '@tamarindo/server/server';
import { createServices } from '@tamarindo/server/services';
import { parseSettings } from '@tamarindo/server/settings';
import { sql } from 'drizzle-orm';
import getPort from 'get-port';

import { startMailInbox } from '../../dev/server/mail-inbox.ts';
import { createApiClient, signInByMail } from './api-client.ts';
import { createTestDatabase } from './test-database.ts';

/** Settings under which nothing leaves loopback: the AI and proxy ports are closed and yt-dlp is absent. */
export function buildTestEnvironment({ databaseUrl, smtpUrl, port }) {
  return {
    DATABASE_URL: databaseUrl,
    // Test files run in parallel, and PostgreSQL allows 100 connections by default.
    DATABASE_POOL_SIZE: '10',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Tamarindo <hello@example.com>',
    AI_BASE_URL: 'http://127.0.0.1:1/v1',
    AI_API_KEY: 'test-key',
    INSTAGRAM_PROXY: 'http://127.0.0.1:1',
    YT_DLP_PATH: '/nonexistent/yt-dlp',
    FFMPEG_PATH: process.env.FFMPEG_PATH,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  };
}

async function startInstance(
  { databaseUrl, inbox },
  { environment = {}, serviceOverrides = {}, limits = {}, logger = undefined } = {},
) {
  const port = await getPort({ host: '127.0.0.1' });
  const settings = parseSettings({
    // A pooled connection saves the SMTP greeting delay at every sign-in.
    ...buildTestEnvironment({ databaseUrl, smtpUrl: `${inbox.smtpUrl}?pool=true`, port }),
    ...environment,
  });
  const server = await startServer({
    settings,
    logger,
    services: createServices(settings, serviceOverrides),
    // A worker notices a cancellation at its next heartbeat.
    jobTimings: { heartbeatIntervalMs: 100 },
    // Every test user signs in from the same loopback address.
    limits: {
      codesPerClientPerHour: 100_000,
      signInAttemptsPerClientPerMinute: 100_000,
      ...limits,
    },
  });

  const url = settings.PUBLIC_URL;
  return {
    ...server,
    url,
    inbox,
    guest: createApiClient(url),
    signIn: (email = undefined) => signInByMail(url, inbox, email),
    /** A template tag that runs an SQL statement and returns its rows. */
    async runSql(strings, ...values) {
      return (await server.context.database.execute(sql(strings, ...values))).rows;
    },
  };
}

/**
 * Starts the real server on a throw-away database, with its mail going to a loopback inbox.
 * Options: `environment`, `serviceOverrides`, `limits`, `logger`, and a test `database` to take over.
 */
export async function startTestServer({ database = undefined, ...options } = {}) {
  database ??= await createTestDatabase();
  const resources = { databaseUrl: database.url, inbox: await startMailInbox() };
  const server = await startInstance(resources, options);
  return {
    ...server,
    /** Starts another instance on the same database and inbox. The caller closes it. */
    startPeer: (peerOptions = {}) => startInstance(resources, peerOptions),
    async close() {
      await Promise.all([server.close(), resources.inbox.close()]);
      await database.drop();
    },
  };
}
