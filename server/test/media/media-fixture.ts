import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { execa } from 'execa';
import { test as baseTest } from 'vitest';

import { withTemporaryDirectory } from '../../../test/bench/frames/temporary-directory.ts';
import { FFMPEG_PATH } from '../../../test/support/ffmpeg.ts';
import { type MediaOptions, probeVideo } from '../../src/imports/media/index.ts';

/** Gives each test `options` with its own work directory. */
export const test = baseTest.extend<{ options: MediaOptions }>({
  options: ({ signal }, use) =>
    withTemporaryDirectory((workDirectory) =>
      use({ ffmpegPath: FFMPEG_PATH, workDirectory, signal }),
    ),
});

interface ClipSources {
  /** ffmpeg filter graphs. */
  video?: string;
  audio?: string;
  outputArguments?: string[];
  extension?: string;
}

export async function writeClip(sources: ClipSources, options: MediaOptions) {
  const { video, audio, outputArguments = [], extension = 'mp4' } = sources;
  const path = join(options.workDirectory, `${randomUUID()}.${extension}`);
  const inputs = [video, audio].flatMap((graph) => (graph ? ['-f', 'lavfi', '-i', graph] : []));
  await execa(FFMPEG_PATH, [...inputs, '-preset', 'veryfast', ...outputArguments, path]);
  return path;
}

export async function createVideo(sources: ClipSources, options: MediaOptions) {
  return probeVideo(await writeClip(sources, options), options);
}
