import type { Recipe } from '@tamarindo/core';
import { router } from 'expo-router';

import type { AssistantInput } from '@/entities/draft';

/** Passed in memory and not in the route, so that no link or restored route can spend a request. */
let queuedInput: AssistantInput | null = null;

export function takeQueuedInput(): AssistantInput | null {
  const input = queuedInput;
  queuedInput = null;
  return input;
}

/** Opens a draft, or a draft that edits a saved recipe. */
export function openEditor(recipeId: string): void {
  router.navigate({ pathname: '/editor', params: { id: recipeId } });
}

/** Opens a saved recipe in Recipe Detail, and a draft in the Editor. */
export function openRecipe({ id, status }: Recipe): void {
  if (status === 'draft') openEditor(id);
  else router.navigate({ pathname: '/recipe/[id]', params: { id } });
}

/** Replaces the current screen with an Editor that sends `input` at once. */
export function openEditorWithRequest(input: AssistantInput): void {
  queuedInput = input;
  router.replace('/editor');
}

/** Replaces the current screen with an empty recipe to write by hand. */
export function openBlankEditor(): void {
  router.replace({ pathname: '/editor', params: { start: 'blank' } });
}
