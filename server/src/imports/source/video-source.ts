export interface FetchOptions {
  /** Receives the downloads. The caller creates and removes it. */
  workDirectory: string;
  signal: AbortSignal;
}

export interface Post {
  creatorHandle: string | null;
  caption: string;
  /** The creator's own comments. Those of other people are never read. */
  comments: string[];
  /** Instagram's figure, which is often missing. The file has the reliable one. */
  durationSec: number | null;
  /** Resolves to the path of the video file, or to null for a photo post. */
  downloadVideo(): Promise<string | null>;
  /** Resolves to the post's cover image, or to null when it cannot be downloaded. */
  downloadThumbnail(): Promise<Buffer | null>;
}

/** Fetches Instagram posts. A failure with a known cause is an `ImportError`. */
export interface VideoSource {
  /** Resolves to the canonical URL of the post that a `/share/` link leads to. */
  resolveShareLink(shareUrl: string, signal: AbortSignal): Promise<string>;
  fetchPost(postUrl: string, options: FetchOptions): Promise<Post>;
}
