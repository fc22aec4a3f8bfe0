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

/** The top rows have one white pixel for each elapsed frame. The rest cuts once a second. */
function drawFrameCounter(frameRate: number) {
  const counter = `geq=lum='if(lt(Y,8),255*lt(X,N),40+50*floor(T))':cb=128:cr=128`;
  return `color=size=256x64:rate=${frameRate}:duration=4,${counter}`;
}

async function readFrameNumber({ jpeg }: Frame) {
  const topRow = (await sharp(jpeg).grayscale().raw().toBuffer()).subarray(0, 256);
  return topRow.filter((level) => level > 128).length;
}

/** Longer than one section on any machine, with a cut every 6 s. */
const SECTIONED_VIDEO = `testsrc2=size=64x64:rate=30:duration=48,negate=enable='gte(mod(t,12),6)'`;
const getShotIndexes = (frames: Frame[]) => [
  ...new Set(frames.map(({ timeSec }) => Math.floor(timeSec / 6))),
];

/** Overwrites the picture data with zeros, from `startShare` of it to its end. */
async function corruptPictureData(path: string, startShare: number) {
  const file = await readFile(path);
  const [start, end] = [file.indexOf('mdat') + 4, file.lastIndexOf('moov') - 4];
  await writeFile(path, file.fill(0, Math.round(start + startShare * (end - start)), end));
}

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
      const video = drawFrameCounter(frameRate);
      const frames = await selectFrames(await createVideo({ video }, options), options);
      expect(frames).toHaveLength(4);
      expect(await Promise.all(frames.map(readFrameNumber))).toEqual(
        frames.map(({ timeSec }) => Math.floor(timeSec * frameRate + 0.001)),
      );
    },
  );

  test.for([
    ['an MP4', {}],
    ['a Matroska file', { extension: 'mkv' }],
    ['a file whose clock starts late', { outputArguments: ['-output_ts_offset', '100'] }],
    ['a slide show', { outputArguments: ['-r', '1/3', '-g', '1'] }],
  ])(
    'selects the same frames from %s in sections as in one piece',
    async ([, encoding], { options }) => {
      const video = await createVideo({ video: SECTIONED_VIDEO, ...encoding }, options);
      const expectedFrames = await selectFrames({ ...video, keyframeTimesSec: [] }, options);
      expect(video.keyframeTimesSec.length).toBeGreaterThan(4);
      expect(await selectFrames(video, options)).toEqual(expectedFrames);
    },
  );

  test('keeps the frames before a corrupt section', async ({ options }) => {
    const video = await createVideo({ video: SECTIONED_VIDEO }, options);
    await corruptPictureData(video.path, 0.2);
    expect(getShotIndexes(await selectFrames(video, options))).toEqual([0, 1]);
  });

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
    await corruptPictureData(video.path, 0);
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
