import type { ImportErrorCode, ImportJob } from '@tamarindo/core';
import type { TFunction } from 'i18next';

import type { ArtScene } from '@/shared/art';

const FAILURE_SCENES: Record<ImportErrorCode, ArtScene> = {
  unavailable: { main: 'lock', accents: ['clapper'], colorIndex: 4 },
  too_long: { main: 'hourglass', accents: ['clapper'], colorIndex: 1 },
  no_recipe_found: { main: 'plate', accents: ['magnifier', 'clapper'], colorIndex: 0 },
  network: { main: 'antenna', accents: ['clapper'], colorIndex: 5 },
};

export function getFailureAppearance(
  job: ImportJob,
  t: TFunction,
): { scene: ArtScene; title: string; message: string } {
  const cause = job.cause ?? 'server_error';
  return {
    scene: FAILURE_SCENES[job.errorCode ?? 'network'],
    title: t(`importing.failures.${cause}.reason`),
    message: t(`importing.failures.${cause}.advice`),
  };
}
