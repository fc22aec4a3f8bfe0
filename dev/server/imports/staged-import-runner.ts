import { setTimeout } from 'node:timers/promises';

import { LIMITS } from '@tamarindo/core';
import { encodePicture } from '@tamarindo/server/imports/encode-picture';
import { ImportError } from '@tamarindo/server/imports/import-error';
import type { ImportProgress, ImportRunner, Speech } from '@tamarindo/server/imports/import-runner';

import { buildReelRecipe } from './build-reel-recipe.ts';
import { findReelByCaption, listNarration } from './reels/index.ts';
import { createSampleVideoSource } from './sample-video-source.ts';

const DEFAULT_STAGE_DURATION_MS = 1000;

/** Stands in for the pipeline where ffmpeg is missing: four timed stages, then a fixed draft. */
export function createStagedImportRunner(
  stageDurationMs = DEFAULT_STAGE_DURATION_MS,
): ImportRunner {
  const videoSource = createSampleVideoSource({ acceptsAnyLink: true, delayMs: stageDurationMs });

  return {
    async runImport(run) {
      async function runStage(progress: ImportProgress): Promise<void> {
        await run.reportProgress(progress);
        await setTimeout(stageDurationMs, undefined, { signal: run.signal });
      }

      const post = await videoSource.fetchPost(run.url, run);
      const durationSec = post.durationSec ?? 0;
      await run.reportProgress({ creatorHandle: post.creatorHandle, durationSec });
      if (durationSec > LIMITS.videoDurationSec) {
        throw new ImportError('too_long', `The sample post lasts ${durationSec} s`);
      }
      const image = await post.downloadThumbnail();
      const thumbnail = image && (await encodePicture(image));
      if (thumbnail) await run.reportThumbnail(thumbnail);

      const reel = findReelByCaption(post.caption);
      const segments = reel ? listNarration(reel) : [];
      const speech: Speech = { outcome: segments.length > 0 ? 'heard' : 'none', segments };
      await runStage({ stage: 'listening' });
      await runStage({ stage: 'watching', speech: speech.outcome });
      await runStage({ stage: 'writing' });
      if (!reel) throw new ImportError('no_recipe', 'The sample post holds no recipe');

      return {
        content: { ...post, url: run.url, thumbnail, video: { durationSec, speech, frames: [] } },
        recipe: buildReelRecipe(reel, []),
        reply: reel.reply,
      };
    },
  };
}
