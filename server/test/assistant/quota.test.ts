import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import {
  respondWithError,
  respondWithRefusal,
  respondWithStall,
} from '../../../test/support/scripted-model.ts';
import { buildAssistantReply } from '../../../test/support/scripted-model-replies.ts';
import { createChatModel } from '../../src/ai/index.ts';
import { createLogger } from '../../src/logger.ts';
import { requestStream, setUpAssistant, startCancellableRequest } from './set-up-assistant.ts';

const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const { model, clientOptions, server } = await setUpAssistant({ logger });

let client;
beforeEach(async () => {
  client = await server.signIn();
});

function requestDraft(sender = client) {
  return sender.post('/assistant/describe', { prompt: 'a pilaf' });
}

async function failRequests(requestCount, ...replies) {
  for (let count = 0; count < requestCount; count += 1) {
    model.queueReplies(...replies);
    await requestDraft();
  }
}

async function getRemainingCount() {
  return (await client.get('/quota')).body.remaining;
}

async function startPeer(options) {
  const peer = await server.startPeer(options);
  onTestFinished(() => peer.close());
  return peer;
}

it('gives exactly 50 drafts and ten 429s for 60 simultaneous requests', async () => {
  model.setDefaultReply(buildAssistantReply());
  const responses = await Promise.all(Array.from({ length: 60 }, () => requestDraft()));
  expect(responses.filter(({ body }) => body.draft)).toHaveLength(50);
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(10);
  expect(model.requests).toHaveLength(50);
});

it.each([
  ['daily_limit', { limits: { aiRequestsPerUserPerDay: 0 } }],
  ['service_limit', { environment: { AI_DAILY_CAP: '0' } }],
])('sends %s as a 429 before any stream', async (code, options) => {
  const limitedServer = await startPeer(options);
  const response = await requestStream(limitedServer, await limitedServer.signIn());
  expect(response.status).toBe(429);
  expect(await response.json()).toMatchObject({ code, resetAt: expect.any(String) });
});

it('counts a request with a repair round once', async () => {
  model.queueReplies('not JSON', buildAssistantReply());
  const { body } = await requestDraft();
  expect([body.quota.remaining, await getRemainingCount()]).toEqual([49, 49]);
});

it('does not count an invalid request', async () => {
  await client.post('/assistant/chat', { message: '' });
  expect(await getRemainingCount()).toBe(50);
});

it('refunds every failure without a paid call', async () => {
  await failRequests(7, respondWithError(402));
  expect(await getRemainingCount()).toBe(50);
});

it('refunds five failures a day after a paid call', async () => {
  await failRequests(7, respondWithRefusal());
  expect(await getRemainingCount()).toBe(48);
});

it('treats a failure as paid when only its repair call was free', async () => {
  await failRequests(6, 'not JSON', respondWithError(402));
  expect(await getRemainingCount()).toBe(49);
});

it('counts a cancelled request', async () => {
  model.queueReplies(respondWithStall());
  const request = startCancellableRequest(server, client);
  await vi.waitUntil(() => model.requests.length === 1, 10_000);
  request.destroy();
  await vi.waitUntil(() => logLines.some((line) => line.includes('request cancelled')), 10_000);
  expect(await getRemainingCount()).toBe(49);
});

it('responds with ai_timeout when the model stalls', async () => {
  model.setDefaultReply(respondWithStall());
  const chatModel = createChatModel({ ...clientOptions, idleTimeoutMs: 100 });
  const peer = await startPeer({ serviceOverrides: { chatModel } });
  expect(await requestDraft(await peer.signIn())).toMatchObject({
    status: 504,
    body: { code: 'ai_timeout' },
  });
});
