import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { Router } from './router.ts';

const response = { 200: z.object({ status: z.literal('ok') }) };
const OK = { status: 'ok' } as const;

export function registerStatusRoutes(router: Router, { database }: ServerContext): void {
  router.get(
    '/health',
    { logLevel: 'silent', schema: { summary: 'Whether the process is up', response } },
    async () => OK,
  );

  router.get(
    '/ready',
    { logLevel: 'silent', schema: { summary: 'Whether the database answers', response } },
    async () => {
      await database.execute(sql`select 1`);
      return OK;
    },
  );
}
