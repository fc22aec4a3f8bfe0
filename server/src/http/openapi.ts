import swagger from '@fastify/swagger';
import { apiErrorBodySchema } from '@tamarindo/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import packageJson from '../../package.json' with { type: 'json' };
import type { Router } from './router.ts';

const errorResponseSchema = apiErrorBodySchema.describe('An error');

/** Serves an OpenAPI document of the routes that are registered after this call. */
export async function registerOpenApi(router: Router, publicUrl: string): Promise<void> {
  router.addHook('onRoute', (route) => {
    const response = { ...(route.schema?.response ?? {}), default: errorResponseSchema };
    route.schema = { ...route.schema, response };
  });
  await router.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tamarindo API', version: packageJson.version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  router.get(
    '/openapi.json',
    {
      schema: {
        summary: 'This document',
        response: { 200: z.unknown().describe('The OpenAPI document') },
      },
    },
    async () => router.swagger(),
  );
}
