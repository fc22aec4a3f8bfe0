import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  respondWith,
  respondWithBrokenStream,
  respondWithError,
  respondWithJson,
  respondWithRefusal,
  respondWithStall,
} from '../../../test/support/scripted-model.ts';
import { setUpScriptedModel } from '../../../test/support/scripted-model-hooks.ts';
import { buildRequestBody } from '../../src/ai/chat-request.ts';
import { createChatModel } from '../../src/ai/index.ts';

const { model, chatModel, clientOptions } = await setUpScriptedModel();

const REQUEST = {
  messages: [{ role: 'user', content: 'soup' }],
  format: { name: 'recipe', jsonSchema: { type: 'object' } },
};
const HOUR_MS = 3_600_000;

function respondWithStreamEnding(data) {
  return respondWithBrokenStream('{"ti', (response) => response.end(`data: ${data}\n\n`));
}

describe('the request', () => {
  it('holds the strict schema and no parameter that current models refuse', async () => {
    model.queueReplies('{}');
    await chatModel.complete(REQUEST);
    expect(model.requests[0].body).toEqual({
      model: 'test-model',
      messages: REQUEST.messages,
      max_completion_tokens: 16_000,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'recipe', strict: true, schema: { type: 'object' } },
      },
      stream: true,
      stream_options: { include_usage: true },
    });
  });

  it('carries the key as a bearer token', async () => {
    model.queueReplies('{}');
    await chatModel.complete(REQUEST);
    expect(model.requests[0].headers.authorization).toBe('Bearer test-key');
  });

  it('carries no OpenAI organization from the environment', async () => {
    vi.stubEnv('OPENAI_ORG_ID', 'org-other');
    onTestFinished(() => vi.unstubAllEnvs());
    model.queueReplies('{}');
    await createChatModel(clientOptions).complete(REQUEST);
    expect(model.requests[0].headers).not.toHaveProperty('openai-organization');
  });

  it('opts out of storage and lowers the effort for the default service and model', () => {
    const body = buildRequestBody(
      { baseUrl: 'https://api.openai.com/v1', model: 'gpt-6-luna' },
      REQUEST,
    );
    expect(body).toMatchObject({ store: false, reasoning_effort: 'low' });
  });
});

describe('the reply', () => {
  it('is reported as it grows', async () => {
    model.queueReplies(respondWith('abcd', { pacing: { chunkLength: 2, chunkDelayMs: 0 } }));
    const texts = new Set();
    await chatModel.complete({ ...REQUEST, onText: (text) => texts.add(text) });
    expect([...texts]).toEqual(['ab', 'abcd']);
  });

  it('takes its usage from the last chunk, which has no choices', async () => {
    model.queueReplies('12345678');
    expect((await chatModel.complete(REQUEST)).usage).toEqual({ inputTokens: 1, outputTokens: 2 });
  });

  it('ignores comment lines in the stream', async () => {
    model.queueReplies((request, response) =>
      respondWith('{}', { onChunk: () => response.write(': OPENROUTER PROCESSING\n\n') })(
        request,
        response,
      ),
    );
    expect((await chatModel.complete(REQUEST)).text).toBe('{}');
  });

  it('may come as one JSON body from a service that does not stream', async () => {
    model.queueReplies((request, response) =>
      respondWith('{}')({ ...request, stream: false }, response),
    );
    expect((await chatModel.complete(REQUEST)).text).toBe('{}');
  });

  it('is marked when the token limit cut it off', async () => {
    model.queueReplies(respondWith('{"ti', { finishReason: 'length' }));
    expect((await chatModel.complete(REQUEST)).isTruncated).toBe(true);
  });

  it('is cut off when a service ignores the token limit', async () => {
    model.queueReplies(respondWithStall('a'.repeat(200_001)));
    expect((await chatModel.complete(REQUEST)).isTruncated).toBe(true);
  });
});

