import type { ImportedRecipe } from '@tamarindo/server/writer/index';

import { type SampleReel, SCENE_DURATION_SEC } from './reels/index.ts';

type ClaimedEvidence = ImportedRecipe['ingredients'][number]['evidence'];

/** Writes a reel's recipe as the model would, given frames at `frameTimesSec`. */
export function buildReelRecipe(reel: SampleReel, frameTimesSec: number[]): ImportedRecipe {
  const { recipe, scenes, quotes } = reel;

  function findFrameNumber(sceneIndex: number): number | null {
    const frameIndex = frameTimesSec.findIndex(
      (timeSec) => Math.floor(timeSec / SCENE_DURATION_SEC) === sceneIndex,
    );
    return frameIndex === -1 ? null : frameIndex + 1;
  }

  function buildEvidence(quote: string | undefined): ClaimedEvidence {
    if (quote === undefined) return { source: 'estimated', quote: null, frame: null };
    const sceneIndex = scenes.findIndex(({ text }) => text?.includes(quote));
    if (sceneIndex !== -1) return { source: 'seen', quote, frame: findFrameNumber(sceneIndex) };
    const isHeard = scenes.some(({ narration }) => narration?.includes(quote));
    return { source: isHeard ? 'heard' : 'caption', quote, frame: null };
  }

  return {
    ...recipe,
    ingredients: recipe.ingredients.map((ingredient) => ({
      ...ingredient,
      evidence: buildEvidence(quotes[ingredient.id]),
    })),
    steps: recipe.steps.map((step, index) => ({ ...step, frame: findFrameNumber(index) })),
    coverFrame: findFrameNumber(scenes.length - 1),
  };
}
