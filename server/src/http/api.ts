import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { SERVER_TIME_HEADER } from '@tamarindo/core';
import { fastify, type FastifyBaseLogger, type FastifyReply } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { registerAccountRoutes, registerSignInRoutes } from '../accounts/routes.ts';
import { registerAssistantRoutes } from '../assistant/routes.ts';
import type { ServerContext } from '../context.ts';
import { registerImportRoutes } from '../imports/routes.ts';
import { registerNutritionRoutes } from '../nutrition/routes.ts';
import { registerPictureRoutes } from '../pictures/routes.ts';
import { registerQuotaRoutes } from '../quota/routes.ts';
import { registerRecipeRoutes } from '../recipes/routes.ts';
import { registerUsageRoutes } from '../usage/routes.ts';
import { ApiError } from './api-error.ts';
import { requireSession } from './authentication.ts';
import { handleError } from './error-handler.ts';
import { registerJsonParser } from './json-body.ts';
import { registerOpenApi } from './openapi.ts';
import type { Router } from './router.ts';
import { registerStatusRoutes } from './status-routes.ts';

const REQUEST_TIMEOUT_MS = 60_000;
const PREFLIGHT_MAX_AGE_SEC = 7200;

/** Fastify's own `true` trusts every hop, including those that a client writes into the header. */
function isNearestProxy(_address: string, hopIndex: number): boolean {
  return hopIndex === 0;
}

function setCommonHeaders(reply: FastifyReply): void {
  reply.headers({ 'x-request-id': reply.request.id, [SERVER_TIME_HEADER]: Date.now() });
  if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
}

export async function createApi(context: ServerContext): Promise<Router> {
  const { TRUST_PROXY, PUBLIC_URL } = context.settings;
  const api = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    trustProxy: TRUST_PROXY === true ? isNearestProxy : TRUST_PROXY,
    bodyLimit: context.limits.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Fastify runs no hooks for a URL that it cannot route.
    frameworkErrors: (error, request, reply) => {
      setCommonHeaders(reply);
      handleError(error, request, reply);
    },
    // The database stays open until the last response, so a request during shutdown can be served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  registerJsonParser(api, context.limits);
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route');
  });
  api.addHook('onSend', async (_request, reply) => setCommonHeaders(reply));

  await api.register(helmet);
  // Any origin may call: authentication is by bearer token, which a browser never adds by itself.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
  await registerOpenApi(api, PUBLIC_URL);

  registerStatusRoutes(api, context);
  registerSignInRoutes(api, context);
  await api.register(async (signedInApi: Router) => {
    requireSession(signedInApi, context);
    registerAccountRoutes(signedInApi, context);
    registerRecipeRoutes(signedInApi, context);
    registerPictureRoutes(signedInApi, context);
    registerImportRoutes(signedInApi, context);
    registerAssistantRoutes(signedInApi, context);
    registerNutritionRoutes(signedInApi);
    registerQuotaRoutes(signedInApi, context);
    registerUsageRoutes(signedInApi, context);
  });
  return api;
}
