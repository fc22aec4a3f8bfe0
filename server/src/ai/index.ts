export { AiError, type AiErrorCode, markAsPaid } from './ai-error.ts';
export { type ChatModel, createChatModel } from './chat-model.ts';
export type { ContentPart, ModelMessage } from './chat-request.ts';
export type { Completion, TokenUsage } from './completion.ts';
export { createTranscriber, type Transcriber } from './transcriber.ts';
