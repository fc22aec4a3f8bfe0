import type { IncomingLink } from './incoming-links';

export interface PendingLink extends IncomingLink {
  /** Removes the link from its source, so that `listPending` no longer returns it. */
  acknowledge(): void;
}

/** A native store of links that have not been acknowledged yet. */
export interface LinkSource {
  listPending(): PendingLink[];
  addListener(onLinkAdded: () => void): { remove(): void };
}
