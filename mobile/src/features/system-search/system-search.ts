import { getRecipes, recipeRepository } from '@/entities/recipe';
import { getDeviceServices } from '@/modules/device-services';
import { createSerialTask } from '@/shared/async/serial-task';

import { indexRecipes } from './index-recipes';

export const updateSystemSearch = createSerialTask(async () => {
  // Each run compares the whole index, so the next one repairs a failure.
  await indexRecipes(getDeviceServices().searchIndex, getRecipes()).catch((error) =>
    console.warn('Could not update the search index', error),
  );
});

/** Makes the phone's search follow the recipe store. Returns an unsubscribe function. */
export function startSystemSearchUpdates(): () => void {
  void updateSystemSearch();
  return recipeRepository.store.subscribe(() => void updateSystemSearch());
}
