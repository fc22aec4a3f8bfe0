import { type Nutrition, nutritionResponseSchema, type Recipe } from '@tamarindo/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getApi, useIsOnline } from '@/shared/api';

import type { OpenDraft } from './open-draft';

async function fetchNutrition(
  data: Pick<Recipe, 'servings' | 'ingredients'>,
  signal: AbortSignal,
): Promise<Nutrition | null> {
  const response = await getApi().sendRequest('/nutrition', nutritionResponseSchema, {
    method: 'POST',
    data,
    signal,
  });
  return response.nutrition;
}

/** Has the food table settle nutrition that an edit left estimated. It costs no AI request. */
export function useNutritionRefresh(openDraft: OpenDraft): void {
  const isOnline = useIsOnline();
  const { servings, ingredients, nutrition } = useStore(openDraft.store, (state) => state.draft);
  const isEdited = useStore(openDraft.store, (state) => state.undoVersions.length > 0);
  const isUnsettled = isEdited && ingredients.length > 0 && (nutrition?.estimated ?? true);

  useEffect(() => {
    if (!isUnsettled || !isOnline) return;
    const controller = new AbortController();
    void fetchNutrition({ servings, ingredients }, controller.signal)
      // On failure the figures stay marked as estimated.
      .catch(() => null)
      .then((settledNutrition) => {
        if (settledNutrition && !controller.signal.aborted) {
          openDraft.amend({ nutrition: settledNutrition });
        }
      });
    return () => controller.abort();
  }, [isUnsettled, isOnline, servings, ingredients, openDraft]);
}
