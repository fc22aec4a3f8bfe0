import { startServer } from '@tamarindo/server/server';
import { createServices } from '@tamarindo/server/services';
import { parseSettings } from '@tamarindo/server/settings';
import getPort from 'get-port';

import { startMailInbox } from '../../dev/server/mail-inbox.ts';
import { createApiClient, signInByMail } from './api-client.ts';
import { createTestDatabase } from './test-database.ts';

/** Settings under which nothing leaves loopback: the AI address is closed and yt-dlp is absent. */
export function buildTestEnvironment({ databaseUrl, smtpUrl, port }) {
  return {
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Tamarindo <hello@example.com>',
    AI_BASE_URL: 'http://127.0.0.1:1/v1',
    AI_API_KEY: 'test-key',
    YT_DLP_PATH: '/nonexistent/yt-dlp',
    FFMPEG_PATH: process.env.FFMPEG_PATH,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  };
}

/** Starts the real server on a throw-away database, with its mail going to a loopback inbox. */
export async function startTestServer({
  environment = {},
  serviceOverrides = {},
  limits = {},
  logger = undefined,
} = {}) {
  const [database, inbox] = await Promise.all([createTestDatabase(), startMailInbox()]);
  const port = await getPort({ host: '127.0.0.1' });
  const settings = parseSettings({
    ...buildTestEnvironment({ databaseUrl: database.url, smtpUrl: inbox.smtpUrl, port }),
    ...environment,
  });
  const server = await startServer({
    settings,
    logger,
    services: createServices(settings, serviceOverrides),
    // Every test user signs in from the same loopback address.
    limits: { codesPerClientPerHour: 100_000, ...limits },
  });

  const url = settings.PUBLIC_URL;
  return {
    url,
    inbox,
    context: server.context,
    guest: createApiClient(url),
    signIn: (email = undefined) => signInByMail(url, inbox, email),
    async close() {
      await Promise.all([server.close(), inbox.close()]);
      await database.drop();
    },
  };
}
