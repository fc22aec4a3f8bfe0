import type { GrayImage } from '../gray-image.ts';
import {
  countSamples,
  type SampleRange,
  SAMPLES_PER_SECOND,
  SAMPLES_PER_SNAPSHOT,
} from '../sampling.ts';
import { findCuts } from './find-cuts.ts';
import { correlateThumbnails, type Shift } from './thumbnail.ts';

/** Below this correlation with the start of its shot, a sample shows something else. */
const MIN_SHOT_CORRELATION = 0.55;
/** From this correlation up, a sample is aligned well enough not to try other shifts. */
const ALIGNED_CORRELATION = 0.9;
/** Samples this close to a gradual transition may show both shots. */
const TRANSITION_SAMPLES = Math.round(SAMPLES_PER_SECOND / 2);
const NO_SHIFT: Shift = { x: 0, y: 0 };

/** Splits the video at cuts, and where a dissolve, a fade or a pan has replaced the picture. */
export function findShots(thumbnails: GrayImage[]): SampleRange[] {
  const cutIndexes = findCuts(thumbnails);
  const shots: SampleRange[] = [];
  let first = 0;
  let cameraShift = NO_SHIFT;

  for (const [index, thumbnail] of thumbnails.entries()) {
    const isCut = cutIndexes.has(index);
    if (!isCut && index <= first) continue;
    const alignment = alignThumbnails(thumbnails[first] ?? thumbnail, thumbnail, cameraShift);
    cameraShift = alignment.shift;
    if (!isCut && alignment.correlation >= MIN_SHOT_CORRELATION) continue;

    const margin = isCut ? 0 : TRANSITION_SAMPLES;
    // In constant fast motion every shot is short, and the margin must leave it a snapshot.
    const trimmedEnd = Math.max(index - margin, first + SAMPLES_PER_SNAPSHOT);
    shots.push({ first, last: Math.min(index, trimmedEnd) - 1 });
    first = index + margin;
    cameraShift = NO_SHIFT;
  }
  shots.push({ first, last: thumbnails.length - 1 });
  return shots.filter((shot) => countSamples(shot) > 0);
}

/** Follows the camera: climbs from the previous sample's shift to the best-correlated one. */
function alignThumbnails(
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
