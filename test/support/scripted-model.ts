import { once } from 'node:events';

import { startProtocolServer } from '../../dev/server/model/protocol-server.ts';
import { sendCompletion, sendJson } from '../../dev/server/model/send-completion.ts';

// A responder is `async (request, response) => void`, with Node's own `ServerResponse`.

/** Sends `reply`, an object or raw text. Options: `pacing`, `finishReason`, `field`, `onChunk`. */
export function respondWith(reply, options = {}) {
  const text = typeof reply === 'string' ? reply : JSON.stringify(reply);
  return (request, response) => sendCompletion(request, response, { text, ...options });
}

export function respondWithJson(body, { status = 200, headers = {} } = {}) {
  return async (_request, response) => {
    response.setHeaders(new Headers(headers));
    sendJson(response, body, status);
  };
}

/** Sends OpenAI's error body. A `status` of 200 gives an error inside a successful response. */
export function respondWithError(status, { headers = {}, ...fields } = {}) {
  const error = { message: 'Scripted error', type: 'error', param: null, code: null, ...fields };
  return respondWithJson({ error }, { status, headers });
}

export function respondWithRefusal() {
  return respondWith('I cannot help with that.', { field: 'refusal' });
}

/** Streams `text`, then calls `interrupt(response)` in place of finishing. */
export function respondWithBrokenStream(text, interrupt = (response) => response.end()) {
  return (request, response) =>
    sendCompletion(request, response, {
      text,
      pacing: { chunkLength: text.length, chunkDelayMs: 0 },
      onChunk: () => interrupt(response),
    });
}

/** Streams `text`, if given, then sends nothing until the client disconnects. */
export function respondWithStall(text = undefined) {
  const waitForClose = (response) => once(response, 'close');
  return text
    ? respondWithBrokenStream(text, waitForClose)
    : (_request, response) => waitForClose(response);
}

function createQueue(createResponder) {
  const unscriptedResponder = respondWithError(400, { code: 'no_scripted_reply' });
  const queue = {
    entries: [],
    defaultEntry: undefined,
    respond(request, response) {
      const entry = queue.entries.shift() ?? queue.defaultEntry ?? unscriptedResponder;
      return (typeof entry === 'function' ? entry : createResponder(entry))(request, response);
    },
  };
  return queue;
}

/**
 * Starts a loopback server that speaks the OpenAI protocol and records its `requests`. Each request
 * takes the next queued entry, else the default, else a 400. An entry is a responder, a chat reply
 * (an object or raw text) or a transcript.
 */
export async function startScriptedModel({ models = undefined } = {}) {
  const replies = createQueue(respondWith);
  const transcripts = createQueue((text) => respondWithJson({ text }));
  const server = await startProtocolServer({
    models,
    handleChat: replies.respond,
    handleTranscription: transcripts.respond,
  });
  return {
    ...server,
    queueReplies: (...entries) => replies.entries.push(...entries),
    queueTranscripts: (...entries) => transcripts.entries.push(...entries),
    setDefaultReply: (entry) => (replies.defaultEntry = entry),
    setDefaultTranscript: (entry) => (transcripts.defaultEntry = entry),
    reset() {
      server.requests.length = 0;
      for (const queue of [replies, transcripts]) {
        Object.assign(queue, { entries: [], defaultEntry: undefined });
      }
    },
  };
}
