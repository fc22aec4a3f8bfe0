import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ChatRequestBody } from './protocol-server.ts';

const CHARACTERS_PER_TOKEN = 4;

export interface Pacing {
  /** Characters in each streamed chunk. */
  chunkLength: number;
  chunkDelayMs: number;
}

const NO_PACING: Pacing = { chunkLength: 400, chunkDelayMs: 0 };

interface CompletionOptions {
  text: string;
  /** The field of the message that carries `text`. */
  field?: 'content' | 'refusal';
  finishReason?: string;
  pacing?: Pacing;
  /** Awaited after each streamed chunk. It may end the response to cut the stream short. */
  onChunk?: (sentText: string) => void | Promise<void>;
}

export function sendJson(response: ServerResponse, body: unknown, status = 200): void {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function estimateUsage({ messages }: ChatRequestBody, text: string): Record<string, number> {
  const promptText = messages
    .flatMap(({ content }) =>
      typeof content === 'string'
        ? content
        : content.map((part) => ('text' in part ? part.text : '')),
    )
    .join('');
  const promptTokens = Math.ceil(promptText.length / CHARACTERS_PER_TOKEN);
  const completionTokens = Math.ceil(text.length / CHARACTERS_PER_TOKEN);
  return {
    prompt_tokens: promptTokens,
    completion_tokens: completionTokens,
    total_tokens: promptTokens + completionTokens,
  };
}

/** Sends `text` as a chat completion: streamed if the request asks for that, else in one body. */
export async function sendCompletion(
  request: ChatRequestBody,
  response: ServerResponse,
  {
    text,
    field = 'content',
    finishReason = 'stop',
    pacing = NO_PACING,
    onChunk,
  }: CompletionOptions,
): Promise<void> {
  const usage = estimateUsage(request, text);
  const envelope = {
    id: `chatcmpl-${randomUUID()}`,
    object: request.stream ? 'chat.completion.chunk' : 'chat.completion',
    created: Math.floor(Date.now() / 1000),
    model: request.model,
  };
  if (!request.stream) {
    const message = { role: 'assistant', content: null, refusal: null, [field]: text };
    const choices = [{ index: 0, message, finish_reason: finishReason }];
    return sendJson(response, { ...envelope, choices, usage });
  }

  const sendChunk = (fields: object): void => {
    response.write(`data: ${JSON.stringify({ ...envelope, ...fields })}\n\n`);
  };
  const sendDelta = (delta: object, reason: string | null = null): void =>
    sendChunk({ choices: [{ index: 0, delta, finish_reason: reason }] });

  response.writeHead(200, { 'content-type': 'text/event-stream' });
  sendDelta({ role: 'assistant', content: '' });
  for (let start = 0; start < text.length; start += pacing.chunkLength) {
    if (pacing.chunkDelayMs > 0) await sleep(pacing.chunkDelayMs);
    const end = start + pacing.chunkLength;
    sendDelta({ [field]: text.slice(start, end) });
    await onChunk?.(text.slice(0, end));
    if (response.destroyed || response.writableEnded) return;
  }
  sendDelta({}, finishReason);
  if (request.stream_options?.include_usage) sendChunk({ choices: [], usage });
  response.end('data: [DONE]\n\n');
}
