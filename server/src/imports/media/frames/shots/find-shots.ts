import type { GrayImage } from '../gray-image.ts';
import {
  countSamples,
  type SampleRange,
  SAMPLES_PER_SECOND,
  SAMPLES_PER_SNAPSHOT,
} from '../sampling.ts';
import { alignThumbnails, NO_SHIFT } from './align-thumbnails.ts';
import { findCuts } from './find-cuts.ts';

/** Below this correlation with the start of its shot, a sample shows something else. */
const MIN_SHOT_CORRELATION = 0.55;
/** From this correlation up, the parts before and after a gradual change are one shot. */
const MIN_MERGE_CORRELATION = 0.6;
/** Samples this close to a gradual transition may show both shots. */
const TRANSITION_SAMPLES = Math.round(SAMPLES_PER_SECOND / 2);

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
  return mergeSimilarShots(
    shots.filter((shot) => countSamples(shot) > 0),
    thumbnails,
    cutIndexes,
  );
}

/** Undoes a gradual split after which the picture is the same: a large text, or the end of a long dissolve. */
function mergeSimilarShots(
  shots: SampleRange[],
  thumbnails: GrayImage[],
  cutIndexes: Set<number>,
): SampleRange[] {
  const mergedShots: SampleRange[] = [];
  for (const shot of shots) {
    const previous = mergedShots.at(-1);
    const isGradual = previous && !cutIndexes.has(shot.first);
    if (isGradual && correlateShots(previous, shot, thumbnails) >= MIN_MERGE_CORRELATION) {
      previous.last = shot.last;
    } else {
      mergedShots.push({ ...shot });
    }
  }
  return mergedShots;
}

/** Compares the shots' middle samples. */
function correlateShots(left: SampleRange, right: SampleRange, thumbnails: GrayImage[]): number {
  const [leftMiddle, rightMiddle] = [left, right].map(
    ({ first, last }) => thumbnails[Math.floor((first + last) / 2)],
  );
  return leftMiddle && rightMiddle
    ? alignThumbnails(leftMiddle, rightMiddle, NO_SHIFT).correlation
    : 0;
}
