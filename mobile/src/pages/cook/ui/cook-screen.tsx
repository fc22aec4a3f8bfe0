import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';

import { updateCookingProgress } from '@/entities/cooking';
import { RecipeSkeleton, useRequiredRecipe } from '@/entities/recipe';

import { CookMode } from '../components/cook-mode';

export function CookScreen(): ReactNode {
  const { id, stepId } = useLocalSearchParams<{ id: string; stepId?: string }>();
  const recipe = useRequiredRecipe(id);
  // Releasing the lock rejects when Android has destroyed the activity already.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // A tap on a timer's notification names the step to open.
  useLayoutEffect(() => {
    if (stepId) updateCookingProgress(id, { stepId });
  }, [id, stepId]);

  return recipe ? <CookMode recipe={recipe} /> : <RecipeSkeleton />;
}
