import { IANAZone } from 'luxon';

import { findSessionUser } from '../accounts/sessions.ts';
import type { ServerContext } from '../context.ts';
import { consumeRateLimit } from '../rate-limits/rate-limits.ts';
import { ApiError } from './api-error.ts';
import type { Router } from './router.ts';

/** Refuses every route of `router` without a valid bearer token, before the body is read. */
export function requireSession(router: Router, { database, limits }: ServerContext): void {
  router.decorateRequest('user');
  router.decorateRequest('sessionToken', '');
  router.decorateRequest('timeZone', {
    getter() {
      // Luxon caches a formatter for every spelling of a zone, and Intl accepts any letter case.
      const timeZone = String(this.headers['x-timezone']).toLowerCase();
      return IANAZone.isValidZone(timeZone) ? timeZone : 'UTC';
    },
  });

  router.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });

  router.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const user = token && (await findSessionUser(database, token));
    if (!user) {
      throw new ApiError('unauthorized', 'The bearer token is missing, expired or revoked');
    }

    await consumeRateLimit(database, {
      name: 'requests per minute',
      subject: user.id,
      maxCount: limits.requestsPerUserPerMinute,
      windowSec: 60,
    });
    request.user = user;
    request.sessionToken = token;
  });
}
