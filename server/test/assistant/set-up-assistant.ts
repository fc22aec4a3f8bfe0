import { request } from 'node:http';

import { EventSourceParserStream } from 'eventsource-parser/stream';
import { afterAll } from 'vitest';

import { setUpScriptedModel } from '../../../test/support/scripted-model-hooks.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

export function readBrief(requestBody) {
  return JSON.parse(requestBody.messages[1].content);
}

/** Starts the server and a scripted model for one test file, and signs a user in. */
export async function setUpAssistant(
  serverOptions = { limits: { aiRequestsPerUserPerDay: 1000 } },
) {
  const { model, chatModel, clientOptions } = await setUpScriptedModel();
  const server = await startTestServer({
    environment: { ROLE: 'api' },
    serviceOverrides: { chatModel },
    ...serverOptions,
  });
  afterAll(() => server.close());
  return { model, clientOptions, server, client: await server.signIn() };
}

const DESCRIBE_BODY = JSON.stringify({ prompt: 'a pilaf' });

function buildHeaders(client, accept = 'text/event-stream') {
  return {
    accept,
    authorization: `Bearer ${client.token}`,
    'content-type': 'application/json',
    origin: 'http://localhost:8081',
  };
}

export function requestStream(server, client) {
  const options = { method: 'POST', headers: buildHeaders(client), body: DESCRIBE_BODY };
  return fetch(`${server.url}/assistant/describe`, options);
}

/** Returns a request to `destroy`. An aborted `fetch` would open an idle connection in its place. */
export function startCancellableRequest(server, client, accept = undefined) {
  const options = { method: 'POST', headers: buildHeaders(client, accept) };
  return request(`${server.url}/assistant/describe`, options)
    .on('error', () => {})
    .end(DESCRIBE_BODY);
}

export async function* iterateEvents(response) {
  const events = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { event, data } of events) yield { event, data: JSON.parse(data) };
}

export async function readEvents(response) {
  const events = [];
  for await (const event of iterateEvents(response)) events.push(event);
  return events;
}
