import { LIMITS } from '@tamarindo/core';

import type { VideoInfo } from '../../probe-video.ts';
import { SAMPLES_PER_SECOND, SAMPLES_PER_SNAPSHOT } from '../sampling.ts';

/** A part of the video that one ffmpeg process decodes. `endSec` is exclusive. */
export interface Section {
  startSec: number;
  endSec: number;
  threadCount: number;
}

/** With more, the analysis in this process is the bottleneck. */
const MAX_PROCESS_COUNT = 4;
/** Starting ffmpeg costs as much as decoding about two seconds. */
const MIN_MEAN_SECTION_SEC = 8;
/** Limits the samples that wait on disk, which take 1.5 MB for each second. */
const MAX_MEAN_SECTION_SEC = 40;
/** Above 1, earlier sections are shorter, so that each is analysed while the next still decodes. */
const GROWTH_EXPONENT = 1.2;

/**
 * Splits the video at keyframes into sections, of which `processCount` should decode at a time.
 * Single-threaded decoders side by side use a fifth less CPU than one with several threads.
 */
export function splitIntoSections(
  video: Pick<VideoInfo, 'durationSec' | 'keyframeTimesSec'>,
  coreCount: number,
): { sections: Section[]; processCount: number } {
  const durationSec = Math.min(video.durationSec, LIMITS.videoDurationSec);
  const processCount = Math.min(coreCount, MAX_PROCESS_COUNT);
  const sectionCount = Math.max(
    Math.min(processCount, Math.floor(durationSec / MIN_MEAN_SECTION_SEC)),
    Math.ceil(durationSec / MAX_MEAN_SECTION_SEC),
  );
  const boundaries = Array.from({ length: sectionCount - 1 }, (_, index) => {
    const idealSec = durationSec * ((index + 1) / sectionCount) ** GROWTH_EXPONENT;
    return roundUpToSnapshot(findNearest(video.keyframeTimesSec, idealSec));
  });
  const startTimesSec = [...new Set([0, ...boundaries])].filter(
    (startSec) => startSec < durationSec,
  );

  const concurrentSec = Math.min(durationSec, processCount * MAX_MEAN_SECTION_SEC);
  const sections = startTimesSec.map((startSec, index) => {
    const nextStartSec = startTimesSec[index + 1];
    const coreShare = Math.min(1, ((nextStartSec ?? durationSec) - startSec) / concurrentSec);
    return {
      startSec,
      // The declared duration may be false, so the last section runs to the limit.
      endSec: nextStartSec ?? LIMITS.videoDurationSec,
      threadCount: Math.max(1, Math.round(coreCount * coreShare)),
    };
  });
  return { sections, processCount };
}

/** Returns 0 when it is nearer than any of `times`. */
function findNearest(times: number[], target: number): number {
  return times.reduce(
    (nearest, time) => (Math.abs(time - target) < Math.abs(nearest - target) ? time : nearest),
    0,
  );
}

/** Sections that start at a snapshot's time give the same samples as one decode of the whole video. */
function roundUpToSnapshot(timeSec: number): number {
  const periodSec = SAMPLES_PER_SNAPSHOT / SAMPLES_PER_SECOND;
  return Math.ceil(timeSec / periodSec) * periodSec;
}
