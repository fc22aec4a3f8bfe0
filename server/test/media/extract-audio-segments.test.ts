import { execa } from 'execa';
import { describe, expect } from 'vitest';

import { FFMPEG_PATH, isFfmpegMissing } from '../../../test/support/ffmpeg.ts';
import { extractAudioSegments, type MediaOptions } from '../../src/imports/media/index.ts';
import { createVideo, test } from './media-fixture.ts';

/** A tone in syllables, which pauses for the last half second of every three. */
const VOICE = '0.2*sin(2*PI*700*t)*abs(sin(2*PI*2*t))*lt(mod(t,3),2.5)';
const MUSIC = '0.4*sin(2*PI*60*t)*abs(sin(t))+0.04*sin(2*PI*880*t)';

async function extractSegments(waveform: string, seconds: number, options: MediaOptions) {
  const video = `color=size=16x16:rate=1:duration=${seconds}`;
  const audio = `aevalsrc='${waveform}':sample_rate=16000:duration=${seconds}`;
  return extractAudioSegments(await createVideo({ video, audio }, options), options);
}

describe.skipIf(isFfmpegMissing)('extractAudioSegments', () => {
  test('returns nothing without an audio track', async ({ options }) => {
    const video = await createVideo({ video: 'color=duration=1' }, options);
    expect(await extractAudioSegments(video, options)).toEqual([]);
  });

  test('returns nothing for a silent track', async ({ options }) => {
    expect(await extractSegments('0', 10, options)).toEqual([]);
  });

  test.for([
    ['alone', VOICE],
    ['under music', `${VOICE}+${MUSIC}`],
  ])('cuts in the pauses of a voice %s', async ([, waveform], { options }) => {
    const segments = await extractSegments(waveform, 30, options);
    const cutPhases = segments.slice(0, -1).map((segment) => segment.endSec % 3);
    expect(cutPhases.length).toBeGreaterThanOrEqual(3);
    expect(Math.min(...cutPhases)).toBeGreaterThanOrEqual(2.5);
  });

  test('keeps the times of a track that starts late', async ({ options }) => {
    const sources = {
      video: 'color=size=16x16:duration=8',
      audio: 'sine=duration=2',
      outputArguments: ['-af', 'asetpts=PTS+5/TB'],
    };
    const segments = await extractAudioSegments(await createVideo(sources, options), options);
    expect(segments).toMatchObject([
      { startSec: expect.closeTo(5, 0), endSec: expect.closeTo(7, 0) },
    ]);
  });

  test('names and types each file for upload', async ({ options }) => {
    const [{ file }] = await extractSegments(VOICE, 2, options);
    expect([file.name, file.type]).toEqual([expect.stringMatching(/\.wav$/), 'audio/wav']);
  });

  test('puts exactly the sound of its time range in a file', async ({ options }) => {
    const [segment] = await extractSegments('0.5*sin(2*PI*700*t)*between(t,6,8)', 12, options);
    const { stdout } = await execa(FFMPEG_PATH, ['-i', '-', '-f', 's8', '-'], {
      input: new Uint8Array(await segment.file.arrayBuffer()),
      encoding: 'buffer',
    });
    const audibleCount = new Int8Array(stdout).filter((value) => Math.abs(value) > 1).length;
    expect(stdout.length / 16_000).toBeCloseTo(segment.endSec - segment.startSec);
    expect(audibleCount / 16_000).toBeCloseTo(2, 1);
  });
});
