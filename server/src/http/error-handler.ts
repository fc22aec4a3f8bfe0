import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, isOwnerMissing } from '../database/errors.ts';
import { ApiError } from './api-error.ts';

const MAX_MESSAGE_LENGTH = 500;

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `The body exceeds the limit of ${bodyLimit} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  if (isOwnerMissing(error)) return new ApiError('unauthorized', 'The account was deleted');

  request.log.error({ err: error }, 'Request failed');
  return isDatabaseUnavailable(error)
    ? new ApiError('service_unavailable', 'The database is unavailable')
    : new ApiError('internal_error', `Request ${request.id} failed`);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body } = convertToApiError(error, request);
  if (body.resetAt) {
    const delaySec = Math.ceil((Date.parse(body.resetAt) - Date.now()) / 1000);
    reply.header('retry-after', Math.max(delaySec, 0));
  }
  reply.status(status).send(body);
}
