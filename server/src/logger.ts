import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

interface SerializedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
}

/** Keeps only an error's identity, because libraries attach queries, bodies and headers to theirs. */
function serializeError(error: unknown): SerializedError {
  // The message of a DrizzleQueryError lists the query's parameters.
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error, message: 'A non-Error was thrown' };
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
  };
}

/** Leaves out the client's address, and the URL, in which a client can put any text. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
