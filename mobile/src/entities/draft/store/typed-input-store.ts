import { NO_WISHES, wishesSchema } from '@tamarindo/core';
import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistedStore } from '@/shared/storage';

import type { AssistantInput } from '../model/assistant-input';

const typedInputSchema = z.object({
  prompt: z.string(),
  pantryItems: z.array(z.string()),
  /** The ingredient that is being typed and is not a pill yet. */
  pantryText: z.string(),
  wishes: wishesSchema,
  /** The latest chat message that has not been answered, and the recipe that it is about. */
  chat: z.object({ recipeId: z.string().nullable(), text: z.string() }).nullable(),
});
type TypedInput = z.infer<typeof typedInputSchema>;

/** Keeps what the cook typed through failures and restarts, until a draft comes of it. */
export const typedInputStore = createPersistedStore('typed-input', typedInputSchema, {
  prompt: '',
  pantryItems: [],
  pantryText: '',
  wishes: NO_WISHES,
  chat: null,
});

export function useTypedInput<Key extends keyof TypedInput>(
  key: Key,
): [TypedInput[Key], (value: TypedInput[Key]) => void] {
  const value = useStore(typedInputStore, (state) => state[key]);
  return [value, (newValue) => void typedInputStore.update({ [key]: newValue })];
}

/** Clears the text of `input`, unless the cook has typed something else since. The diet stays. */
export function clearAnsweredInput(input: AssistantInput): void {
  const typed = typedInputStore.getState();
  const wishes = { ...NO_WISHES, diets: typed.wishes.diets };
  if (input.route === 'describe' && input.prompt === typed.prompt) {
    void typedInputStore.update({ prompt: '', wishes });
  } else if (
    input.route === 'ingredients' &&
    input.ingredients.join() === typed.pantryItems.join()
  ) {
    void typedInputStore.update({ pantryItems: [], wishes });
  } else if (input.route === 'chat' && input.message === typed.chat?.text) {
    void typedInputStore.update({ chat: null });
  }
}
