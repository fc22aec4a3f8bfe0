import { usageBatchSchema } from '@tamarindo/core';

import type { ServerContext } from '../context.ts';
import { noContentSchema, type Router } from '../http/router.ts';
import { storeEvents } from './events.ts';

export function registerUsageRoutes(router: Router, { database }: ServerContext): void {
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
      await storeEvents(database, user, body);
      return reply.status(204).send();
    },
  );
}
