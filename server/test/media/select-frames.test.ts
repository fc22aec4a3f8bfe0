import { readdir, readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, vi } from 'vitest';

import { tagClockwiseRotation } from '../../../test/bench/frames/render-reel.ts';
import { isFfmpegMissing } from '../../../test/support/ffmpeg.ts';
import {
  correctColors,
  type Frame,
  probeVideo,
  selectFrames,
  UnreadableVideoError,
} from '../../src/imports/media/index.ts';
import { createVideo, test, writeClip } from './media-fixture.ts';

async function readTopLeftColor(frame: Frame) {
  return [...(await correctColors(frame).raw().toBuffer()).subarray(0, 3)];
}

/** Matches each channel within five levels. */
const matchColor = (color: number[]) => color.map((level) => expect.closeTo(level, -1));

describe.skipIf(isFfmpegMissing)('selectFrames', () => {
  test.for([
    ['portrait', 'size=1080x1920', { width: 540, height: 960 }],
    ['landscape', 'size=1280x720', { width: 960, height: 540 }],
    ['small', 'size=180x320', { width: 180, height: 320 }],
    ['tiny', 'size=2x2', { width: 2, height: 2 }],
    ['anamorphic', 'size=320x360:sar=2', { width: 640, height: 360 }],
  ] as const)('keeps the aspect ratio of %s video', async ([, source, size], { options }) => {
    const video = await createVideo({ video: `color=duration=0.2:${source}` }, options);
    const [frame] = await selectFrames(video, options);
    expect(await sharp(frame.jpeg).metadata()).toMatchObject(size);
  });

  test('turns a rotated video upright', async ({ options }) => {
    const whiteBottomLeft = 'color=size=320x180:duration=1,drawbox=0:90:90:90:white:fill';
    const path = await writeClip({ video: whiteBottomLeft }, options);
    await tagClockwiseRotation(path);
    const [frame] = await selectFrames(await probeVideo(path, options), options);
    expect(await sharp(frame.jpeg).metadata()).toMatchObject({ width: 180, height: 320 });
    expect(await readTopLeftColor(frame)).toEqual(matchColor([255, 255, 255]));
  });

  test.for([
    ['bt709', 'yuv420p'],
    ['smpte170m', 'yuv420p'],
    ['smpte170m', 'yuvj420p'],
  ])('keeps the colours of %s %s video', async ([matrix, pixelFormat], { options }) => {
    const video = `color=0x30b040:duration=1,format=rgb24,scale=out_color_matrix=${matrix},format=${pixelFormat}`;
    const info = await createVideo(
      { video, outputArguments: ['-colorspace', matrix, '-pix_fmt', pixelFormat] },
      options,
    );
    const [frame] = await selectFrames(info, options);
    expect(await readTopLeftColor(frame)).toEqual(matchColor([0x30, 0xb0, 0x40]));
  });

  test.for([2, 15, 25, 30, 60])(
    'returns the very frame at timeSec at %i fps',
    async (frameRate, { options }) => {
      // The top rows have one white pixel for each elapsed frame. The rest cuts once a second.
      const counter = "geq=lum='if(lt(Y,8),255*lt(X,N),40+50*floor(T))':cb=128:cr=128";
      const video = `color=size=256x64:rate=${frameRate}:duration=4,${counter}`;
      const frames = await selectFrames(await createVideo({ video }, options), options);
      expect(frames).toHaveLength(4);
      for (const { jpeg, timeSec } of frames) {
        const topRow = (await sharp(jpeg).grayscale().raw().toBuffer()).subarray(0, 256);
        expect(topRow.filter((level) => level > 128)).toHaveLength(
          Math.floor(timeSec * frameRate + 0.001),
        );
      }
    },
  );

  test('returns the frame of a one-frame video', async ({ options }) => {
    const video = await createVideo(
      { video: 'testsrc2', outputArguments: ['-frames:v', '1'] },
      options,
    );
    expect(await selectFrames(video, options)).toMatchObject([{ timeSec: 0 }]);
  });

  test('stops at ten minutes when the declared duration is false', async ({ options }) => {
    const cutsAt590And650 =
      "color=size=16x16:rate=1:duration=700,negate=enable='between(t,590,650)'";
    const video = await createVideo({ video: cutsAt590And650 }, options);
    const frames = await selectFrames({ ...video, durationSec: 30 }, options);
    expect(frames.at(-1)?.timeSec).toBeCloseTo(595, -1);
  });

  test('refuses a file whose picture data is corrupt', async ({ options }) => {
    const video = await createVideo({ video: 'testsrc2=duration=1' }, options);
    const file = await readFile(video.path);
    await writeFile(
      video.path,
      file.fill(0, file.indexOf('mdat') + 4, file.lastIndexOf('moov') - 4),
    );
    await expect(selectFrames(video, options)).rejects.toThrow(UnreadableVideoError);
  });

  test('rejects with the reason of an abort during decoding', async ({ options }) => {
    const video = await createVideo(
      { video: 'testsrc2=size=640x360:rate=1/10:duration=600' },
      options,
    );
    const controller = new AbortController();
    const selecting = selectFrames(video, { ...options, signal: controller.signal });
    const hasSnapshot = async () =>
      (await readdir(options.workDirectory, { recursive: true })).some((name) =>
        name.endsWith('.jpg'),
      );
    await vi.waitUntil(hasSnapshot, { timeout: 30_000, interval: 5 });
    controller.abort(new Error('cancelled'));
    await expect(selecting).rejects.toBe(controller.signal.reason);
  });
});
