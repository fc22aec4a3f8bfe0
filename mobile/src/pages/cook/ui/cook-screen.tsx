import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useId, useLayoutEffect } from 'react';

import { updateCookingProgress } from '@/entities/cooking';
import { useRequiredRecipe } from '@/entities/recipe';

import { CookMode } from '../components/cook-mode';

/** Like `useKeepAwake`, but a device that refuses the wake lock is not an error. */
function useScreenWakeLock(): void {
  const tag = useId();
  useEffect(() => {
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag]);
}

export function CookScreen(): ReactNode {
  const { id, stepId } = useLocalSearchParams<{ id: string; stepId?: string }>();
  const recipe = useRequiredRecipe(id);
  useScreenWakeLock();

  // A tap on a timer's notification names the step to open.
  useLayoutEffect(() => {
    if (stepId) updateCookingProgress(id, { stepId });
  }, [id, stepId]);

  return recipe && <CookMode recipe={recipe} />;
}
