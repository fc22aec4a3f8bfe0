import type { IncomingLink, IncomingLinks } from '@/modules/incoming-links/incoming-links';

import { usePanelState } from './phone-state';

const undeliveredLinks: IncomingLink[] = [];
let listener: ((link: IncomingLink) => Promise<void>) | null = null;

export const panelIncomingLinks: IncomingLinks = {
  subscribe(newListener) {
    listener = newListener;
    undeliveredLinks.splice(0).forEach(newListener);
    return () => {
      listener = null;
    };
  },
};

/** Hands `url` to the app, as the share sheet, the assistant or a search result would. */
export function deliverLink(url: string): void {
  const link = { id: crypto.randomUUID(), url };
  usePanelState.setState({ isOpen: false });
  if (listener) void listener(link);
  else undeliveredLinks.push(link);
}
