import { quotaSchema } from '@tamarindo/core';

import type { ServerContext } from '../context.ts';
import type { Router } from '../http/router.ts';
import { getQuota } from './quota.ts';

export function registerQuotaRoutes(router: Router, context: ServerContext): void {
  router.get(
    '/quota',
    { schema: { summary: "Get today's remaining AI requests", response: { 200: quotaSchema } } },
    (request) => getQuota(context, { userId: request.user.id, timeZone: request.timeZone }),
  );
}
