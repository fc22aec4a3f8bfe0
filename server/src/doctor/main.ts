// Usage: npm run doctor -- [LINK]
import { createServices } from '../services.ts';
import { loadEnvironment, parseSettings, StartupError } from '../settings.ts';
import { runDoctor } from './run-doctor.ts';

try {
  const settings = parseSettings(loadEnvironment());
  const services = createServices(settings);
  const isHealthy = await runDoctor({
    settings,
    services,
    link: process.argv[2],
    printLine: console.log,
  });
  process.exitCode = isHealthy ? 0 : 1;
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
