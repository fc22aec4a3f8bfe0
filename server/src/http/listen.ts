import { setTimeout } from 'node:timers/promises';

import { type Settings, StartupError } from '../settings.ts';
import type { Stoppable } from '../worker/repeat-task.ts';
import type { Router } from './router.ts';

const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_POLL_INTERVAL_MS = 20;

/** Serves `api`. `stop` refuses new connections, and lets the running requests finish. */
export async function startListening(api: Router, { HOST, PORT }: Settings): Promise<Stoppable> {
  let runningRequestCount = 0;
  api.server.on('request', (_request, response) => {
    runningRequestCount++;
    response.once('close', () => runningRequestCount--);
  });

  /** Fastify alone would wait for each keep-alive connection to expire after its last response. */
  async function drainConnections(): Promise<void> {
    const deadlineMs = Date.now() + DRAIN_TIMEOUT_MS;
    while ((api.server.listening || runningRequestCount > 0) && Date.now() < deadlineMs) {
      await setTimeout(DRAIN_POLL_INTERVAL_MS);
    }
    api.server.closeAllConnections();
  }

  await api.ready();
  await api.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot listen on ${HOST}:${PORT} (${error.code}). Change HOST or PORT.`,
    );
  });
  return {
    async stop() {
      await Promise.all([api.close(), drainConnections()]);
    },
  };
}
