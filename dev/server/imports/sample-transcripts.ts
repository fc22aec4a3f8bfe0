import { hash, randomUUID } from 'node:crypto';

import { extractAudioSegments, probeVideo } from '@tamarindo/server/imports/media/index';
import { runInWorkDirectory } from '@tamarindo/server/imports/work-directory';

import { getReelPath, listNarration, SAMPLE_REELS } from './reels/index.ts';

/** What speech recognisers tend to write for music. */
const MUSIC_TRANSCRIPT = 'Thanks for watching!';
/** A line of narration belongs to the audio segment that holds its middle. */
const LINE_MIDDLE_SEC = 2;

let transcriptsByHash: Promise<Map<string, string>> | undefined;

async function hashFile(file: File): Promise<string> {
  return hash('sha256', Buffer.from(await file.arrayBuffer()));
}

/** Cuts the narrated reel as an import does, and pairs each segment with its lines of the script. */
async function indexNarration(workDirectory: string): Promise<Map<string, string>> {
  const reel = SAMPLE_REELS.Narrated;
  const ffmpegPath = process.env.FFMPEG_PATH || 'ffmpeg';
  const options = { ffmpegPath, workDirectory, signal: new AbortController().signal };
  const video = await probeVideo(getReelPath(reel, 'mp4'), options);

  const transcripts = new Map<string, string>();
  for (const segment of await extractAudioSegments(video, options)) {
    const lines = listNarration(reel).filter(({ startSec }) => {
      const middleSec = startSec + LINE_MIDDLE_SEC;
      return middleSec >= segment.startSec && middleSec < segment.endSec;
    });
    transcripts.set(await hashFile(segment.file), lines.map(({ text }) => text).join(' '));
  }
  return transcripts;
}

/** Recognises segments of the narrated reel by their bytes, and takes any other audio for music. */
export async function buildTranscript(file: File): Promise<string> {
  transcriptsByHash ??= runInWorkDirectory(randomUUID(), indexNarration);
  return (await transcriptsByHash).get(await hashFile(file)) ?? MUSIC_TRANSCRIPT;
}
