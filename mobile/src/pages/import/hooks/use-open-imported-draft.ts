import { type ImportJob, isShareUrl, type Recipe } from '@tamarindo/core';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRecipe } from '@/entities/recipe';
import { syncRecipesNow } from '@/features/sync';
import { playHaptic } from '@/shared/design';
import { showErrorToast } from '@/shared/kit';

/** A share link that leads to an imported post ends with that post's earlier recipe. */
function isFromEarlierImport(recipe: Recipe, job: ImportJob): boolean {
  return isShareUrl(job.url) && Date.parse(recipe.createdAt) < Date.parse(job.createdAt);
}

/**
 * Pulls the draft that `job` has written, and replaces the screen with its Editor. For an earlier
 * import's recipe it returns to the form, which offers that recipe or another import.
 */
export function useOpenImportedDraft(job: ImportJob | undefined): void {
  const draftId = job?.recipeId ?? null;
  const recipe = useRecipe(draftId);
  const isPulled = recipe !== null;
  const importedPostUrl =
    job && recipe && isFromEarlierImport(recipe, job) ? recipe.sourceUrl : null;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!draftId || !isFocused) return;
    if (importedPostUrl) {
      router.replace({ pathname: '/import', params: { text: importedPostUrl } });
    } else if (isPulled) {
      playHaptic('success');
      router.replace({ pathname: '/editor', params: { id: draftId } });
    } else {
      syncRecipesNow().catch(showErrorToast);
    }
  }, [draftId, importedPostUrl, isPulled, isFocused]);
}
