export const MIN_LEVEL_CHANGE = 16;
const MAX_READ_COUNT = 1000;

export function hasPixelChanged(before: Uint8Array, after: Uint8Array, index: number): boolean {
  return Math.abs((after[index] ?? 0) - (before[index] ?? 0)) >= MIN_LEVEL_CHANGE;
}

/** Returns the share of pixels that differ visibly. A large image is read sparsely. */
export function measureChangedShare(before: Uint8Array, after: Uint8Array): number {
  const stride = Math.ceil(after.length / MAX_READ_COUNT);
  let changedCount = 0;
  for (let index = 0; index < after.length; index += stride) {
    if (hasPixelChanged(before, after, index)) changedCount++;
  }
  return changedCount / Math.ceil(after.length / stride);
}