describe('a failure', () => {
  const billingCodes = [
    'credit_balance_exhausted',
    'organization_spend_limit_exceeded',
    'project_spend_limit_exceeded',
    'organization_usage_limit_exceeded',
  ];

  // prettier-ignore
  it.each([
    ['a rate limit', respondWithError(429, { code: 'rate_limit_exceeded' }), 'unavailable', 3, false],
    ['slow_down', respondWithError(429, { code: 'slow_down' }), 'unavailable', 3, false],
    ['an overload', respondWithError(503, { code: 'server_is_overloaded' }), 'unavailable', 3, false],
    ['a dropped connection', (_request, response) => response.destroy(), 'unavailable', 3, false],
    ['Retry-After: 120', respondWithError(429, { headers: { 'retry-after': '120' } }), 'unavailable', 1, false],
    ['x-should-retry: false', respondWithError(500, { headers: { 'x-should-retry': 'false' } }), 'unavailable', 1, false],
    ...billingCodes.map((code) => [code, respondWithError(429, { type: 'insufficient_quota', code }), 'billing', 1, false]),
    ['status 402', respondWithError(402), 'billing', 1, false],
    ['402 inside HTTP 200', respondWithError(200, { code: 402 }), 'billing', 1, true],
    ['a wrong key', respondWithError(401), 'rejected', 1, false],
    ['a model that is shut down', respondWithError(404, { code: 'model_not_found' }), 'rejected', 1, false],
    ['a refused parameter', respondWithError(400, { code: 'unsupported_parameter' }), 'rejected', 1, false],
    ['too large a request', respondWithError(413), 'rejected', 1, false],
    ['a refusal', respondWithRefusal(), 'refused', 1, true],
    ['the content filter', respondWith('{', { finishReason: 'content_filter' }), 'refused', 1, true],
    ['an error inside HTTP 200', respondWithError(200), 'unavailable', 2, true],
    ['HTTP 200 without choices', respondWithJson({}), 'unavailable', 2, true],
    ['an error inside the stream', respondWithStreamEnding('{"error":{"code":502}}'), 'unavailable', 2, true],
    ['finish_reason "error"', respondWith('{', { finishReason: 'error' }), 'unavailable', 2, true],
    ['a stream that just stops', respondWithBrokenStream('{"ti'), 'unavailable', 2, true],
    ['a malformed chunk', respondWithStreamEnding('soup'), 'unavailable', 2, true],
  ])('through %s is classified and retried as far as that can help', async (_name, responder, code, attemptCount, wasPaidCallMade) => {
    model.setDefaultReply(responder);
    await expect(chatModel.complete(REQUEST)).rejects.toMatchObject({ code, wasPaidCallMade });
    expect(model.requests).toHaveLength(attemptCount);
  });

  it('is hidden by a successful retry', async () => {
    model.queueReplies(respondWithBrokenStream('{"ti'), '{}');
    expect((await chatModel.complete(REQUEST)).text).toBe('{}');
  });

  it('counts as paid if an earlier attempt was', async () => {
    model.queueReplies(respondWithBrokenStream('{"ti'), respondWithError(401));
    await expect(chatModel.complete(REQUEST)).rejects.toMatchObject({ wasPaidCallMade: true });
  });

  it('is retried after Retry-After in place of the backoff', async () => {
    model.queueReplies(respondWithError(429, { headers: { 'retry-after': '1' } }), '{}');
    const slowRetryModel = createChatModel({ ...clientOptions, retryDelayMs: HOUR_MS });
    expect((await slowRetryModel.complete(REQUEST)).text).toBe('{}');
  });

  it('of the connection names its cause', async () => {
    model.setDefaultReply((_request, response) => response.socket.resetAndDestroy());
    await expect(chatModel.complete(REQUEST)).rejects.toThrow('ECONNRESET');
  });

  it("keeps the explanation in Gemini's array body", async () => {
    const body = [{ error: { code: 400, message: 'Unknown name "store"' } }];
    model.queueReplies(respondWithJson(body, { status: 400 }));
    await expect(chatModel.complete(REQUEST)).rejects.toMatchObject({
      serviceMessage: '400 Unknown name "store"',
    });
  });
});

describe('a deadline', () => {
  it.each([
    ['before the headers', respondWithStall()],
    ['in the stream', respondWithStall('{"ti')],
    ['in an error body', (_request, response) => response.writeHead(500).write('{')],
  ])('ends a stall %s', async (_name, responder) => {
    model.setDefaultReply(responder);
    const completion = createChatModel({ ...clientOptions, idleTimeoutMs: 200 }).complete(REQUEST);
    await expect(completion).rejects.toMatchObject({ code: 'timeout', wasPaidCallMade: true });
  });

  it('ends a reply that keeps arriving too slowly', async () => {
    model.setDefaultReply(
      respondWith('a'.repeat(10_000), { pacing: { chunkLength: 1, chunkDelayMs: 20 } }),
    );
    const completion = createChatModel({ ...clientOptions, timeoutMs: 200 }).complete(REQUEST);
    await expect(completion).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('an abort', () => {
  it('closes the connection to the service', async () => {
    model.setDefaultReply(respondWithStall('{"ti'));
    const controller = new AbortController();
    const completion = chatModel.complete({
      ...REQUEST,
      signal: controller.signal,
      onText: () => controller.abort(),
    });
    await expect(completion).rejects.toMatchObject({ code: 'cancelled', wasPaidCallMade: true });
    await vi.waitUntil(() => model.requests.at(-1).wasAborted, 10_000);
  });

  it('before the call sends nothing', async () => {
    const completion = chatModel.complete({ ...REQUEST, signal: AbortSignal.abort() });
    await expect(completion).rejects.toMatchObject({ code: 'cancelled', wasPaidCallMade: false });
    expect(model.requests).toEqual([]);
  });
});
