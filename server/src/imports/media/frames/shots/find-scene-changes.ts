import { getMedian } from '../../statistics.ts';
import type { GrayImage } from '../gray-image.ts';
import { measureChangedShare } from '../measure-changed-share.ts';
import { countSamples, type SampleRange, SAMPLES_PER_SECOND } from '../sampling.ts';

/** A part of a long shot that looks different from the parts before it. */
export interface SceneChange extends SampleRange {
  /** The share of the picture that changed. */
  changedShare: number;
}

const PART_SAMPLES = 4 * SAMPLES_PER_SECOND;
const MIN_CHANGED_SHARE = 0.05;

/** Finds lasting changes within one shot, such as a pan that fills up under a fixed camera. */
export function findSceneChanges(shot: SampleRange, thumbnails: GrayImage[]): SceneChange[] {
  if (countSamples(shot) < 2 * PART_SAMPLES) return [];
  const changes: SceneChange[] = [];
  let reference: Uint8Array | undefined;
  for (let first = shot.first; first + PART_SAMPLES - 1 <= shot.last; first += PART_SAMPLES) {
    const scene = getMedianPixels(thumbnails.slice(first, first + PART_SAMPLES));
    const changedShare = reference ? measureChangedShare(reference, scene) : 1;
    if (changedShare < MIN_CHANGED_SHARE) continue;
    const previous = changes.at(-1);
    if (previous) previous.last = first - 1;
    changes.push({ first, last: shot.last, changedShare });
    reference = scene;
  }
  return changes;
}

/** Each pixel's median over time, which leaves out passing hands and short texts. */
function getMedianPixels(thumbnails: GrayImage[]): Uint8Array {
  return new Uint8Array(thumbnails[0]?.pixels.length ?? 0).map((_, index) =>
    getMedian(thumbnails.map(({ pixels }) => pixels[index] ?? 0)),
  );
}
