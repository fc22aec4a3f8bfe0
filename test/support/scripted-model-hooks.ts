import { createChatModel, createTranscriber } from '@tamarindo/server/ai/index';
import { afterAll, beforeEach } from 'vitest';

import { startScriptedModel } from './scripted-model.ts';

/** Starts a scripted model for one Vitest file, with real clients that retry without delay. */
export async function setUpScriptedModel(options = {}) {
  const model = await startScriptedModel(options);
  beforeEach(() => model.reset());
  afterAll(() => model.close());
  const clientOptions = {
    baseUrl: model.baseUrl,
    apiKey: 'test-key',
    model: 'test-model',
    retryDelayMs: 1,
  };
  return {
    model,
    clientOptions,
    chatModel: createChatModel(clientOptions),
    transcriber: createTranscriber(clientOptions),
  };
}
