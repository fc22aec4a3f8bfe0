import type { Target } from './rank-targets.ts';
import {
  countSamples,
  intersectRanges,
  type SampleRange,
  SAMPLES_PER_SNAPSHOT,
} from './sampling.ts';

/** A snapshot at the end of its range must be this much sharper to beat the one in the middle. */
const OFF_CENTER_PENALTY = 0.1;

/**
 * Returns at most `budget` snapshot indexes, in order, so that each target contains one.
 * A slot is the range that one frame may still come from. A target that overlaps a slot narrows
 * it and shares its frame; any other, unless optional, opens a new slot while the budget lasts.
 */
export function chooseSnapshots(
  rankedTargets: Target[],
  sharpnessBySnapshot: number[],
  budget: number,
): number[] {
  const slots: SampleRange[] = [];
  for (const target of rankedTargets) {
    const range = shrinkToSnapshots(target);
    const overlaps = slots.map((slot) => countSamples(intersectRanges(slot, range)));
    const bestSlot = slots[overlaps.indexOf(Math.max(1, ...overlaps))];
    if (bestSlot) Object.assign(bestSlot, intersectRanges(bestSlot, range));
    else if (!target.isOptional && slots.length < budget && countSamples(range) > 0) {
      slots.push(range);
    }
  }
  return slots
    .map((slot) => findSharpestSnapshot(slot, sharpnessBySnapshot))
    .sort((left, right) => left - right);
}

/** Moves both ends inwards to a snapshot. Where there is room, it avoids the outermost samples. */
function shrinkToSnapshots(range: SampleRange): SampleRange {
  const margin = countSamples(range) >= SAMPLES_PER_SNAPSHOT + 2 ? 1 : 0;
  return {
    first: Math.ceil((range.first + margin) / SAMPLES_PER_SNAPSHOT) * SAMPLES_PER_SNAPSHOT,
    last: Math.floor((range.last - margin) / SAMPLES_PER_SNAPSHOT) * SAMPLES_PER_SNAPSHOT,
  };
}

function findSharpestSnapshot(slot: SampleRange, sharpnessBySnapshot: number[]): number {
  const firstIndex = slot.first / SAMPLES_PER_SNAPSHOT;
  const candidates = sharpnessBySnapshot.slice(firstIndex, slot.last / SAMPLES_PER_SNAPSHOT + 1);
  const ratings = candidates.map((sharpness, offset) => {
    const distanceFromCenter = Math.abs((2 * offset + 1) / candidates.length - 1);
    return sharpness * (1 - OFF_CENTER_PENALTY * distanceFromCenter);
  });
  return firstIndex + ratings.indexOf(Math.max(...ratings));
}
