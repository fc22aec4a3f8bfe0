import { usageBatchSchema } from '@tamarindo/core';

import type { ServerContext } from '../context.ts';
import { noContentSchema, type Router } from '../http/router.ts';
import { consumeRateLimit } from '../rate-limits/rate-limits.ts';
import { storeEvents } from './events.ts';

export function registerUsageRoutes(router: Router, { database, limits }: ServerContext): void {
  router.post(
    '/events',
    {
      schema: {
        summary: 'Record usage events and crash reports',
        body: usageBatchSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body }, reply) => {
      await consumeRateLimit(database, {
        name: 'event batches per hour',
        subject: user.id,
        maxCount: limits.eventBatchesPerUserPerHour,
        windowSec: 60 * 60,
      });
      await storeEvents(database, user, body);
      return reply.status(204).send();
    },
  );
}
