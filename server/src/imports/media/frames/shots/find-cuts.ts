import type { GrayImage } from '../gray-image.ts';

/** A cut is a spike, of at least `minDifference` luma levels, in a quantile of the pixel changes. */
const CUT_RULES = [
  // Most of the picture changes, if only slightly: another scene or another framing.
  { quantile: 0.5, minDifference: 2 },
  // A quarter of it changes strongly: a fixed camera, and something new in the bowl.
  { quantile: 0.75, minDifference: 12 },
];
/** A cut changes the picture this many times more than the motion around it does. */
const MIN_CUT_RATIO = 1.4;
const MOTION_RADIUS_SAMPLES = 6;
const LUMA_LEVEL_COUNT = 256;

/** Returns the indexes of the samples that follow a cut, including a jump cut within one scene. */
export function findCuts(thumbnails: GrayImage[]): Set<number> {
  const histograms = thumbnails.map((thumbnail, index) =>
    createChangeHistogram(thumbnail, thumbnails[index - 1] ?? thumbnail),
  );
  const cutIndexes = new Set<number>();
  for (const { quantile, minDifference } of CUT_RULES) {
    const differences = histograms.map((histogram) => getQuantile(histogram, quantile));
    for (const [index, difference] of differences.entries()) {
      const threshold = minDifference + MIN_CUT_RATIO * measureMotion(differences, index);
      if (difference >= threshold) cutIndexes.add(index);
    }
  }
  return cutIndexes;
}

/** Returns the share of the pixels that changed by each number of luma levels. */
function createChangeHistogram({ pixels }: GrayImage, previous: GrayImage): Float32Array {
  const histogram = new Float32Array(LUMA_LEVEL_COUNT);
  for (let index = 0; index < pixels.length; index++) {
    const change = Math.abs((pixels[index] ?? 0) - (previous.pixels[index] ?? 0));
    histogram[change] = (histogram[change] ?? 0) + 1 / pixels.length;
  }
  return histogram;
}

function getQuantile(histogram: Float32Array, quantile: number): number {
  let cumulativeShare = 0;
  return histogram.findIndex((share) => {
    cumulativeShare += share;
    return cumulativeShare > quantile;
  });
}

/** Returns the second largest difference on either side, since the largest may be a cut. */
function measureMotion(differences: number[], index: number): number {
  const before = differences.slice(Math.max(0, index - MOTION_RADIUS_SAMPLES), index);
  const after = differences.slice(index + 1, index + 1 + MOTION_RADIUS_SAMPLES);
  const getSecondLargest = (values: number[]): number =>
    values.sort((left, right) => right - left)[1] ?? 0;
  return Math.max(getSecondLargest(before), getSecondLargest(after));
}
