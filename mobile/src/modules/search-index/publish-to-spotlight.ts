import { buildAppLink } from '@/shared/links/app-link';
import { MAX_SPOKEN_RECIPE_COUNT } from '@/shared/voice';

import { getSpotlightModule } from '../../../modules/tamarindo-system';
import type { IndexChange } from './index-change';

function getRecipeUrl(recipeId: string): string {
  return buildAppLink({ screen: 'recipe', recipeId });
}

/** Applies a change to Core Spotlight and to the recipe names that Siri knows. */
export async function publishToSpotlight({
  upserted,
  removedIds,
  entries,
}: IndexChange): Promise<void> {
  const spotlight = getSpotlightModule();
  if (removedIds.length > 0) await spotlight.deleteItems(removedIds.map(getRecipeUrl));
  if (upserted.length > 0) {
    await spotlight.indexItems(
      upserted.map(({ recipeId, title, mainIngredients }) => ({
        url: getRecipeUrl(recipeId),
        title,
        summary: mainIngredients.join(' · '),
        keywords: mainIngredients,
      })),
    );
  }
  await spotlight.setRecipeNames(
    entries.map(({ recipeId, title }, index) => ({
      id: recipeId,
      title,
      isSuggested: index < MAX_SPOKEN_RECIPE_COUNT,
    })),
  );
}
