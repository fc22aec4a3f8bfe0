/** The file is corrupt, is not a video, or exceeds the decoding limits. A retry cannot help. */
export class UnreadableVideoError extends Error {
  override name = 'UnreadableVideoError';
}
