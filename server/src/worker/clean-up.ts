import { deleteExpiredSessions } from '../accounts/sessions.ts';
import { deleteExpiredCodes } from '../accounts/sign-in-codes.ts';
import type { Database } from '../database/database.ts';
import { deleteUnusedPictures } from '../pictures/pictures.ts';
import { deleteExpiredCounters } from '../rate-limits/rate-limits.ts';
import { deleteOldEvents } from '../usage/events.ts';

export async function deleteExpiredRows(database: Database): Promise<void> {
  await deleteExpiredCodes(database);
  await deleteExpiredSessions(database);
  await deleteExpiredCounters(database);
  await deleteUnusedPictures(database);
  await deleteOldEvents(database);
}
