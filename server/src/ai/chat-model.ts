import { callService } from './call-service.ts';
import { buildRequestBody, type ChatModelRequest } from './chat-request.ts';
import { type AiServiceOptions, createClient } from './client.ts';
import { type Completion, readPlainCompletion, readStreamedCompletion } from './completion.ts';
import { getModelStatus, type ModelStatus } from './model-status.ts';

/** Both methods reject with an `AiError`, after any retries that could help. */
export interface ChatModel {
  complete(request: ChatModelRequest): Promise<Completion>;
  getStatus(): Promise<ModelStatus>;
}

export function createChatModel(options: AiServiceOptions): ChatModel {
  const client = createClient(options);
  return {
    complete: (request) =>
      callService({ ...options, signal: request.signal }, async ({ signal, resetIdleTimeout }) => {
        const { data: chunks, response } = await client.chat.completions
          .create(buildRequestBody(options, request), { signal })
          .withResponse();
        // A service may answer a streaming request with one JSON body, as for an early error.
        if (response.headers.get('content-type')?.includes('application/json')) {
          return readPlainCompletion(response);
        }
        return readStreamedCompletion(chunks, (text) => {
          resetIdleTimeout();
          if (text !== '') request.onText?.(text);
        });
      }),
    getStatus: () => getModelStatus(client, options),
  };
}
