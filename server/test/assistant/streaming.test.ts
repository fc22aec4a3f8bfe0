import { EventEmitter, once } from 'node:events';

import { assistantResponseSchema, partialReplySchema } from '@tamarindo/core';
import { expect, it, onTestFinished, vi } from 'vitest';

import {
  respondWith,
  respondWithRefusal,
  respondWithStall,
} from '../../../test/support/scripted-model.ts';
import {
  buildAssistantReply,
  buildWrittenRecipe,
} from '../../../test/support/scripted-model-replies.ts';
import { parsePartialReply } from '../../src/assistant/http/partial-reply.ts';
import {
  iterateEvents,
  readEvents,
  requestStream,
  setUpAssistant,
  startCancellableRequest,
} from './set-up-assistant.ts';

const { model, server, client } = await setUpAssistant();
const CHARACTER_PACING = { chunkLength: 1, chunkDelayMs: 0 };

it('sends the title while the model has written nothing more', async () => {
  const progress = new EventEmitter();
  const titleReceived = once(progress, 'title');
  const onChunk = (text) => text.endsWith('Rice pilaf') && titleReceived;
  model.queueReplies(respondWith(buildAssistantReply(), { pacing: CHARACTER_PACING, onChunk }));

  for await (const { data } of iterateEvents(await requestStream(server, client))) {
    if (data.title === 'Rice pilaf') progress.emit('title', data);
  }
  expect(await titleReceived).toEqual([
    { kind: 'new', title: 'Rice pilaf', servings: null, ingredients: [], steps: [], reply: '' },
  ]);
});

it('ends with one final event, however fast the model writes', async () => {
  model.queueReplies(respondWith(buildAssistantReply(), { pacing: CHARACTER_PACING }));
  const events = await readEvents(await requestStream(server, client));
  expect(events.map(({ event }) => event).join(' ')).toMatch(/^(partial )+final$/);
  expect(assistantResponseSchema.parse(events.at(-1).data)).toEqual(events.at(-1).data);
});

it('does not stream the repair round', async () => {
  const recipes = [buildWrittenRecipe({ steps: [] }), buildWrittenRecipe({ title: 'Repaired' })];
  const pacing = { chunkLength: 300, chunkDelayMs: 70 };
  model.queueReplies(
    ...recipes.map((recipe) => respondWith(buildAssistantReply({ recipe }), { pacing })),
  );
  const events = await readEvents(await requestStream(server, client));
  const repairedEvents = events.filter(({ data }) => JSON.stringify(data).includes('Repaired'));
  expect(repairedEvents).toMatchObject([{ event: 'final' }]);
});

it('ends with an error event that holds the error body', async () => {
  model.queueReplies(respondWithRefusal());
  expect(await readEvents(await requestStream(server, client))).toEqual([
    { event: 'error', data: { code: 'ai_refused', message: expect.any(String) } },
  ]);
});

it('sends the usual headers with the stream', async () => {
  model.queueReplies(buildAssistantReply());
  const response = await requestStream(server, client);
  await response.text();
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'text/event-stream; charset=utf-8',
    'access-control-allow-origin': '*',
    'x-content-type-options': 'nosniff',
    'x-accel-buffering': 'no',
    'x-request-id': expect.any(String),
    'x-server-time': expect.any(String),
  });
});

it('sends heartbeats while the model is silent', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  model.queueReplies((request, response) => {
    vi.advanceTimersByTime(20_000);
    return respondWith(buildAssistantReply())(request, response);
  });
  const response = await requestStream(server, client);
  expect(await response.text()).toMatch(/^(: heartbeat\n\n){3}event/);
});

it.each(['text/event-stream', 'application/json'])(
  'stops the paid call when a client that accepts %s disconnects',
  async (accept) => {
    model.queueReplies(respondWithStall('{"kind":"new"'));
    const request = startCancellableRequest(server, client, accept);
    await vi.waitUntil(() => model.requests.length === 1, 10_000);
    request.destroy();
    await expect.poll(() => model.requests[0].wasAborted, { timeout: 10_000 }).toBe(true);
  },
);

it('reads a reply that is cut off at any character, and never shows half a number', () => {
  const text = JSON.stringify(buildAssistantReply({ reply: 'Say "crème"\n🍋' }), null, 1);
  for (let length = 1; length <= text.length; length += 1) {
    const { ingredients } = partialReplySchema.parse(parsePartialReply(text.slice(0, length)));
    expect([null, 100]).toEqual(
      expect.arrayContaining(ingredients.map(({ quantity }) => quantity)),
    );
  }
});
