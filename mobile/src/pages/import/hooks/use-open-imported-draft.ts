import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRecipe } from '@/entities/recipe';
import { syncRecipesNow } from '@/features/sync';
import { playHaptic } from '@/shared/design';
import { showErrorToast } from '@/shared/kit';

/** Pulls the draft that an import has written, and replaces the screen with its Editor. */
export function useOpenImportedDraft(draftId: string | null): void {
  const isPulled = useRecipe(draftId) !== null;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!draftId || !isFocused) return;
    if (isPulled) {
      playHaptic('success');
      router.replace({ pathname: '/editor', params: { id: draftId } });
    } else {
      syncRecipesNow().catch(showErrorToast);
    }
  }, [draftId, isPulled, isFocused]);
}
