import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { LIMITS } from '@tamarindo/core';

import { buildInputArguments, type MediaOptions, runProcess } from '../ffmpeg.ts';
import type { VideoInfo } from '../probe-video.ts';
import { BYTES_PER_SECOND, SAMPLE_RATE_HZ } from './wav.ts';

/** Loudness is measured, and audio is cut, in blocks of 20 ms. */
export const BLOCKS_PER_SECOND = 50;
export const BYTES_PER_BLOCK = BYTES_PER_SECOND / BLOCKS_PER_SECOND;

const SAMPLES_PER_BLOCK = SAMPLE_RATE_HZ / BLOCKS_PER_SECOND;
const FULL_SCALE_AMPLITUDE = 2 ** 15;

interface DecodedAudio {
  /** The whole track as headerless 16-bit mono PCM. */
  pcm: Buffer<ArrayBuffer>;
  /** Each block's mean power in the speech band, where full scale is 1. */
  speechPowers: number[];
}

export async function decodeAudio(video: VideoInfo, options: MediaOptions): Promise<DecodedAudio> {
  const pcmPath = resolve(options.workDirectory, 'audio.pcm');
  const speechBandPath = resolve(options.workDirectory, 'speech-band.pcm');
  const decodeFilters = [
    // Pads a late start and gaps with silence, so that byte offsets match the video's clock.
    `aresample=${SAMPLE_RATE_HZ}:async=1:first_pts=0`,
    'aformat=sample_fmts=s16:channel_layouts=mono',
    `atrim=end_sample=${LIMITS.videoDurationSec * SAMPLE_RATE_HZ}`,
  ].join(',');
  // Without bass and cymbals, a pause in the voice stands out from background music.
  const speechBandFilters = 'highpass=f=250,highpass=f=250,lowpass=f=3400';
  await runProcess(
    options.ffmpegPath,
    [
      buildInputArguments(video.path),
      '-filter_complex',
      `[0:a:0]${decodeFilters},asplit[full][copy];[copy]${speechBandFilters}[speech]`,
      ['-map', '[full]', '-f', 's16le', '-y', pcmPath],
      ['-map', '[speech]', '-f', 's16le', '-y', speechBandPath],
    ].flat(),
    options.signal,
  );

  const [pcm, speechBand] = await Promise.all([readFile(pcmPath), readFile(speechBandPath)]);
  return { pcm, speechPowers: measureBlockPowers(speechBand) };
}

function measureBlockPowers(pcm: Buffer): number[] {
  const amplitudes = new Int16Array(pcm.buffer, pcm.byteOffset, pcm.length / 2);
  return Array.from({ length: pcm.length / BYTES_PER_BLOCK }, (_, index) =>
    measurePower(amplitudes.subarray(index * SAMPLES_PER_BLOCK, (index + 1) * SAMPLES_PER_BLOCK)),
  );
}

function measurePower(amplitudes: Int16Array): number {
  let squareSum = 0;
  for (let index = 0; index < amplitudes.length; index++) {
    const amplitude = amplitudes[index] ?? 0;
    squareSum += amplitude * amplitude;
  }
  return squareSum / amplitudes.length / FULL_SCALE_AMPLITUDE ** 2;
}
