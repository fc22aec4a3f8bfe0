import type { FetchQueryOptions } from '@tanstack/react-query';

import { getDeviceServices } from '@/modules/device-services';
import { buildQueryKey, getApi, queryClient } from '@/shared/api';

async function loadPictureUri(pictureId: string): Promise<string> {
  const { pictureFiles } = getDeviceServices();
  const uri = await pictureFiles.findUri(pictureId);
  return uri ?? pictureFiles.download(pictureId, getApi().prepareRequest(`/pictures/${pictureId}`));
}

/** One query for each picture, so that screens and the background download never fetch it twice. */
export function buildPictureQuery(pictureId: string): FetchQueryOptions<string> {
  return {
    queryKey: buildQueryKey('picture', pictureId),
    queryFn: () => loadPictureUri(pictureId),
    staleTime: Infinity,
    networkMode: 'offlineFirst',
  };
}

/** Stores the pictures that are not on the phone yet. Those that fail are left for the next call. */
export async function downloadPictures(pictureIds: string[], signal: AbortSignal): Promise<void> {
  const storedIds = new Set(await getDeviceServices().pictureFiles.listIds());
  for (const pictureId of pictureIds.filter((id) => !storedIds.has(id))) {
    if (signal.aborted) return;
    await queryClient.prefetchQuery({ ...buildPictureQuery(pictureId), retry: false });
  }
}

export async function removePicturesExcept(usedPictureIds: string[]): Promise<void> {
  const { pictureFiles } = getDeviceServices();
  const usedIds = new Set(usedPictureIds);
  const storedIds = await pictureFiles.listIds();
  await pictureFiles.remove(storedIds.filter((id) => !usedIds.has(id)));
}
