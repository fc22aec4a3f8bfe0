import type { GrayImage } from '../gray-image.ts';

/** A pixel that contrasts with a neighbour. */
export interface Edge {
  pixelIndex: number;
  neighborIndex: number;
  luma: number;
  /** The pixel's luma minus the neighbour's. */
  contrast: number;
  /** The largest luma change between two of the three still samples. */
  flicker: number;
}

export type FourSamples = [GrayImage, GrayImage, GrayImage, GrayImage];

/** Compression noise on an overlay stays within this many luma levels. */
const MAX_FLICKER = 12;
const MIN_LUMA_JUMP = 28;
const MIN_CONTRAST = 28;
/** Steps over the anti-aliased pixel at the side of a stroke. */
const NEIGHBOR_DISTANCE = 2;
/** Pixels this close to the side of the sample are skipped, so that no neighbour wraps around. */
const BORDER = 4;

const MAX_LUMA = 255;
const STILL = 0;
const JUMP = 1;
const DRIFT = 2;
/** The kind of each luma change from -255 to 255. A lookup keeps branches out of the pixel loop. */
const CHANGE_KINDS = Uint8Array.from({ length: 2 * MAX_LUMA + 1 }, (_, index) => {
  const change = Math.abs(index - MAX_LUMA);
  if (change <= MAX_FLICKER) return STILL;
  return change >= MIN_LUMA_JUMP ? JUMP : DRIFT;
});

/**
 * Finds the edges that hold still for three of four consecutive samples, and are missing from the
 * first (`appeared`) or from the last (`vanished`). A moving scene does not hold still, and a
 * tripod's scene or a watermark is never missing, so most of what remains is text.
 */
export function findStillEdges(samples: FourSamples): { appeared: Edge[]; vanished: Edge[] } {
  const reversedSamples: FourSamples = [samples[3], samples[2], samples[1], samples[0]];
  const appeared: Edge[] = [];
  const vanished: Edge[] = [];
  for (const pixelIndex of findJumpingPixels(samples)) {
    const hasAppeared = getChange(samples[0], samples[1], pixelIndex) >= MIN_LUMA_JUMP;
    const edge = findNewEdge(hasAppeared ? samples : reversedSamples, pixelIndex);
    if (edge) (hasAppeared ? appeared : vanished).push(edge);
  }
  return { appeared, vanished };
}

/** Returns the pixels that jump and then hold still twice, or hold still twice and then jump. */
function findJumpingPixels(samples: FourSamples): number[] {
  const [
    { pixels: first, width, height },
    { pixels: second },
    { pixels: third },
    { pixels: fourth },
  ] = samples;
  const pixelIndexes: number[] = [];
  for (let row = BORDER; row < height - BORDER; row++) {
    const endIndex = (row + 1) * width - BORDER;
    for (let index = row * width + BORDER; index < endIndex; index++) {
      const secondLuma = second[index] ?? 0;
      const thirdLuma = third[index] ?? 0;
      const firstKind = CHANGE_KINDS[MAX_LUMA + secondLuma - (first[index] ?? 0)] ?? 0;
      const middleKind = CHANGE_KINDS[MAX_LUMA + thirdLuma - secondLuma] ?? 0;
      const lastKind = CHANGE_KINDS[MAX_LUMA + thirdLuma - (fourth[index] ?? 0)] ?? 0;
      if (firstKind + 2 * middleKind + lastKind === JUMP) pixelIndexes.push(index);
    }
  }
  return pixelIndexes;
}

/** Returns the pixel's strongest edge that is in the last three samples and not in the first. */
function findNewEdge(samples: FourSamples, pixelIndex: number): Edge | undefined {
  const { pixels, width } = samples[2];
  let bestStrength = MIN_CONTRAST - 1;
  let bestNeighborIndex = -1;
  for (let direction = 0; direction < 4; direction++) {
    const step = NEIGHBOR_DISTANCE * (direction < 2 ? 1 : width);
    const neighborIndex = direction % 2 ? pixelIndex + step : pixelIndex - step;
    const contrast = getContrast(samples[2], pixelIndex, neighborIndex);
    if (Math.abs(contrast) <= bestStrength) continue;
    const sign = contrast > 0 ? 1 : -1;
    const strength = Math.min(
      sign * getContrast(samples[1], pixelIndex, neighborIndex),
      sign * contrast,
      sign * getContrast(samples[3], pixelIndex, neighborIndex),
    );
    const isNew = 2 * sign * getContrast(samples[0], pixelIndex, neighborIndex) < strength;
    if (isNew && strength > bestStrength) {
      bestStrength = strength;
      bestNeighborIndex = neighborIndex;
    }
  }
  if (bestNeighborIndex === -1) return undefined;
  return {
    pixelIndex,
    neighborIndex: bestNeighborIndex,
    luma: pixels[pixelIndex] ?? 0,
    contrast: getContrast(samples[2], pixelIndex, bestNeighborIndex),
    flicker: Math.max(
      getChange(samples[1], samples[2], pixelIndex),
      getChange(samples[2], samples[3], pixelIndex),
    ),
  };
}

function getContrast({ pixels }: GrayImage, pixelIndex: number, neighborIndex: number): number {
  return (pixels[pixelIndex] ?? 0) - (pixels[neighborIndex] ?? 0);
}

function getChange(previous: GrayImage, next: GrayImage, pixelIndex: number): number {
  return Math.abs((next.pixels[pixelIndex] ?? 0) - (previous.pixels[pixelIndex] ?? 0));
}
