import { listPictureIds } from '@tamarindo/core';

import { downloadPictures } from '@/entities/picture';
import { getRecipes } from '@/entities/recipe';
import { createSerialTask } from '@/shared/async/serial-task';

/** Returns a task that downloads the pictures of every recipe, so that they show offline. */
export function createPictureSync(signal: AbortSignal): () => Promise<void> {
  return createSerialTask(() => downloadPictures(getRecipes().flatMap(listPictureIds), signal));
}
