import { buildPictureUrl, getPictureId } from '@tamarindo/core';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { storePictures } from '../../pictures/pictures.ts';
import { pictures } from '../../pictures/tables.ts';
import { createPicture } from '../encode-picture.ts';
import type { ImportJobRow } from '../tables.ts';
import { type Lease, runLeasedTransaction, updateLeasedJob } from './lease.ts';

/** Stores the picture that the app shows while the job runs, unless an earlier attempt did. */
export function storeThumbnail(
  { database, settings }: ServerContext,
  lease: Lease,
  thumbnail: Buffer,
): Promise<void> {
  return runLeasedTransaction(database, lease, async (transaction, job) => {
    if (job.imageUrl !== null) return;
    const picture = createPicture(thumbnail);
    await storePictures(transaction, job.ownerId, [picture]);
    const imageUrl = buildPictureUrl(settings.PUBLIC_URL, picture.id);
    await updateLeasedJob(transaction, lease, { imageUrl });
  });
}

export async function deleteThumbnail(
  transaction: Database,
  runningJob: ImportJobRow,
): Promise<void> {
  const pictureId = getPictureId(runningJob.imageUrl);
  if (pictureId) await transaction.delete(pictures).where(eq(pictures.id, pictureId));
}
