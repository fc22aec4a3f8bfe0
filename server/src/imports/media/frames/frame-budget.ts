import { LIMITS } from '@tamarindo/core';

const SHORT_VIDEO = { durationSec: 60, frameCount: 40 };
const LONGEST_VIDEO = { durationSec: LIMITS.videoDurationSec, frameCount: 96 };

/** The most frames that a video may have. Each costs about 600 tokens of the model's input. */
export function getFrameBudget(durationSec: number): number {
  const fraction =
    (durationSec - SHORT_VIDEO.durationSec) / (LONGEST_VIDEO.durationSec - SHORT_VIDEO.durationSec);
  const extraCount = LONGEST_VIDEO.frameCount - SHORT_VIDEO.frameCount;
  return SHORT_VIDEO.frameCount + Math.floor(Math.min(1, Math.max(0, fraction)) * extraCount);
}
