import { listPictureIds } from '@tamarindo/core';

import { cookingStore } from '@/entities/cooking';
import { draftHistory, typedInputStore } from '@/entities/draft';
import { waitingShareStore } from '@/entities/import';
import { removePicturesExcept } from '@/entities/picture';
import { getRecipes, recipeRepository } from '@/entities/recipe';
import { timerController } from '@/entities/timer';
import { usageStore } from '@/entities/usage';
import { queryClient } from '@/shared/api';
import { clearStorage, getUserStorage, type StorageClient } from '@/shared/storage';

import { backgroundRequests } from '../draft-editing';
import { updateSystemSearch } from '../system-search';

const USER_STORES: StorageClient[] = [
  recipeRepository,
  draftHistory,
  typedInputStore,
  waitingShareStore,
  timerController.store,
  cookingStore,
  usageStore,
];

export async function openUserData(userId: string): Promise<void> {
  const storage = getUserStorage(userId);
  await Promise.all(USER_STORES.map((store) => store.open(storage)));
  void draftHistory.removeOrphans((id) => recipeRepository.findRecipe(id)?.status === 'draft');
  void removePicturesExcept(getRecipes().flatMap(listPictureIds));
}

/** Takes the account's data off the screen and out of system search. It stays on disk. */
export async function closeUserData(): Promise<void> {
  backgroundRequests.cancelAllRequests();
  USER_STORES.forEach((store) => store.close());
  queryClient.clear();
  await updateSystemSearch();
}

/** Removes what closed data leaves on the phone: stored values and pictures. */
export async function eraseUserData(userId: string): Promise<void> {
  await Promise.all([clearStorage(getUserStorage(userId)), removePicturesExcept([])]);
}
