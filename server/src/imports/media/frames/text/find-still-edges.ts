import type { GrayImage } from '../gray-image.ts';
import {
  findCandidatePixels,
  type FourSamples,
  MIN_CONTRAST,
  NEIGHBOR_DISTANCE,
} from './find-candidate-pixels.ts';

/** A pixel that contrasts with a neighbour. */
export interface Edge {
  x: number;
  y: number;
  pixelIndex: number;
  neighborIndex: number;
  level: number;
  /** The pixel's level minus the neighbour's. */
  contrast: number;
}

/**
 * Finds the edges that hold still for three of four consecutive samples, and are missing from the
 * first (`appeared`) or from the last (`vanished`). A moving scene does not hold still, and a
 * tripod's scene or a watermark is never missing, so most of what remains is text.
 */
export function findStillEdges(
  samples: FourSamples,
  rows: number[],
): { appeared: Edge[]; vanished: Edge[] } {
  const reversedSamples: FourSamples = [samples[3], samples[2], samples[1], samples[0]];
  const appeared: Edge[] = [];
  const vanished: Edge[] = [];
  for (const pixelIndex of findCandidatePixels(samples, rows)) {
    const hasAppeared =
      getChange(samples[0], samples[1], pixelIndex) > getChange(samples[2], samples[3], pixelIndex);
    const edge = findNewEdge(hasAppeared ? samples : reversedSamples, pixelIndex);
    if (edge) (hasAppeared ? appeared : vanished).push(edge);
  }
  return { appeared, vanished };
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
    const lightIndex = contrast > 0 ? pixelIndex : neighborIndex;
    const darkIndex = contrast > 0 ? neighborIndex : pixelIndex;
    const strength = Math.min(
      getContrast(samples[1], lightIndex, darkIndex),
      Math.abs(contrast),
      getContrast(samples[3], lightIndex, darkIndex),
    );
    const isNew = 2 * getContrast(samples[0], lightIndex, darkIndex) < strength;
    if (isNew && strength > bestStrength) {
      bestStrength = strength;
      bestNeighborIndex = neighborIndex;
    }
  }
  if (bestNeighborIndex === -1) return undefined;
  return {
    x: pixelIndex % width,
    y: Math.floor(pixelIndex / width),
    pixelIndex,
    neighborIndex: bestNeighborIndex,
    level: pixels[pixelIndex] ?? 0,
    contrast: getContrast(samples[2], pixelIndex, bestNeighborIndex),
  };
}

function getContrast({ pixels }: GrayImage, pixelIndex: number, neighborIndex: number): number {
  return (pixels[pixelIndex] ?? 0) - (pixels[neighborIndex] ?? 0);
}

function getChange(previous: GrayImage, next: GrayImage, pixelIndex: number): number {
  return Math.abs((next.pixels[pixelIndex] ?? 0) - (previous.pixels[pixelIndex] ?? 0));
}
