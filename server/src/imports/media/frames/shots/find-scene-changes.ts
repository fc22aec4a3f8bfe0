import { getMedian } from '../../statistics.ts';
import type { GrayImage } from '../gray-image.ts';
import { MIN_LEVEL_CHANGE } from '../measure-changed-share.ts';
import {
  countSamples,
  type SampleRange,
  SAMPLES_PER_SECOND,
  SAMPLES_PER_SNAPSHOT,
} from '../sampling.ts';
import { alignThumbnails, NO_SHIFT } from './align-thumbnails.ts';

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
  let reference: GrayImage | undefined;
  for (let first = shot.first; first + PART_SAMPLES - 1 <= shot.last; first += PART_SAMPLES) {
    const scene = createMedianImage(thumbnails.slice(first, first + PART_SAMPLES));
    const changedShare = reference ? measureSceneChange(reference, scene) : 1;
    if (changedShare < MIN_CHANGED_SHARE) continue;
    // The change lies between the middles of this part and the one before, so neither range includes that.
    const middle = first + PART_SAMPLES / 2;
    const previous = changes.at(-1);
    if (previous) {
      previous.last = Math.max(middle - PART_SAMPLES, previous.first + SAMPLES_PER_SNAPSHOT) - 1;
    }
    changes.push({ first: previous ? middle : first, last: shot.last, changedShare });
    reference = scene;
  }
  return changes;
}

/** Each pixel's median over time, which leaves out passing hands and short texts. */
function createMedianImage(thumbnails: GrayImage[]): GrayImage {
  const { width = 0, height = 0 } = thumbnails[0] ?? {};
  const pixels = new Uint8Array(width * height).map((_, index) =>
    getMedian(thumbnails.map((thumbnail) => thumbnail.pixels[index] ?? 0)),
  );
  return { width, height, pixels };
}

/**
 * Returns the share of `scene` that camera movement does not explain. The images align only to whole
 * pixels, so a level between those of a reference pixel and its neighbours counts as unchanged.
 */
function measureSceneChange(reference: GrayImage, scene: GrayImage): number {
  const { width, height } = reference;
  const { shift } = alignThumbnails(reference, scene, NO_SHIFT);
  let changedCount = 0;
  for (let y = Math.max(0, -shift.y); y < Math.min(height, height - shift.y); y++) {
    for (let x = Math.max(0, -shift.x); x < Math.min(width, width - shift.x); x++) {
      const level = scene.pixels[(y + shift.y) * width + x + shift.x] ?? 0;
      const nearbyLevels = [0, -1, 1, -width, width].flatMap(
        (step) => reference.pixels[y * width + x + step] ?? [],
      );
      const distance = Math.max(
        level - Math.max(...nearbyLevels),
        Math.min(...nearbyLevels) - level,
      );
      if (distance >= MIN_LEVEL_CHANGE) changedCount++;
    }
  }
  return changedCount / ((width - Math.abs(shift.x)) * (height - Math.abs(shift.y)));
}
