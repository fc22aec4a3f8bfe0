import type { ImportStage, SpeechOutcome } from '@tamarindo/core';

import type { ImportedRecipe } from '../writer/index.ts';
import type { ImportError } from './import-error.ts';
import type { Frame } from './media/index.ts';
import type { Post } from './source/video-source.ts';

export interface SpeechSegment {
  startSec: number;
  endSec: number;
  text: string;
}

export interface Speech {
  /** `failed` if any part of the audio could not be transcribed. `segments` holds the rest. */
  outcome: SpeechOutcome;
  segments: SpeechSegment[];
  /** Why the outcome is `failed`. */
  error?: ImportError;
}

export interface VideoContent {
  durationSec: number;
  speech: Speech;
  frames: Frame[];
}

/** Everything that was read, heard and seen in a post. */
export interface PostContent extends Pick<Post, 'creatorHandle' | 'caption' | 'comments'> {
  url: string;
  /** The post's cover image, already encoded for storage. */
  thumbnail: Buffer | null;
  /** Null for a photo post, and when the video could not be downloaded or decoded. */
  video: VideoContent | null;
}

export interface ImportProgress {
  /** A run starts in `fetching`. */
  stage?: Exclude<ImportStage, 'fetching'>;
  creatorHandle?: string | null;
  durationSec?: number | null;
  speech?: SpeechOutcome;
}

export interface ImportReporter {
  reportProgress(progress: ImportProgress): Promise<void>;
  reportThumbnail(thumbnail: Buffer): Promise<void>;
  /** Adds to the import's log line. The fields must not hold text of the post or the recipe. */
  addLogFields(fields: object): void;
  /** Wraps every call to an AI service, so that a failed import is refunded correctly. */
  trackPaidCall<Result>(call: () => Promise<Result>): Promise<Result>;
}

/** One attempt at an import: its input, and the callbacks that keep its job up to date. */
export interface ImportRun extends ImportReporter {
  /** The canonical URL of a post, never a share link. */
  url: string;
  /** The BCP 47 tag of the language to write the recipe in. */
  language: string;
  /** An empty directory, which the caller removes afterwards. */
  workDirectory: string;
  signal: AbortSignal;
}

export interface ImportResult {
  content: PostContent;
  recipe: ImportedRecipe;
  reply: string;
}

/** Turns a post into a recipe. It stores nothing, and settles only once all its work has stopped. */
export interface ImportRunner {
  runImport(run: ImportRun): Promise<ImportResult>;
}
