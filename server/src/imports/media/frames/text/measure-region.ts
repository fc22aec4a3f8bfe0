import type { GrayImage } from '../gray-image.ts';
import { SPARSE_ROW_STRIDE } from './choose-rows.ts';
import type { Edge } from './find-still-edges.ts';
import type { Region } from './group-edges.ts';
import { pickProbes } from './match-edges.ts';
import type { Features } from './score-features.ts';

// Lengths are in sample pixels.
/** An edge with no opposite edge within this distance is an object's outline. */
const MAX_STROKE_WIDTH = 12;
/** Beyond these limits, a region is no more likely to be text. */
const MIN_SCORED_STROKE_WIDTH = 2;
const MAX_SCORED_EDGE_COUNT = 1000;
const MAX_SCORED_EDGES_PER_ROW = 45;
const MAX_SCORED_ORIENTATION_SHARE = 0.25;

/** Measures how much a region looks like text in one sample. */
export function measureRegion(region: Region, sample: GrayImage): Features {
  const { edges, bounds } = region;
  const rowStride = edges.every((edge) => edge.y % SPARSE_ROW_STRIDE === 0) ? SPARSE_ROW_STRIDE : 1;
  const edgeCount = edges.length * rowStride;
  const height = bounds.bottom - bounds.top + rowStride;

  const probes = pickProbes(edges);
  let contrastSum = 0;
  let levelDeviationSum = 0;
  let log2StrokeWidthSum = 0;
  let verticalCount = 0;
  for (const edge of probes) {
    contrastSum += Math.abs(edge.contrast);
    levelDeviationSum += Math.abs(edge.level - region.level);
    log2StrokeWidthSum += Math.log2(
      Math.max(measureStrokeWidth(edge, sample), MIN_SCORED_STROKE_WIDTH),
    );
    if (isVertical(edge, sample)) verticalCount++;
  }
  const verticalShare = verticalCount / probes.length;

  return {
    log2EdgeCount: Math.log2(Math.min(edgeCount, MAX_SCORED_EDGE_COUNT)),
    log2EdgesPerRow: Math.log2(Math.min(edgeCount / height, MAX_SCORED_EDGES_PER_ROW)),
    log2Contrast: Math.log2(contrastSum / probes.length),
    log2StrokeWidth: log2StrokeWidthSum / probes.length,
    minorOrientationShare: Math.min(verticalShare, 1 - verticalShare, MAX_SCORED_ORIENTATION_SHARE),
    purity: region.purity,
    levelSpread: levelDeviationSum / contrastSum,
    isolation: region.isolation,
  };
}

/** Returns the distance to the opposite edge of a stroke. */
function measureStrokeWidth(edge: Edge, sample: GrayImage): number {
  const stepSize = isVertical(edge, sample) ? 1 : sample.width;
  const step = edge.pixelIndex > edge.neighborIndex ? stepSize : -stepSize;
  for (let width = 1; width < MAX_STROKE_WIDTH; width++) {
    const oppositeLevel = sample.pixels[edge.pixelIndex + width * step] ?? edge.level;
    if ((edge.level - oppositeLevel) / edge.contrast >= 0.5) return width;
  }
  return MAX_STROKE_WIDTH;
}

/** A vertical edge lies between two pixels of one row. */
function isVertical(edge: Edge, { width }: GrayImage): boolean {
  return Math.abs(edge.pixelIndex - edge.neighborIndex) < width;
}
