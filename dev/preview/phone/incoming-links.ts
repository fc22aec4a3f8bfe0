import type { IncomingLink, IncomingLinks } from '@/modules/incoming-links/incoming-links';

import { usePanelState, usePhoneState } from './phone-state';

let listener: ((link: IncomingLink) => Promise<void>) | null = null;

/** As on a phone, a link stays queued until the app has acknowledged it. */
async function offerLink(link: IncomingLink): Promise<void> {
  if (!listener) return;
  await listener(link);
  usePhoneState.setState(({ queuedLinks }) => ({
    queuedLinks: queuedLinks.filter(({ id }) => id !== link.id),
  }));
}

export const panelIncomingLinks: IncomingLinks = {
  subscribe(newListener) {
    listener = newListener;
    usePhoneState.getState().queuedLinks.forEach(offerLink);
    return () => {
      listener = null;
    };
  },
};

/** Hands `url` to the app, as the share sheet, the assistant or a search result would. */
export function deliverLink(url: string): void {
  const link = { id: crypto.randomUUID(), url };
  usePanelState.setState({ isOpen: false });
  usePhoneState.setState(({ queuedLinks }) => ({ queuedLinks: [...queuedLinks, link] }));
  void offerLink(link);
}
