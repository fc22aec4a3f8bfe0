import { SERVER_TIME_HEADER } from '@tamarindo/core';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { getApi } from './api-client';
import { AppError } from './app-error';

function throwNetworkError(cause: unknown): never {
  throw new AppError('network', { cause });
}

/** Posts `body` and yields the server-sent events. axios would hold them back by 333 ms. */
export async function* streamEvents(
  path: string,
  body: unknown,
  signal: AbortSignal,
): AsyncGenerator<EventSourceMessage> {
  const { url, headers, checkResponse } = getApi().prepareRequest(path);
  const response = await fetch(url, {
    method: 'POST',
    headers: { ...headers, 'Content-Type': 'application/json', Accept: 'text/event-stream' },
    body: JSON.stringify(body),
    signal,
  }).catch(throwNetworkError);
  checkResponse({
    status: response.status,
    serverTime: response.headers.get(SERVER_TIME_HEADER),
    body: response.ok ? null : await response.json().catch(() => null),
  });
  if (!response.body) return;

  const events: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  while (true) {
    const { done, value } = await reader.read().catch(throwNetworkError);
    if (done) return;
    // A stream is long enough for the account to change.
    checkResponse({ status: response.status, serverTime: null, body: null });
    parser.feed(decoder.decode(value, { stream: true }));
    yield* events.splice(0);
  }
}
