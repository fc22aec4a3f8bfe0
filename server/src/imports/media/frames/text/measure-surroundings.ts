import type { GrayImage } from '../gray-image.ts';
import { hasPixelChanged } from '../measure-changed-share.ts';
import type { Sample } from '../sampling.ts';
import type { Bounds } from './bounds.ts';
import { type FourSamples, MIN_CONTRAST, NEIGHBOR_DISTANCE } from './find-candidate-pixels.ts';
import type { Region } from './group-edges.ts';

/** Shares of the pixels in a band above and a band below a region. */
export interface Surroundings {
  /** Pixels that are an edge of the region's level and polarity. */
  similarEdgeShare: number;
  /** Pixels that changed as the region appeared or vanished. */
  changedAtTransitionShare: number;
  /** Pixels that changed while the region held still. */
  changedWhileStillShare: number;
}

/** In the channel's own pixels. `gap` leaves room for an outline or a box. */
const BANDS = {
  luma: { gap: 8, height: 20, sideMargin: 16 },
  chroma: { gap: 4, height: 10, sideMargin: 8 },
};
const READ_STRIDE = 3;
const LEVEL_TOLERANCE = 24;

/** The first of `samples` lacks the region, and the other three show it. */
export function measureSurroundings(
  region: Region,
  samples: FourSamples,
  channel: keyof Sample,
): Surroundings {
  const [sampleWithoutRegion, first, second, third] = samples;
  const indexes = listBandPixels(region.bounds, second, channel);
  let similarEdgeCount = 0;
  let changedAtTransitionCount = 0;
  let changedWhileStillCount = 0;
  for (const index of indexes) {
    if (isSimilarEdge(second, index, region)) similarEdgeCount++;
    if (hasPixelChanged(sampleWithoutRegion.pixels, first.pixels, index)) {
      changedAtTransitionCount++;
    }
    if (hasPixelChanged(second.pixels, third.pixels, index)) changedWhileStillCount++;
  }
  // A region as high as the sample has no bands.
  const pixelCount = Math.max(1, indexes.length);
  return {
    similarEdgeShare: similarEdgeCount / pixelCount,
    changedAtTransitionShare: changedAtTransitionCount / pixelCount,
    changedWhileStillShare: changedWhileStillCount / pixelCount,
  };
}

function listBandPixels(bounds: Bounds, sample: GrayImage, channel: keyof Sample): number[] {
  const { gap, height, sideMargin } = BANDS[channel];
  const left = Math.max(0, bounds.left - sideMargin);
  const right = Math.min(sample.width - 1, bounds.right + sideMargin);
  const indexes: number[] = [];
  for (let distance = gap; distance <= gap + height; distance += READ_STRIDE) {
    for (const y of [bounds.top - distance, bounds.bottom + distance]) {
      if (y < 0 || y >= sample.height) continue;
      for (let x = left; x <= right; x += READ_STRIDE) indexes.push(y * sample.width + x);
    }
  }
  return indexes;
}

function isSimilarEdge({ pixels, width }: GrayImage, index: number, region: Region): boolean {
  const level = pixels[index] ?? 0;
  if (Math.abs(level - region.level) > LEVEL_TOLERANCE) return false;
  const polarity = Math.sign(region.edges[0]?.contrast ?? 0);
  return [-1, 1, -width, width].some((step) => {
    const neighborLevel = pixels[index + NEIGHBOR_DISTANCE * step] ?? level;
    return polarity * (level - neighborLevel) >= MIN_CONTRAST;
  });
}
