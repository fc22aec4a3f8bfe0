import pMap from 'p-map';

import { AiError, type Transcriber } from '../../ai/index.ts';
import { ImportError } from '../import-error.ts';
import type { ImportRun, Speech, SpeechSegment } from '../import-runner.ts';
import type { AudioSegment } from '../media/index.ts';
import { cleanTranscript } from './clean-transcript.ts';

const CONCURRENCY = 8;
/** Each failure has been retried already, so this many mean an outage and the rest is not sent. */
const MAX_FAILURE_COUNT = 3;

/** Transcribes the segments in parallel. A failing service gives the outcome `failed`, not an error. */
export async function transcribeSpeech(
  transcriber: Transcriber,
  audioSegments: AudioSegment[],
  { signal, trackPaidCall }: Pick<ImportRun, 'signal' | 'trackPaidCall'>,
): Promise<Speech> {
  const errors: ImportError[] = [];

  async function transcribeSegment({
    startSec,
    endSec,
    file,
  }: AudioSegment): Promise<SpeechSegment[]> {
    if (signal.aborted || errors.length >= MAX_FAILURE_COUNT) return [];
    try {
      const text = cleanTranscript(await trackPaidCall(() => transcriber.transcribe(file, signal)));
      return text ? [{ startSec, endSec, text }] : [];
    } catch (error) {
      if (!(error instanceof AiError)) throw error;
      errors.push(new ImportError('ai_unavailable', error.message));
      return [];
    }
  }

  const results = await pMap(audioSegments, transcribeSegment, { concurrency: CONCURRENCY });
  signal.throwIfAborted();
  const segments = results.flat();
  if (errors.length > 0) return { outcome: 'failed', segments, error: errors[0] };
  return { outcome: segments.length > 0 ? 'heard' : 'none', segments };
}
