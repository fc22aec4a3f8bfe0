import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { APP_SCHEME, buildAppLink } from '@/shared/links/app-link';

import { getLinkQueueModule } from '../../../modules/tamarindo-system';
import type { IncomingLink } from './incoming-links';
import type { LinkSource, PendingLink } from './link-source';

/** expo-sharing opens this URL, and holds the latest share's content until it is cleared. */
const SHARE_URL = `${APP_SCHEME}://expo-sharing`;

/** The post's link can be in a URL payload or among the words of a text payload. */
function readSharedText(): string {
  return getSharedPayloads()
    .map(({ value }) => value)
    .join('\n');
}

function createPendingShare(id: string): PendingLink {
  const text = readSharedText();
  return {
    id,
    url: buildAppLink({ screen: 'import', text }),
    acknowledge() {
      getLinkQueueModule().removeLink(id);
      // A later share has replaced the content if its URL is queued already.
      if (!getLinkQueueModule().getLinks().some(isShare)) clearSharedPayloads();
    },
  };
}

function isShare({ url }: IncomingLink): boolean {
  return url.startsWith(SHARE_URL);
}

function createPendingLink(link: IncomingLink): PendingLink {
  if (isShare(link)) return createPendingShare(link.id);
  return { ...link, acknowledge: () => getLinkQueueModule().removeLink(link.id) };
}

/**
 * Voice requests, search and shortcut taps, shares and deep links. They come from our own native
 * queue, because `Linking` gives a URL no id and drops one that arrives while JavaScript starts.
 */
export const openedUrlSource: LinkSource = {
  listPending: () => getLinkQueueModule().getLinks().map(createPendingLink),
  addListener: (onLinkAdded) => getLinkQueueModule().addListener('onLinkAdded', onLinkAdded),
};
