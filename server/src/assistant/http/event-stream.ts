import { PassThrough } from 'node:stream';

import type { ApiErrorBody, AssistantResponse } from '@tamarindo/core';
import type { FastifyReply } from 'fastify';

import { parsePartialReply } from './partial-reply.ts';

/** Each `partial` repeats the whole recipe so far, so one for every token would flood a phone. */
const PARTIAL_INTERVAL_MS = 60;
/** Keeps proxies and mobile networks from closing the connection while the model reasons. */
const HEARTBEAT_INTERVAL_MS = 10_000;

export interface EventStream {
  /** Takes the model's text so far, and sends it as a throttled `partial` event. */
  sendPartial(text: string): void;
  /** Sends the last event, which is never throttled, and ends the response. */
  finish(event: 'final' | 'error', data: AssistantResponse | ApiErrorBody): void;
}

function formatEvent(event: string, data: object): string {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** Sends the body through `reply.send`, so that Fastify adds the CORS and all other headers. */
export function openEventStream(reply: FastifyReply): EventStream {
  const body = new PassThrough();
  const sendHeartbeat = (): boolean => body.write(': heartbeat\n\n');
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  let throttleTimer: NodeJS.Timeout | undefined;
  let pendingText: string | null = null;
  let lastEvent = '';

  function flushPartial(): void {
    throttleTimer = undefined;
    if (pendingText === null) return;
    throttleTimer = setTimeout(flushPartial, PARTIAL_INTERVAL_MS);
    // A slow client skips ahead to newer text instead of queueing old text.
    if (body.writableNeedDrain) return;

    const partial = parsePartialReply(pendingText);
    pendingText = null;
    const event = partial ? formatEvent('partial', partial) : lastEvent;
    if (event !== lastEvent) body.write(event);
    lastEvent = event;
  }

  // The first write sends the headers.
  sendHeartbeat();
  reply
    .type('text/event-stream; charset=utf-8')
    .headers({ 'cache-control': 'no-cache, no-transform', 'x-accel-buffering': 'no' })
    .send(body);

  return {
    sendPartial(text) {
      pendingText = text;
      if (!throttleTimer) flushPartial();
    },
    finish(event, data) {
      clearInterval(heartbeatTimer);
      clearTimeout(throttleTimer);
      body.end(formatEvent(event, data));
    },
  };
}
