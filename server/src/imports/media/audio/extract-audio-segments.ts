import { createReadStream, createWriteStream, openAsBlob } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MediaOptions } from '../ffmpeg.ts';
import type { VideoInfo } from '../probe-video.ts';
import { BLOCKS_PER_SECOND, BYTES_PER_BLOCK, decodeAudio } from './decode-audio.ts';
import { type BlockRange, splitAtPauses } from './split-at-pauses.ts';
import { createWavHeader } from './wav.ts';

export interface AudioSegment {
  startSec: number;
  endSec: number;
  /** A WAV file in the work directory. It is readable until that directory is removed. */
  file: File;
}

/** Cuts the audio at pauses into segments in time order. Silence yields no segment. */
export async function extractAudioSegments(
  video: VideoInfo,
  options: MediaOptions,
): Promise<AudioSegment[]> {
  if (!video.hasAudio) return [];
  const { pcmPath, speechPowers } = await decodeAudio(video, options);
  return Promise.all(splitAtPauses(speechPowers).map((range) => writeSegment(pcmPath, range)));
}

async function writeSegment(pcmPath: string, { start, end }: BlockRange): Promise<AudioSegment> {
  const fileName = `audio-${start}.wav`;
  const wavPath = join(dirname(pcmPath), fileName);
  await writeFile(wavPath, createWavHeader((end - start) * BYTES_PER_BLOCK));
  await pipeline(
    createReadStream(pcmPath, { start: start * BYTES_PER_BLOCK, end: end * BYTES_PER_BLOCK - 1 }),
    createWriteStream(wavPath, { flags: 'a' }),
  );
  return {
    startSec: start / BLOCKS_PER_SECOND,
    endSec: end / BLOCKS_PER_SECOND,
    file: new File([await openAsBlob(wavPath)], fileName, { type: 'audio/wav' }),
  };
}
