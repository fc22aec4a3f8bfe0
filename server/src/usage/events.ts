import type { UsageBatch, User } from '@tamarindo/core';
import { lt, sql } from 'drizzle-orm';

import type { Database } from '../database/database.ts';
import { usageEvents } from './tables.ts';

export async function storeEvents(
  database: Database,
  user: User,
  { platform, appVersion, events }: UsageBatch,
): Promise<void> {
  // The user may have opted out on another phone than the one that sent the batch.
  if (!user.sharesUsage || events.length === 0) return;
  await database.insert(usageEvents).values(
    events.map((event) => ({
      ...event,
      ownerId: user.id,
      platform,
      appVersion,
      occurredAt: new Date(event.occurredAt),
    })),
  );
}

export async function deleteOldEvents(database: Database): Promise<void> {
  await database
    .delete(usageEvents)
    .where(lt(usageEvents.receivedAt, sql`now() - interval '90 days'`));
}
