// A worker process whose imports never end. Its settings come from the environment.
import { startServer } from '../../../src/server.ts';
import { createServices } from '../../../src/services.ts';
import { parseSettings } from '../../../src/settings.ts';
import { runUntilAborted } from './import-results.ts';

const settings = parseSettings({ ...process.env, ROLE: 'worker' });
const importRunner = { runImport: runUntilAborted };
await startServer({ settings, services: createServices(settings, { importRunner }) });
