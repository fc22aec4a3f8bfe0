import { ERROR_CODE_BY_CAUSE, LIMITS } from '@tamarindo/core';

import type { Transcriber } from '../../ai/index.ts';
import { encodePicture } from '../encode-picture.ts';
import { ImportError } from '../import-error.ts';
import type { ImportRun, PostContent, Speech, VideoContent } from '../import-runner.ts';
import {
  extractAudioSegments,
  probeVideo,
  selectFrames,
  UnreadableVideoError,
} from '../media/index.ts';
import type { Post, VideoSource } from '../source/video-source.ts';
import { transcribeSpeech } from './transcribe-speech.ts';
import { waitForBoth } from './wait-for-both.ts';

export interface PostReaders {
  videoSource: VideoSource;
  transcriber: Transcriber;
  ffmpegPath: string;
}

function checkDuration(durationSec: number | null): void {
  // Audio padding makes a ten-minute file a few milliseconds longer.
  if (durationSec !== null && Math.round(durationSec) > LIMITS.videoDurationSec) {
    throw new ImportError('too_long', `${durationSec} s exceeds ${LIMITS.videoDurationSec} s`);
  }
}

async function readThumbnail(post: Post, run: ImportRun): Promise<Buffer | null> {
  const image = await post.downloadThumbnail();
  // A corrupt thumbnail is no reason to fail the import.
  const thumbnail = image && (await encodePicture(image).catch(() => null));
  if (thumbnail) await run.reportThumbnail(thumbnail);
  return thumbnail;
}

/** An audio track that ffmpeg cannot decode still leaves the frames. */
function catchAudioError(error: unknown): Speech {
  if (!(error instanceof UnreadableVideoError)) throw error;
  return {
    outcome: 'failed',
    segments: [],
    error: new ImportError('unreadable_video', error.message),
  };
}

async function readVideo(
  { transcriber, ffmpegPath }: PostReaders,
  post: Post,
  run: ImportRun,
): Promise<VideoContent | null> {
  const videoPath = await post.downloadVideo();
  if (videoPath === null) return null;

  const options = { ffmpegPath, workDirectory: run.workDirectory, signal: run.signal };
  const video = await probeVideo(videoPath, options);
  const { durationSec } = video;
  await run.reportProgress({ durationSec });
  checkDuration(durationSec);

  async function readSpeech(): Promise<Speech> {
    const speech = await extractAudioSegments(video, options)
      .then((audioSegments) => transcribeSpeech(transcriber, audioSegments, run))
      .catch(catchAudioError);
    await run.reportProgress({ stage: 'watching', speech: speech.outcome });
    return speech;
  }

  await run.reportProgress({ stage: 'listening' });
  const [speech, frames] = await waitForBoth(readSpeech(), selectFrames(video, options));
  return { durationSec, speech, frames };
}

/** Returns a video failure that the caption may make up for, and throws any other. */
function catchVideoError(error: unknown): ImportError {
  if (error instanceof UnreadableVideoError) {
    return new ImportError('unreadable_video', error.message);
  }
  if (error instanceof ImportError && ERROR_CODE_BY_CAUSE[error.code] !== 'too_long') return error;
  throw error;
}

/** Fetches, listens and watches. `videoError` says why a video post has no `content.video`. */
export async function readPost(
  readers: PostReaders,
  run: ImportRun,
): Promise<{ content: PostContent; videoError?: ImportError }> {
  const post = await readers.videoSource.fetchPost(run.url, run);
  const { creatorHandle, caption, comments, durationSec } = post;
  await run.reportProgress({ creatorHandle, durationSec });
  checkDuration(durationSec);

  const [video, thumbnail] = await waitForBoth(
    readVideo(readers, post, run).catch(catchVideoError),
    readThumbnail(post, run),
  );
  const content = { url: run.url, creatorHandle, caption, comments, thumbnail };
  return video instanceof ImportError
    ? { content: { ...content, video: null }, videoError: video }
    : { content: { ...content, video } };
}
