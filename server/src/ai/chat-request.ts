import type { OpenAI } from 'openai';

import type { AiServiceOptions } from './client.ts';

/** Hidden reasoning counts too, so this is several times the longest recipe. */
const MAX_COMPLETION_TOKENS = 16_000;
const OPENAI_HOSTNAME = 'api.openai.com';
/** Models known to accept a low effort, which starts the reply sooner. Others keep their default. */
const LOW_EFFORT_MODELS = new Set(['gpt-6-luna']);

export type ContentPart =
  OpenAI.ChatCompletionContentPartText | OpenAI.ChatCompletionContentPartImage;

export type ModelMessage =
  | { role: 'system' | 'assistant'; content: string }
  | { role: 'user'; content: string | ContentPart[] };

export interface ChatModelRequest {
  messages: ModelMessage[];
  /** The strict JSON Schema of the reply. */
  format: { name: string; jsonSchema: Record<string, unknown> };
  signal?: AbortSignal;
  /** Receives all the text so far. After a retry it starts again from the beginning. */
  onText?: (text: string) => void;
}

/** Omits `temperature`, `top_p`, `n`, `stop` and `max_tokens`, which current models refuse. */
export function buildRequestBody(
  { baseUrl, model }: Pick<AiServiceOptions, 'baseUrl' | 'model'>,
  { messages, format }: ChatModelRequest,
): OpenAI.ChatCompletionCreateParamsStreaming {
  return {
    model,
    messages,
    max_completion_tokens: MAX_COMPLETION_TOKENS,
    response_format: {
      type: 'json_schema',
      json_schema: { name: format.name, strict: true, schema: format.jsonSchema },
    },
    stream: true,
    stream_options: { include_usage: true },
    // OpenAI may keep the request unless told not to, and Gemini refuses the field.
    ...(new URL(baseUrl).hostname === OPENAI_HOSTNAME && { store: false }),
    ...(LOW_EFFORT_MODELS.has(model) && { reasoning_effort: 'low' }),
  };
}
