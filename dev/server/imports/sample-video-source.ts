import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { buildPostUrl, type ImportCause, LIMITS } from '@tamarindo/core';
import { ImportError } from '@tamarindo/server/imports/import-error';
import type { Post, VideoSource } from '@tamarindo/server/imports/source/video-source';

import { getReelPath, SAMPLE_REELS, type SampleReel, SCENE_DURATION_SEC } from './reels/index.ts';
import type { SamplePostCode } from './sample-links.ts';

const NO_RECIPE_CAPTION = 'So good! Recipe in bio 😍';

function buildPost(reel: SampleReel): Post {
  return {
    creatorHandle: reel.creatorHandle,
    caption: reel.caption,
    comments: reel.comments,
    durationSec: reel.scenes.length * SCENE_DURATION_SEC,
    downloadVideo: async () => getReelPath(reel, 'mp4'),
    downloadThumbnail: () => readFile(getReelPath(reel, 'jpg')),
  };
}

const DEFAULT_POST = buildPost(SAMPLE_REELS.Narrated);

/** Each named link gives a post, or fails with a cause. */
const RESULT_BY_POST_CODE = new Map<string, Post | ImportCause>(
  Object.entries({
    Narrated: DEFAULT_POST,
    MusicOnly: buildPost(SAMPLE_REELS.MusicOnly),
    Caption: buildPost(SAMPLE_REELS.Caption),
    Private: 'private',
    Removed: 'removed',
    TooLong: { ...DEFAULT_POST, durationSec: LIMITS.videoDurationSec + 60 },
    NoRecipe: {
      ...buildPost(SAMPLE_REELS.Caption),
      caption: NO_RECIPE_CAPTION,
      downloadVideo: async () => null,
    },
    RateLimited: 'instagram_blocked',
    Restricted: 'restricted',
    DownloadFailed: 'download_failed',
  } satisfies Record<SamplePostCode, Post | ImportCause>),
);

function getLastPathSegment(url: string): string {
  return url.split('/').findLast(Boolean) ?? '';
}

interface SampleSourceOptions {
  /** Whether a link that is not a named one gets the narrated reel. Otherwise it counts as removed. */
  acceptsAnyLink: boolean;
  /** How long a fetch takes. */
  delayMs: number;
}

/** Stands in for yt-dlp with the sample reels. It makes no network request. */
export function createSampleVideoSource({
  acceptsAnyLink,
  delayMs,
}: SampleSourceOptions): VideoSource {
  return {
    // A share link leads to the post whose code is the link's id.
    resolveShareLink: async (shareUrl) => buildPostUrl(getLastPathSegment(shareUrl)),

    async fetchPost(postUrl, { signal }) {
      await setTimeout(delayMs, undefined, { signal });
      const postCode = getLastPathSegment(postUrl);
      const result =
        RESULT_BY_POST_CODE.get(postCode) ?? (acceptsAnyLink ? DEFAULT_POST : 'removed');
      if (typeof result === 'string') {
        throw new ImportError(result, `The sample source has no video for post ${postCode}`);
      }
      return result;
    },
  };
}
