import { CAPTION_REEL } from './caption.ts';
import { MUSIC_ONLY_REEL } from './music-only.ts';
import { NARRATED_REEL } from './narrated.ts';
import type { SampleReel } from './sample-reel.ts';

export { getReelPath, listNarration, type SampleReel, SCENE_DURATION_SEC } from './sample-reel.ts';

/** The sample reels, by the post code of their sample link. */
export const SAMPLE_REELS = {
  Narrated: NARRATED_REEL,
  MusicOnly: MUSIC_ONLY_REEL,
  Caption: CAPTION_REEL,
};

export function findReelByCaption(caption: string): SampleReel | undefined {
  return Object.values(SAMPLE_REELS).find((reel) => reel.caption === caption);
}
