import { and, eq, lt, sql } from 'drizzle-orm';

import type { Database } from '../database/database.ts';
import { recipes } from '../recipes/tables.ts';
import { pictures } from './tables.ts';

export interface Picture {
  id: string;
  contentType: string;
  data: Buffer;
}

export async function storePictures(
  database: Database,
  ownerId: string,
  newPictures: Picture[],
): Promise<void> {
  if (newPictures.length === 0) return;
  await database.insert(pictures).values(newPictures.map((picture) => ({ ...picture, ownerId })));
}

export async function findPicture(
  database: Database,
  ownerId: string,
  pictureId: string,
): Promise<Picture | undefined> {
  const [picture] = await database
    .select()
    .from(pictures)
    .where(and(eq(pictures.id, pictureId), eq(pictures.ownerId, ownerId)));
  return picture;
}

/** Marks the pictures in use once a day, and deletes those that have been unused for 30 days. */
export async function deleteUnusedPictures(database: Database): Promise<void> {
  const isUsed = sql`(${pictures.ownerId}, ${pictures.id}) in
    (select ${recipes.ownerId}, unnest(${recipes.pictureIds}) from ${recipes})`;
  await database
    .update(pictures)
    .set({ lastUsedAt: sql`now()` })
    .where(and(lt(pictures.lastUsedAt, sql`now() - interval '1 day'`), isUsed));
  // The mark can be a day older than the last use.
  await database.delete(pictures).where(lt(pictures.lastUsedAt, sql`now() - interval '31 days'`));
}
