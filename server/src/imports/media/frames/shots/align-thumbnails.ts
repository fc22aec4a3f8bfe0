import type { GrayImage } from '../gray-image.ts';
import { correlateThumbnails, type Shift } from './thumbnail.ts';

/** From this correlation up, a sample is aligned well enough not to try other shifts. */
const ALIGNED_CORRELATION = 0.9;
export const NO_SHIFT: Shift = { x: 0, y: 0 };

/** Follows the camera: climbs from `start` to the best-correlated shift. */
export function alignThumbnails(
  reference: GrayImage,
  thumbnail: GrayImage,
  start: Shift,
): { shift: Shift; correlation: number } {
  let best = { shift: start, correlation: correlateThumbnails(reference, thumbnail, start) };
  if (best.correlation >= ALIGNED_CORRELATION) return best;
  const { x, y } = start;
  for (const shift of [
    { x: x - 1, y },
    { x: x + 1, y },
    { x, y: y - 1 },
    { x, y: y + 1 },
  ]) {
    const correlation = correlateThumbnails(reference, thumbnail, shift);
    if (correlation > best.correlation) best = { shift, correlation };
  }
  return best.shift === start ? best : alignThumbnails(reference, thumbnail, best.shift);
}
