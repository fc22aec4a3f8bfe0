import { getMean, getMedian } from '../../statistics.ts';
import type { GrayImage } from '../gray-image.ts';
import type { Edge } from './find-still-edges.ts';
import type { Region } from './group-edges.ts';
import { measureMatch, pickProbes } from './match-edges.ts';

/** For each measure of a region, the values at which it scores 0 and 1. */
const RAMPS = {
  logEdgeCount: [0, Math.log(1000)],
  height: [3, 7],
  contrast: [-140, 180],
  /** Relative to the contrast. An overlay is steadier than a scene that is nearly still. */
  flicker: [0.12, 0.03],
  /** Relative to the contrast. Text has one colour. */
  lumaSpread: [0.24, 0.02],
  purity: [-0.3, 1],
  strokeShare: [0.1, 0.9],
  /** Letters have both horizontal and vertical edges. A rim or a knife has mostly one kind. */
  rarerOrientationShare: [0, 0.12],
} as const;

/** In sample pixels. Covers a bold headline. */
const MAX_STROKE_WIDTH = 8;
/** A scene that held still for three samples is at most this many pixels away in the fourth. */
const MAX_SCENE_SHIFT = 3;
const MIN_SHIFTED_MATCH = 0.75;

/** Rates from 0 to 1 how much a region looks like text: many steady, strong strokes of one luma. */
export function scoreRegion({ edges, bounds, purity }: Region, sample: GrayImage): number {
  const probes = pickProbes(edges);
  const contrast = getMean(probes.map((edge) => Math.abs(edge.contrast)));
  const flicker = getMean(probes.map((edge) => edge.flicker));
  const medianLuma = getMedian(probes.map((edge) => edge.luma));
  const lumaSpread = getMean(probes.map((edge) => Math.abs(edge.luma - medianLuma)));
  const strokeShare = probes.filter((edge) => isOnStroke(edge, sample)).length / probes.length;
  const verticalShare = probes.filter((edge) => isVertical(edge, sample)).length / probes.length;
  return (
    applyRamp(Math.log(edges.length), RAMPS.logEdgeCount) *
    applyRamp(bounds.bottom - bounds.top + 1, RAMPS.height) *
    applyRamp(contrast, RAMPS.contrast) *
    applyRamp(flicker / contrast, RAMPS.flicker) *
    applyRamp(lumaSpread / contrast, RAMPS.lumaSpread) *
    applyRamp(purity, RAMPS.purity) *
    applyRamp(strokeShare, RAMPS.strokeShare) *
    applyRamp(Math.min(verticalShare, 1 - verticalShare), RAMPS.rarerOrientationShare)
  );
}

/** True when the region is in `sample` too, slightly moved: the camera or an object only paused. */
export function isShiftedInSample({ edges }: Region, sample: GrayImage): boolean {
  const probes = pickProbes(edges);
  for (let y = -MAX_SCENE_SHIFT; y <= MAX_SCENE_SHIFT; y++) {
    for (let x = -MAX_SCENE_SHIFT; x <= MAX_SCENE_SHIFT; x++) {
      if (measureMatch(sample, probes, y * sample.width + x) >= MIN_SHIFTED_MATCH) return true;
    }
  }
  return false;
}

/** A stroke has a second, opposite edge close behind the first. An object's outline does not. */
function isOnStroke(edge: Edge, sample: GrayImage): boolean {
  const { pixels, width } = sample;
  const stepSize = isVertical(edge, sample) ? 1 : width;
  const step = edge.pixelIndex > edge.neighborIndex ? stepSize : -stepSize;
  for (let stepCount = 1; stepCount <= MAX_STROKE_WIDTH; stepCount++) {
    const oppositeContrast = edge.luma - (pixels[edge.pixelIndex + stepCount * step] ?? edge.luma);
    if (oppositeContrast / edge.contrast >= 0.5) return true;
  }
  return false;
}

/** A vertical edge lies between two pixels of one row. */
function isVertical(edge: Edge, { width }: GrayImage): boolean {
  return Math.abs(edge.pixelIndex - edge.neighborIndex) < width;
}

function applyRamp(value: number, [zeroAt, oneAt]: readonly [number, number]): number {
  return Math.min(1, Math.max(0, (value - zeroAt) / (oneAt - zeroAt)));
}
