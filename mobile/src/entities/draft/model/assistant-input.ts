import type { AssistantResponse, PartialReply, Recipe, Wishes } from '@tamarindo/core';

/** What the cook asks for. `route` is the last segment of the API path. */
export type AssistantInput =
  | { route: 'describe'; prompt: string; wishes: Wishes }
  | { route: 'ingredients'; ingredients: string[]; wishes: Wishes }
  | { route: 'chat'; message: string };

export type AskAssistant = (request: {
  input: AssistantInput;
  /** The draft that is on screen. */
  draft: Recipe | null;
  signal: AbortSignal;
  onPartial: (partial: PartialReply) => void;
}) => Promise<AssistantResponse>;
