import type { OpenAI } from 'openai';
import { z } from 'zod';

import { callService } from './call-service.ts';
import type { AiServiceOptions } from './client.ts';

const LIST_TIMEOUT_MS = 15_000;

export interface ModelStatus {
  model: string;
  exists: boolean;
  /** An ISO 8601 date, if the service has announced one. */
  shutdownDate: string | null;
}

const shutdownSchema = z.object({
  shutdown_date: z
    .union([z.string(), z.number().transform((epochSec) => epochSec * 1000)])
    .pipe(z.coerce.date()),
});

/** Looks the configured model up in `GET /models`, which costs nothing. */
export async function getModelStatus(
  client: OpenAI,
  options: AiServiceOptions,
): Promise<ModelStatus> {
  const { model } = options;
  const { data } = await callService({ timeoutMs: LIST_TIMEOUT_MS, ...options }, ({ signal }) =>
    client.models.list({ signal }),
  );
  // Gemini lists its ids with a prefix, and Ollama with a tag.
  const entry = data.find(({ id }) => [model, `models/${model}`, `${model}:latest`].includes(id));
  const shutdownTime = shutdownSchema.safeParse(entry).data?.shutdown_date;
  return {
    model,
    exists: entry !== undefined,
    shutdownDate: shutdownTime?.toISOString().slice(0, 10) ?? null,
  };
}
