import type { Recipe } from '@tamarindo/core';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/kit';

import { useIsPullComplete, useRecipe } from './use-recipes';

/** Returns a screen's recipe. When it does not exist, says so and returns to My Recipes. */
export function useRequiredRecipe(recipeId: string): Recipe | null {
  const { t } = useTranslation();
  const recipe = useRecipe(recipeId);
  const isFocused = useIsFocused();
  const isMissing = useIsPullComplete() && recipe === null;

  useEffect(() => {
    if (!isMissing || !isFocused) return;
    showToast(t('recipe.wasDeleted'), 'trash-outline');
    router.dismissTo('/');
  }, [isMissing, isFocused, t]);
  return recipe;
}
