import type { ChatMessage, PartialReply, Recipe } from '@tamarindo/core';

import type { AssistantInput } from '@/entities/draft';

import type { OpenDraft } from './open-draft';

export interface AssistantRequest {
  input: AssistantInput;
  /** `slow` is still running, and offers Retry. */
  status: 'running' | 'slow' | 'failed';
  partial: PartialReply | null;
  error?: unknown;
}

export interface EditorState {
  openDraft: OpenDraft | null;
  request: AssistantRequest | null;
  /** A new recipe, already stored, that opens once the cook keeps or discards the open draft. */
  nextDraft: Recipe | null;
  /** The thread while there is no draft to hold it. */
  draftlessMessages: Pick<ChatMessage, 'id' | 'role' | 'text'>[];
}

/** Returns the input as the cook's message in the thread. */
export function getInputText(input: AssistantInput): string {
  if (input.route === 'ingredients') return input.ingredients.join(', ');
  return (input.route === 'describe' ? input.prompt : input.message).trim();
}
