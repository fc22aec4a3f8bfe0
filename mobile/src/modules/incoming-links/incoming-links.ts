/** A voice request, search tap, notification tap, share or deep link, as an app link. */
export interface IncomingLink {
  /** Stays the same when the platform delivers one request again. */
  id: string;
  url: string;
}

export interface IncomingLinks {
  /**
   * Delivers each link at least once, including those that arrived before the subscription. A link
   * is acknowledged to its source when the listener's promise resolves. Returns an unsubscribe function.
   */
  subscribe(listener: (link: IncomingLink) => Promise<void>): () => void;
}
