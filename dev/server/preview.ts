import { setTimeout } from 'node:timers/promises';

import { StartupError } from '@tamarindo/server/settings';
import { execa } from 'execa';
import getPort from 'get-port';

import { EXPO_ENVIRONMENT, PREVIEW_PROJECT_DIRECTORY } from './expo-cli.ts';

const PREFERRED_PORT = 8081;
const POLL_INTERVAL_MS = 300;

/** Waits for the page and requests its script, so that the first visit does not wait for Metro. */
async function waitForBundle(url: string, signal: AbortSignal): Promise<void> {
  let page: Response | null = null;
  while (!page?.ok) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
    page = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => null);
  }
  const scriptPath = (await page.text()).match(/<script src="([^"]+)"/)?.[1];
  if (scriptPath) await (await fetch(new URL(scriptPath, url))).arrayBuffer();
}

/** Runs the browser preview until `signal` aborts. Resolves to its address once it is built. */
export async function startPreview(phoneUrl: string, signal: AbortSignal): Promise<string> {
  const port = await getPort({ port: PREFERRED_PORT });
  const url = `http://localhost:${port}`;
  console.log('Building the preview. The first build takes about a minute.');
  const expo = execa('expo', ['start', '--web', '--localhost', '--port', String(port)], {
    cwd: PREVIEW_PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_PHONE_URL: phoneUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
    preferLocal: true,
    cancelSignal: signal,
    reject: false,
  });

  const isBuilt = await Promise.race([
    waitForBundle(url, signal).then(
      () => true,
      () => false,
    ),
    expo.then(() => false),
  ]);
  if (!isBuilt) throw new StartupError('The preview stopped before it was built.');
  return url;
}
