import { rename, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { describe, expect } from 'vitest';

import { isFfmpegMissing } from '../../../test/support/ffmpeg.ts';
import { probeVideo, UnreadableVideoError } from '../../src/imports/media/index.ts';
import { createVideo, test, writeClip } from './media-fixture.ts';

const video = 'color=size=64x48:duration=2';

describe.skipIf(isFfmpegMissing)('probeVideo', () => {
  test('reads the duration, size and audio track from the file', async ({ options }) => {
    const info = await createVideo({ video, audio: 'sine=duration=2' }, options);
    expect(info).toMatchObject({
      durationSec: expect.closeTo(2, 1),
      hasAudio: true,
      width: 64,
      height: 48,
    });
  });

  test('measures keyframe times from the start of the file', async ({ options }) => {
    const outputArguments = ['-g', '75', '-output_ts_offset', '20'];
    const info = await createVideo(
      { video: 'color=size=64x48:duration=10', outputArguments },
      options,
    );
    expect(info.keyframeTimesSec).toEqual([0, 3, 6, 9]);
  });

  test('reads a Matroska container', async ({ options }) => {
    expect((await createVideo({ video, extension: 'mkv' }, options)).durationSec).toBe(2);
  });

  test('accepts punctuation in the file name', async ({ options }) => {
    const path = join(options.workDirectory, "-mum's: 100% [best].mp4");
    await rename(await writeClip({ video }, options), path);
    expect((await probeVideo(path, options)).durationSec).toBe(2);
  });

  test('refuses a file that is not a video', async ({ options }) => {
    const path = join(options.workDirectory, 'page.mp4');
    await writeFile(path, '<html>Not found</html>');
    await expect(probeVideo(path, options)).rejects.toThrow(UnreadableVideoError);
  });

  test('refuses a playlist that names another file', async ({ options }) => {
    const clipName = basename(await writeClip({ video }, options));
    const path = join(options.workDirectory, 'playlist.mp4');
    await writeFile(path, `ffconcat version 1.0\nfile ${clipName}\nduration 2\n`);
    await expect(probeVideo(path, options)).rejects.toThrow(/not on whitelist/);
  });

  test('refuses a file with only audio', async ({ options }) => {
    await expect(createVideo({ audio: 'sine=duration=1' }, options)).rejects.toThrow(
      'no video stream',
    );
  });

  test('refuses a resolution above 4K', async ({ options }) => {
    const probing = createVideo({ video: 'color=size=4000x4000:rate=1:duration=1' }, options);
    await expect(probing).rejects.toThrow(UnreadableVideoError);
  });

  test('does not blame the file when ffprobe is missing', async ({ options }) => {
    const ffmpegPath = join(options.workDirectory, 'ffmpeg');
    const probing = probeVideo('video.mp4', { ...options, ffmpegPath });
    await expect(probing).rejects.toMatchObject({
      name: 'Error',
      message: expect.stringContaining('ENOENT'),
    });
  });
});
