import { LIMITS, parsePantryItems } from '@tamarindo/core';

import { typedInputStore } from '@/entities/draft';

/** A comma after a digit may be the start of a decimal, as in "1,5 kg". */
const ENDS_WITH_SEPARATOR = /(?:[\n;]|\D,)\s*$/;

export function addPantryItems(text: string): void {
  void typedInputStore.update({
    pantryItems: parsePantryItems([...typedInputStore.getState().pantryItems, text]),
  });
}

/** Turns the field's text into pills. A paste far over the limit stays text, which is easier to clear. */
export function commitPantryText(): void {
  const { pantryText } = typedInputStore.getState();
  if (parsePantryItems([pantryText]).length > 2 * LIMITS.pantryItemCount) return;
  addPantryItems(pantryText);
  void typedInputStore.update({ pantryText: '' });
}

/** CJK commas do not commit, because clearing the field would interrupt the input method. */
export function setPantryText(pantryText: string): void {
  void typedInputStore.update({ pantryText });
  if (ENDS_WITH_SEPARATOR.test(pantryText) || pantryText.includes('\n')) commitPantryText();
}
