import type { VoiceAction } from '../voice';
import type { AppLink } from './app-link';

/** Returns the link that a voice action opens. `text` is the answer to the assistant's question. */
export function getVoiceActionLink(
  action: VoiceAction,
  { recipeId, text }: { recipeId?: string; text?: string },
): AppLink {
  switch (action) {
    case 'open':
      return { screen: 'home' };
    case 'startRecipe':
    case 'describeDish':
      return { screen: 'describe', text };
    case 'useIngredients':
      return { screen: 'ingredients', text };
    case 'importLink':
      return { screen: 'import', text };
    case 'search':
      return { screen: 'search', text };
    case 'openRecipe':
      return recipeId ? { screen: 'recipe', recipeId } : { screen: 'home' };
    case 'cookRecipe':
      return recipeId ? { screen: 'cook', recipeId } : { screen: 'home' };
  }
}
