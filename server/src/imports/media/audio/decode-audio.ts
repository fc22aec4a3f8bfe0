import { resolve } from 'node:path';

import { LIMITS } from '@tamarindo/core';

import { buildInputArguments, type MediaOptions, streamProcessOutput } from '../ffmpeg.ts';
import type { VideoInfo } from '../probe-video.ts';
import { readBlocks } from '../read-blocks.ts';
import { BYTES_PER_SECOND, SAMPLE_RATE_HZ } from './wav.ts';

/** Loudness is measured, and audio is cut, in blocks of 20 ms. */
export const BLOCKS_PER_SECOND = 50;
export const BYTES_PER_BLOCK = BYTES_PER_SECOND / BLOCKS_PER_SECOND;

const FULL_SCALE_AMPLITUDE = 2 ** 15;

interface DecodedAudio {
  /** The whole track as headerless 16-bit mono PCM. */
  pcmPath: string;
  /** Each block's mean power in the speech band, where full scale is 1. */
  speechPowers: number[];
}

export async function decodeAudio(video: VideoInfo, options: MediaOptions): Promise<DecodedAudio> {
  const pcmPath = resolve(options.workDirectory, 'audio.pcm');
  const decodeFilters = [
    // Pads a late start and gaps with silence, so that byte offsets match the video's clock.
    `aresample=${SAMPLE_RATE_HZ}:async=1:first_pts=0`,
    'aformat=sample_fmts=s16:channel_layouts=mono',
    `atrim=end_sample=${LIMITS.videoDurationSec * SAMPLE_RATE_HZ}`,
  ].join(',');
  // Without bass and cymbals, a pause in the voice stands out from background music.
  const speechBandFilters = 'highpass=f=250,highpass=f=250,lowpass=f=3400';
  const output = streamProcessOutput(
    options.ffmpegPath,
    [
      buildInputArguments(video.path),
      '-filter_complex',
      `[0:a:0]${decodeFilters},asplit[full][copy];[copy]${speechBandFilters}[speech]`,
      ['-map', '[full]', '-f', 's16le', '-y', pcmPath],
      ['-map', '[speech]', '-f', 's16le', 'pipe:1'],
    ].flat(),
    options.signal,
  );

  const speechPowers: number[] = [];
  for await (const block of readBlocks(output, BYTES_PER_BLOCK)) {
    speechPowers.push(measurePower(new Int16Array(block.buffer)));
  }
  return { pcmPath, speechPowers };
}

function measurePower(amplitudes: Int16Array): number {
  let squareSum = 0;
  for (const amplitude of amplitudes) squareSum += amplitude * amplitude;
  return squareSum / amplitudes.length / FULL_SCALE_AMPLITUDE ** 2;
}
