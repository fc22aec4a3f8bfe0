import type { IncomingHttpHeaders, ServerResponse } from 'node:http';

import type { ModelMessage } from '@tamarindo/server/ai/index';
import { fastify, type FastifyRequest } from 'fastify';

const MAX_BODY_BYTES = 64 * 1024 * 1024;
/** Import requests hold their frames, so a long dev session must not keep them all. */
const MAX_RECORDED_REQUEST_COUNT = 200;
const DEFAULT_MODELS = [{ id: 'gpt-6-luna' }, { id: 'gpt-transcribe' }];

export interface ChatRequestBody {
  model: string;
  messages: ModelMessage[];
  stream?: boolean;
  stream_options?: { include_usage?: boolean };
  response_format?: { json_schema?: { name: string } };
}

interface RecordedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  /** The JSON body, or the fields of a multipart body with `file` as a `File`. */
  body: unknown;
  /** True once the connection has closed before the end of the response. */
  wasAborted: boolean;
}

interface ProtocolHandlers {
  handleChat(body: ChatRequestBody, response: ServerResponse): Promise<void>;
  handleTranscription(file: File, response: ServerResponse): Promise<void>;
  /** The entries of `GET /models`. */
  models?: { id: string; shutdown_date?: string | number | null }[];
}

export interface ProtocolServer {
  /** The value for `AI_BASE_URL`. */
  baseUrl: string;
  /** The latest chat and transcription requests, oldest first. */
  requests: RecordedRequest[];
  close(): Promise<void>;
}

async function parseForm({ headers }: FastifyRequest, body: Buffer): Promise<object> {
  const response = new Response(body, {
    headers: { 'content-type': headers['content-type'] ?? '' },
  });
  return Object.fromEntries(await response.formData());
}

/** Serves the routes of the OpenAI protocol that Tamarindo uses, on loopback. */
export async function startProtocolServer(handlers: ProtocolHandlers): Promise<ProtocolServer> {
  const requests: RecordedRequest[] = [];
  const server = fastify({ bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true });
  server.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, parseForm);

  function recordRequest(body: unknown, response: ServerResponse): void {
    const { url = '', headers } = response.req;
    const request = { path: url, headers, body, wasAborted: false };
    response.on('close', () => (request.wasAborted = !response.writableEnded));
    requests.push(request);
    if (requests.length > MAX_RECORDED_REQUEST_COUNT) requests.shift();
  }

  server.get('/v1/models', async () => ({
    object: 'list',
    data: (handlers.models ?? DEFAULT_MODELS).map((model) => ({ object: 'model', ...model })),
  }));

  server.post<{ Body: ChatRequestBody }>('/v1/chat/completions', async ({ body }, reply) => {
    recordRequest(body, reply.raw);
    await handlers.handleChat(body, reply.raw);
    reply.hijack();
  });

  server.post<{ Body: { file?: unknown } }>('/v1/audio/transcriptions', async ({ body }, reply) => {
    recordRequest(body, reply.raw);
    if (!(body.file instanceof File)) {
      return reply.status(400).send({ error: { message: 'Missing parameter', param: 'file' } });
    }
    await handlers.handleTranscription(body.file, reply.raw);
    reply.hijack();
  });

  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return { baseUrl: `${origin}/v1`, requests, close: () => server.close() };
}
