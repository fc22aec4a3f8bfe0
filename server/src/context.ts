import type { Logger } from 'pino';

import type { Database } from './database/database.ts';
import type { ServerLimits } from './limits.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';

/** Everything that routes and background tasks depend on. */
export interface ServerContext {
  settings: Settings;
  limits: ServerLimits;
  services: Services;
  database: Database;
  logger: Logger;
}
