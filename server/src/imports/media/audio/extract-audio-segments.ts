import type { MediaOptions } from '../ffmpeg.ts';
import type { VideoInfo } from '../probe-video.ts';
import { BLOCKS_PER_SECOND, BYTES_PER_BLOCK, decodeAudio } from './decode-audio.ts';
import { type BlockRange, splitAtPauses } from './split-at-pauses.ts';
import { createWavHeader } from './wav.ts';

export interface AudioSegment {
  startSec: number;
  endSec: number;
  /** 16-bit mono WAV. */
  file: File;
}

/** Cuts the audio at pauses into segments in time order. Silence yields no segment. */
export async function extractAudioSegments(
  video: VideoInfo,
  options: MediaOptions,
): Promise<AudioSegment[]> {
  if (!video.hasAudio) return [];
  const { pcm, speechPowers } = await decodeAudio(video, options);
  return splitAtPauses(speechPowers).map((range) => createSegment(pcm, range));
}

function createSegment(pcm: Buffer<ArrayBuffer>, { start, end }: BlockRange): AudioSegment {
  const data = pcm.subarray(start * BYTES_PER_BLOCK, end * BYTES_PER_BLOCK);
  return {
    startSec: start / BLOCKS_PER_SECOND,
    endSec: end / BLOCKS_PER_SECOND,
    file: new File([createWavHeader(data.length), data], `audio-${start}.wav`, {
      type: 'audio/wav',
    }),
  };
}
