import type { ApiErrorCode, AssistantResponse } from '@tamarindo/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { AiError, type AiErrorCode } from '../../ai/index.ts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { refundRequest, reserveRequest } from '../../quota/quota.ts';
import type { AssistantCall, AssistantResult } from '../ask-model.ts';
import { openEventStream } from './event-stream.ts';

const API_CODE_BY_AI_CODE: Record<AiErrorCode, ApiErrorCode> = {
  unavailable: 'ai_unavailable',
  billing: 'ai_unavailable',
  rejected: 'ai_unavailable',
  cancelled: 'ai_unavailable',
  timeout: 'ai_timeout',
  refused: 'ai_refused',
  invalid_reply: 'ai_invalid_reply',
  wishes_not_met: 'wishes_not_met',
};

/** The app cancels a request by closing its connection. */
function createDisconnectSignal({ raw: response }: FastifyReply): AbortSignal {
  if (response.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}

/** Logs a failure and refunds the request, unless the user cancelled it. */
async function logAndRefundFailure(
  context: ServerContext,
  request: FastifyRequest,
  error: unknown,
  resetAt: string,
): Promise<void> {
  const aiError = error instanceof AiError ? error : null;
  if (aiError?.code === 'cancelled') return request.log.info('Assistant request cancelled');

  request.log.error({ err: error }, 'Assistant request failed');
  const wasPaidCallMade = aiError?.wasPaidCallMade ?? true;
  await refundRequest(context, { userId: request.user.id, resetAt, wasPaidCallMade }).catch(
    (refundError: unknown) => request.log.error({ err: refundError }, 'Refund failed'),
  );
}

function convertFailure(error: unknown, request: FastifyRequest): ApiError {
  const code = error instanceof AiError ? API_CODE_BY_AI_CODE[error.code] : 'internal_error';
  // The cause, such as an unpaid bill, is for the operator's log only.
  return new ApiError(code, `Assistant request ${request.id} failed`);
}

/** Counts the request, runs it, and responds with JSON or, if the client accepts it, a stream. */
export async function handleAssistantRequest(
  context: ServerContext,
  reply: FastifyReply,
  runAssistant: (call: AssistantCall) => Promise<AssistantResult>,
): Promise<void> {
  const { request } = reply;
  const { user, timeZone, headers } = request;
  const quota = await reserveRequest(context, { userId: user.id, timeZone });
  const signal = createDisconnectSignal(reply);
  const stream = headers.accept?.includes('text/event-stream') ? openEventStream(reply) : null;

  try {
    const { chatModel } = context.services;
    const { report, ...result } = await runAssistant({
      chatModel,
      user,
      signal,
      onText: stream?.sendPartial,
    });
    request.log.info({ kind: result.kind, ...report }, 'Assistant replied');
    const response: AssistantResponse = { ...result, quota };
    if (stream) stream.finish('final', response);
    else reply.send(response);
  } catch (error) {
    await logAndRefundFailure(context, request, error, quota.resetAt);
    const apiError = convertFailure(error, request);
    if (!stream) throw apiError;
    stream.finish('error', apiError.body);
  }
  await reply;
}
