import { getMean, sliceAround } from '../statistics.ts';
import { BLOCKS_PER_SECOND } from './decode-audio.ts';

/** Block indexes. `end` is exclusive. */
export interface BlockRange {
  start: number;
  end: number;
}

/** A shorter segment gives the recogniser too little context. */
const MIN_SEGMENT_BLOCKS = 4 * BLOCKS_PER_SECOND;
/** Each segment is one transcription request, so a long video gets longer segments. */
const MAX_SEGMENT_COUNT = 48;
/** How far past the minimum length a pause is looked for. Speakers breathe within this time. */
const PAUSE_SEARCH_BLOCKS = 5 * BLOCKS_PER_SECOND;
/** Power is averaged over 0.3 s, so that a pause between phrases beats a gap inside a word. */
const PAUSE_RADIUS_BLOCKS = 7;
/** -55 dBFS: below a quiet voice, above the noise of a silent track. */
const SILENCE_POWER = 10 ** (-55 / 10);
/** Less sound than 0.12 s is a click, not a word. */
const MIN_AUDIBLE_BLOCKS = 6;

/** Splits a track at its quietest moments, and leaves out the silence around each segment. */
export function splitAtPauses(powers: number[]): BlockRange[] {
  const minLength = Math.max(MIN_SEGMENT_BLOCKS, Math.ceil(powers.length / MAX_SEGMENT_COUNT));
  const smoothedPowers = powers.map((_, index) =>
    getMean(sliceAround(powers, index, PAUSE_RADIUS_BLOCKS)),
  );
  // The margin around audible blocks keeps the soft start and end of a word.
  const isNearSound = powers.map((_, index) =>
    sliceAround(powers, index, PAUSE_RADIUS_BLOCKS).some(isAudible),
  );

  const ranges: BlockRange[] = [];
  let start = isNearSound.indexOf(true);
  while (start !== -1) {
    const cutIndex = findCutIndex(smoothedPowers, start + minLength);
    ranges.push({ start, end: isNearSound.lastIndexOf(true, cutIndex - 1) + 1 });
    start = isNearSound.indexOf(true, cutIndex);
  }
  return ranges.filter(
    (range) => powers.slice(range.start, range.end).filter(isAudible).length >= MIN_AUDIBLE_BLOCKS,
  );
}

function isAudible(power: number): boolean {
  return power > SILENCE_POWER;
}

/**
 * Returns the first silent block from `searchStart` on, or else the quietest one. A relative
 * minimum needs no threshold, so it also finds a pause that is filled with music.
 */
function findCutIndex(smoothedPowers: number[], searchStart: number): number {
  const candidates = smoothedPowers.slice(searchStart, searchStart + PAUSE_SEARCH_BLOCKS);
  const silenceOffset = candidates.findIndex((power) => !isAudible(power));
  if (silenceOffset !== -1) return searchStart + silenceOffset;
  if (candidates.length < PAUSE_SEARCH_BLOCKS) return smoothedPowers.length;
  return searchStart + candidates.indexOf(Math.min(...candidates));
}
