import type { ImportCause, ImportJob } from '@tamarindo/core';
import type { TFunction } from 'i18next';

import type { ArtScene } from '@/shared/art';

const FAILURE_SCENES: Record<ImportCause, ArtScene> = {
  private: { main: 'lock', accents: ['clapper', 'herb'], colorIndex: 4 },
  removed: { main: 'magnifier', accents: ['clapper', 'herb'], colorIndex: 1 },
  restricted: { main: 'no-entry', accents: ['clapper', 'lock'], colorIndex: 3 },
  not_a_post: { main: 'link', accents: ['clapper', 'magnifier'], colorIndex: 2 },
  unreadable_video: { main: 'film', accents: ['clapper', 'herb'], colorIndex: 0 },
  too_long: { main: 'hourglass', accents: ['clapper', 'herb'], colorIndex: 1 },
  too_large: { main: 'parcel', accents: ['clapper', 'herb'], colorIndex: 5 },
  no_recipe: { main: 'plate', accents: ['magnifier', 'clapper'], colorIndex: 0 },
  instagram_blocked: { main: 'barrier', accents: ['clapper', 'hourglass'], colorIndex: 5 },
  download_failed: { main: 'antenna', accents: ['clapper', 'herb'], colorIndex: 0 },
  ai_unavailable: { main: 'sleep', accents: ['sparkles', 'memo'], colorIndex: 4 },
  timeout: { main: 'alarm', accents: ['clapper', 'herb'], colorIndex: 1 },
  server_error: { main: 'toolbox', accents: ['clapper', 'herb'], colorIndex: 5 },
};

export function getFailureAppearance(
  job: ImportJob,
  t: TFunction,
): { scene: ArtScene; title: string; message: string } {
  const cause = job.cause ?? 'server_error';
  return {
    scene: FAILURE_SCENES[cause],
    title: t(`importing.failures.${cause}.reason`),
    message: t(`importing.failures.${cause}.advice`),
  };
}
