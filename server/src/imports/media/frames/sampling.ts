/** A sample is a small gray copy of a frame. At this rate, half a second holds three or more. */
export const SAMPLES_PER_SECOND = 8;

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

export function intersectRanges(left: SampleRange, right: SampleRange): SampleRange {
  return { first: Math.max(left.first, right.first), last: Math.min(left.last, right.last) };
}
