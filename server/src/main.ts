import closeWithGrace from 'close-with-grace';

import { startServer } from './server.ts';
import { createServices } from './services.ts';
import { loadEnvironment, parseSettings, StartupError } from './settings.ts';
import { applyProcessPriority } from './worker/process-priority.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const settings = parseSettings(loadEnvironment());
  applyProcessPriority(settings.ROLE);
  const server = await startServer({ settings, services: createServices(settings) });
  const { logger } = server.context;

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await server.close();
  });
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
