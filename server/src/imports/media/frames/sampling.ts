import type { GrayImage } from './gray-image.ts';

/** A small copy of a frame, for analysis. */
export interface Sample {
  luma: GrayImage;
  /** The U plane above the V plane, each at half the luma's width and height. */
  chroma: GrayImage;
}

/** The lowest rate at which half a second holds three samples, also when a sample is two frames late. */
export const SAMPLES_PER_SECOND = 7;

/** Every third sample is also saved as a JPEG, so any three consecutive samples include one. */
export const SAMPLES_PER_SNAPSHOT = 3;

/** Sample indexes. Both ends are inclusive. */
export interface SampleRange {
  first: number;
  last: number;
}

export function countSamples({ first, last }: SampleRange): number {
  return Math.max(0, last - first + 1);
}

export function doRangesOverlap(left: SampleRange, right: SampleRange): boolean {
  return left.first <= right.last && right.first <= left.last;
}

export function widenRange({ first, last }: SampleRange, margin: number): SampleRange {
  return { first: first - margin, last: last + margin };
}

export function intersectRanges(left: SampleRange, right: SampleRange): SampleRange {
  return { first: Math.max(left.first, right.first), last: Math.min(left.last, right.last) };
}
