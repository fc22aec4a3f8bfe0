import type { OpenAI } from 'openai';

import { AiError } from './ai-error.ts';
import { throwIfErrorBody } from './convert-error.ts';

/** Ends a runaway reply from a service that ignores `max_completion_tokens`, as Ollama does. */
const MAX_TEXT_LENGTH = 200_000;

export interface TokenUsage {
  inputTokens: number;
  outputTokens: number;
}

export interface Completion {
  text: string;
  /** True if the reply was cut off at the length limit. */
  isTruncated: boolean;
  /** Zeros if the service reports none. */
  usage: TokenUsage;
}

interface RawCompletion {
  text: string;
  isRefusal: boolean;
  finishReason?: string | null;
  usage?: OpenAI.CompletionUsage | null;
}

function convertToCompletion({ text, isRefusal, finishReason, usage }: RawCompletion): Completion {
  if (isRefusal || finishReason === 'content_filter') {
    throw new AiError('refused', 'The model refused the request', { wasPaidCallMade: true });
  }
  if (!finishReason || finishReason === 'error') {
    const message = `The reply ended with finish_reason=${finishReason ?? null}`;
    throw new AiError('unavailable', message, { wasPaidCallMade: true });
  }
  return {
    text,
    isTruncated: finishReason === 'length',
    usage: { inputTokens: usage?.prompt_tokens ?? 0, outputTokens: usage?.completion_tokens ?? 0 },
  };
}

export async function readStreamedCompletion(
  chunks: AsyncIterable<OpenAI.ChatCompletionChunk>,
  onChunk: (text: string) => void,
): Promise<Completion> {
  const completion: RawCompletion = { text: '', isRefusal: false };
  for await (const chunk of chunks) {
    // The usage chunk has no choice, and some services omit the empty fields.
    const choice = chunk.choices?.[0];
    completion.text += choice?.delta?.content ?? '';
    completion.isRefusal ||= Boolean(choice?.delta?.refusal);
    completion.finishReason ||= choice?.finish_reason;
    completion.usage = chunk.usage ?? completion.usage;
    if (completion.text.length > MAX_TEXT_LENGTH) {
      return convertToCompletion({ ...completion, finishReason: 'length' });
    }
    onChunk(completion.text);
  }
  return convertToCompletion(completion);
}

export async function readPlainCompletion(response: Response): Promise<Completion> {
  const body = (await response.json()) as Partial<OpenAI.ChatCompletion>;
  throwIfErrorBody(body);
  const choice = body.choices?.[0];
  return convertToCompletion({
    text: choice?.message.content ?? '',
    isRefusal: Boolean(choice?.message.refusal),
    finishReason: choice?.finish_reason,
    usage: body.usage,
  });
}
