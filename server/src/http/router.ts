import { idSchema, type User } from '@tamarindo/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify scope whose routes are typed by their zod schemas. */
export type Router = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  /** Set by `requireSession` on signed-in routes. */
  interface FastifyRequest {
    user: User;
    sessionToken: string;
    /** The IANA zone in `X-Timezone`, or UTC. */
    timeZone: string;
  }
}

export const idParamsSchema = z.object({ id: idSchema });

export const noContentSchema = z.undefined().describe('No content');
