import { parseArgs } from 'node:util';

import { loadEnvironment, StartupError } from '@tamarindo/server/settings';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';

import { type DevStack, startDevStack } from './dev-stack.ts';
import { buildDatabaseUrl, createDatabaseIfMissing, getDatabaseName } from './local-database.ts';
import { TYPING_PACING } from './model/index.ts';
import { startPreview } from './preview.ts';
import { seedSampleAccount } from './sample-account.ts';

const DEFAULT_DATABASE_NAME = 'tamarindo_dev';
const PREFERRED_API_PORT = 3000;
/** Long enough to see the Fetching stage. */
const FETCH_DELAY_MS = 1200;

function printSummary({ config }: DevStack, previewUrl: string | undefined): void {
  const lines = [
    '',
    'Tamarindo is running. Ctrl-C stops it.',
    ...(previewUrl ? [`  Preview         ${previewUrl}`] : []),
    `  API             ${config.apiUrl}`,
    `  Stand-ins       ${config.standIns.join('; ') || 'none on the server'}`,
    `  Sample account  ${config.sampleEmail} (signs in by mailed code, like any address)`,
    '  Sample links',
    ...config.sampleLinks.map(({ url, description }) => `    ${url.padEnd(48)}${description}`),
    '',
  ];
  console.log(lines.join('\n'));
}

try {
  const { values: flags } = parseArgs({ options: { preview: { type: 'boolean' } } });
  const environment = loadEnvironment();
  const databaseUrl = buildDatabaseUrl(
    environment.DATABASE_URL,
    getDatabaseName(environment.DATABASE_URL) || DEFAULT_DATABASE_NAME,
  );
  await createDatabaseIfMissing(databaseUrl);

  const port = await getPort({ port: PREFERRED_API_PORT, host: '127.0.0.1' });
  const stack = await startDevStack({
    environment: {
      PORT: String(port),
      LOG_LEVEL: 'warn',
      ...environment,
      DATABASE_URL: databaseUrl,
    },
    pacing: TYPING_PACING,
    fetchDelayMs: FETCH_DELAY_MS,
    log: console.log,
  });
  await seedSampleAccount(stack.context, {
    importsReels: !environment.AI_API_KEY && !environment.YT_DLP_PATH,
  });

  const stopController = new AbortController();
  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    stopController.abort();
    await stack.close();
  });
  const previewUrl = flags.preview
    ? await startPreview(stack.phoneUrl, stopController.signal)
    : undefined;
  printSummary(stack, previewUrl);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
