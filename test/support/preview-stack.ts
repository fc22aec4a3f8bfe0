import { join } from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';

import { startDevStack } from '../../dev/server/dev-stack.ts';
import { EXPO_ENVIRONMENT, PREVIEW_PROJECT_DIRECTORY } from '../../dev/server/expo-cli.ts';
import { createTestDatabase } from './test-database.ts';

const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? join(PREVIEW_PROJECT_DIRECTORY, 'dist');

/** Makes a production build of the preview, unless `PREVIEW_DIRECTORY` names one to reuse. */
export async function exportPreview() {
  if (process.env.PREVIEW_DIRECTORY) return;
  await execa('expo', ['export', '--platform', 'web'], {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    preferLocal: true,
  });
}

/** Serves the exported preview at `phoneUrl`, with the real server on a throw-away database. */
export async function startPreviewStack({ environment = {}, ...options } = {}) {
  const database = await createTestDatabase();
  const stack = await startDevStack({
    environment: {
      DATABASE_URL: database.url,
      PORT: String(await getPort({ host: '127.0.0.1' })),
      FFMPEG_PATH: process.env.FFMPEG_PATH,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...environment,
    },
    previewDirectory: PREVIEW_DIRECTORY,
    fetchDelayMs: 1000,
    limits: { codesPerClientPerHour: 100_000 },
    log: () => {},
    ...options,
  });
  return {
    ...stack,
    async close() {
      await stack.close();
      await database.drop();
    },
  };
}
