import { fileURLToPath } from 'node:url';

import type { SpeechSegment } from '@tamarindo/server/imports/import-runner';
import type { WrittenRecipe } from '@tamarindo/server/writer/index';

export const SCENE_DURATION_SEC = 6;

interface Scene {
  /** The text on screen. */
  text?: string;
  narration?: string;
}

/** The script of a reel, and the reply that the model stand-in gives for it. */
export interface SampleReel {
  /** The base name of its files in dev/reels. */
  name: string;
  creatorHandle: string;
  caption: string;
  comments: string[];
  /** Scene N shows step N of the recipe. The last one is also the cover. */
  scenes: Scene[];
  recipe: WrittenRecipe;
  /** The words that give each ingredient's amount, by its id. Any other amount is estimated. */
  quotes: Record<string, string>;
  reply: string;
}

export function getReelPath(reel: SampleReel, extension: 'mp4' | 'jpg'): string {
  return fileURLToPath(new URL(`../../../reels/${reel.name}.${extension}`, import.meta.url));
}

export function listNarration({ scenes }: SampleReel): SpeechSegment[] {
  return scenes.flatMap(({ narration }, index) =>
    narration
      ? [
          {
            startSec: index * SCENE_DURATION_SEC,
            endSec: (index + 1) * SCENE_DURATION_SEC,
            text: narration,
          },
        ]
      : [],
  );
}
