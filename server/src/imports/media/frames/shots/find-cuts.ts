import { getMedian } from '../../statistics.ts';
import type { GrayImage } from '../gray-image.ts';

/** Luma levels. A tripod's noise stays below this. */
const MIN_CUT_DIFFERENCE = 2;
/** A cut changes the picture this many times more than the motion around it does. */
const MIN_CUT_RATIO = 1.7;
const MOTION_SAMPLE_COUNT = 3;

/** Returns the indexes of the samples that follow a cut, including a jump cut within one scene. */
export function findCuts(thumbnails: GrayImage[]): Set<number> {
  const differences = thumbnails.map((thumbnail, index) =>
    measureDifference(thumbnails[index - 1] ?? thumbnail, thumbnail),
  );
  const cutIndexes = new Set<number>();
  for (const [index, difference] of differences.entries()) {
    const motion = Math.max(
      getMedian(differences.slice(Math.max(0, index - MOTION_SAMPLE_COUNT), index)),
      getMedian(differences.slice(index + 1, index + 1 + MOTION_SAMPLE_COUNT)),
    );
    if (difference >= MIN_CUT_DIFFERENCE + MIN_CUT_RATIO * motion) cutIndexes.add(index);
  }
  return cutIndexes;
}

/** The median ignores a hand or a text, which changes less than half of the picture. */
function measureDifference(previous: GrayImage, current: GrayImage): number {
  return getMedian(
    current.pixels.map((luma, index) => Math.abs(luma - (previous.pixels[index] ?? 0))),
  );
}
