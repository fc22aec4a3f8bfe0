import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { SERVER_TIME_HEADER } from '@tamarindo/core';
import { fastify, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import packageJson from '../../package.json' with { type: 'json' };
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
import type { Router } from './router.ts';
import { registerStatusRoutes } from './status-routes.ts';

const REQUEST_TIMEOUT_MS = 60_000;
const PREFLIGHT_MAX_AGE_SEC = 7200;

export async function createApi(context: ServerContext): Promise<Router> {
  const api = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    genReqId: () => randomUUID(),
    trustProxy: context.settings.TRUST_PROXY,
    bodyLimit: context.limits.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route');
  });
  api.addHook('onSend', async (request, reply) => {
    reply.headers({ 'x-request-id': request.id, [SERVER_TIME_HEADER]: Date.now() });
  });

  await api.register(helmet);
  // Any origin may call: authentication is by bearer token, which a browser never adds by itself.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tamarindo API', version: packageJson.version },
      servers: [{ url: context.settings.PUBLIC_URL }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });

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
