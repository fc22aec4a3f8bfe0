import { z } from 'zod';

import type { IncomingLink } from '@/modules/incoming-links/incoming-links';
import { createPersistedStore } from '@/shared/storage';

const MAX_PENDING_LINKS = 20;
const MAX_REMEMBERED_IDS = 100;

/** Holds every incoming link until a signed-in app can act on it. */
export const linkInboxStore = createPersistedStore(
  'link-inbox',
  z.object({ pendingUrls: z.array(z.string()), receivedIds: z.array(z.string()) }),
  { pendingUrls: [], receivedIds: [] },
);

/** Queues `link`, unless the platform has delivered it before. Resolves when it is on disk. */
export async function receiveLink(link: IncomingLink): Promise<void> {
  const { pendingUrls, receivedIds } = linkInboxStore.getState();
  if (receivedIds.includes(link.id)) return;
  await linkInboxStore.update({
    pendingUrls: [...pendingUrls, link.url].slice(-MAX_PENDING_LINKS),
    receivedIds: [...receivedIds, link.id].slice(-MAX_REMEMBERED_IDS),
  });
}

/** Empties the queue and returns what it held, oldest first. */
export function takePendingUrls(): string[] {
  const { pendingUrls } = linkInboxStore.getState();
  if (pendingUrls.length > 0) void linkInboxStore.update({ pendingUrls: [] });
  return pendingUrls;
}
