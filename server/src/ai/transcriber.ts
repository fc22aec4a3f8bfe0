import { z } from 'zod';

import { callService } from './call-service.ts';
import { type AiServiceOptions, createClient } from './client.ts';
import { throwIfErrorBody } from './convert-error.ts';
import { getModelStatus, type ModelStatus } from './model-status.ts';

const transcriptionSchema = z.object({ text: z.string().trim() });

/** Both methods reject with an `AiError`, after any retries that could help. */
export interface Transcriber {
  /** `file` needs a content type and a name with an extension, and may be at most 25 MB. */
  transcribe(file: File, signal?: AbortSignal): Promise<string>;
  getStatus(): Promise<ModelStatus>;
}

export function createTranscriber(options: AiServiceOptions): Transcriber {
  const client = createClient(options);
  return {
    transcribe: (file, signal) =>
      callService({ ...options, signal }, async (attempt) => {
        // `json` is the only response format that every service and model accepts.
        const body = await client.audio.transcriptions.create(
          { file, model: options.model, response_format: 'json' },
          { signal: attempt.signal },
        );
        throwIfErrorBody(body);
        return transcriptionSchema.parse(body).text;
      }),
    getStatus: () => getModelStatus(client, options),
  };
}
