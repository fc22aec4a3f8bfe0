import {
  codeRequestSchema,
  DEFAULT_LANGUAGE,
  sessionRequestSchema,
  sessionResponseSchema,
  userSchema,
  userUpdateSchema,
} from '@tamarindo/core';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { getClientNetwork } from '../http/client-network.ts';
import { noContentSchema, type Router } from '../http/router.ts';
import { consumeRateLimit } from '../rate-limits/rate-limits.ts';
import { createSession, revokeSession } from './sessions.ts';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes.ts';
import { deleteUser, findOrCreateUser, updateUser } from './users.ts';

export function registerSignInRoutes(router: Router, context: ServerContext): void {
  const { database, limits } = context;

  router.post(
    '/auth/code',
    {
      bodyLimit: limits.signInBodyBytes,
      schema: {
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { email, locale = DEFAULT_LANGUAGE } = request.body;
      await sendSignInCode(context, { email, locale, clientNetwork: getClientNetwork(request.ip) });
      return reply.status(204).send();
    },
  );

  router.post(
    '/auth/session',
    {
      bodyLimit: limits.signInBodyBytes,
      schema: {
        summary: 'Exchange a sign-in code for a session token',
        body: sessionRequestSchema,
        response: { 200: sessionResponseSchema },
      },
    },
    async ({ body, ip }) => {
      await consumeRateLimit(database, {
        name: 'sign-in attempts per minute for a client',
        subject: getClientNetwork(ip),
        maxCount: limits.signInAttemptsPerClientPerMinute,
        windowSec: 60,
      });
      const redeemedCode = await redeemSignInCode(context, body);
      if (!redeemedCode) throw new ApiError('invalid_code', 'The code is wrong, expired or used');
      const account = await findOrCreateUser(database, body.email, redeemedCode.locale);
      return { ...account, token: await createSession(database, account.user.id) };
    },
  );
}

export function registerAccountRoutes(router: Router, { database }: ServerContext): void {
  router.delete(
    '/auth/session',
    { schema: { summary: 'Sign out', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeSession(database, request.sessionToken);
      return reply.status(204).send();
    },
  );

  router.get(
    '/me',
    { schema: { summary: 'Get the account', response: { 200: userSchema } } },
    async (request) => request.user,
  );

  router.patch(
    '/me',
    {
      schema: {
        summary: 'Update the account',
        body: userUpdateSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateUser(database, request.user, request.body),
  );

  router.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account and all its data',
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteUser(database, request.user);
      return reply.status(204).send();
    },
  );
}
