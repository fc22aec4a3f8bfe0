import type { GrayImage } from '../gray-image.ts';
import type { Edge } from './find-still-edges.ts';

/** Looser than the limits that found the edge, so that a keyframe's new noise does not lose it. */
const LUMA_TOLERANCE = 24;
const MIN_CONTRAST = 10;
const PROBE_COUNT = 48;

/** Returns an evenly spread subset that stands for all of `edges` in repeated comparisons. */
export function pickProbes(edges: Edge[]): Edge[] {
  const stride = Math.ceil(edges.length / PROBE_COUNT);
  return edges.filter((_, index) => index % stride === 0);
}

/** `offset` moves the edge by that many pixel indexes. */
export function hasEdge({ pixels }: GrayImage, edge: Edge, offset = 0): boolean {
  const luma = pixels[edge.pixelIndex + offset] ?? 0;
  if (Math.abs(luma - edge.luma) > LUMA_TOLERANCE) return false;
  const contrast = luma - (pixels[edge.neighborIndex + offset] ?? 0);
  return edge.contrast > 0 ? contrast >= MIN_CONTRAST : contrast <= -MIN_CONTRAST;
}

/** Returns the share of `edges` that the sample has. */
export function measureMatch(sample: GrayImage, edges: Edge[], offset = 0): number {
  let matchCount = 0;
  for (const edge of edges) if (hasEdge(sample, edge, offset)) matchCount++;
  return matchCount / edges.length;
}
