import { expect, it } from 'vitest';

import { respondWithError, respondWithJson } from '../../../test/support/scripted-model.ts';
import { setUpScriptedModel } from '../../../test/support/scripted-model-hooks.ts';
import { createTranscriber } from '../../src/ai/index.ts';

const { model, transcriber, clientOptions } = await setUpScriptedModel();
const AUDIO_FILE = new File(['RIFF'], 'segment.wav', { type: 'audio/wav' });

it('returns the trimmed text', async () => {
  model.queueTranscripts(' Add two eggs.\n');
  expect(await transcriber.transcribe(AUDIO_FILE)).toBe('Add two eggs.');
});

it('sends a named, typed file and asks for plain JSON', async () => {
  model.queueTranscripts('');
  await transcriber.transcribe(AUDIO_FILE);
  const { file, ...fields } = model.requests[0].body;
  expect(fields).toEqual({ model: 'test-model', response_format: 'json' });
  expect([file.name, file.type]).toEqual(['segment.wav', 'audio/wav']);
});

it('sends the whole file again on a retry', async () => {
  model.queueTranscripts(respondWithError(503), 'Stir.');
  await transcriber.transcribe(AUDIO_FILE);
  expect(await model.requests[1].body.file.text()).toBe('RIFF');
});

it.each([
  ['an error inside HTTP 200', respondWithError(200)],
  ['a body without text', respondWithJson({})],
])('fails on %s', async (_name, responder) => {
  model.setDefaultTranscript(responder);
  await expect(transcriber.transcribe(AUDIO_FILE)).rejects.toMatchObject({ code: 'unavailable' });
});

it('times out when the body stalls after the headers', async () => {
  model.setDefaultTranscript((_file, response) =>
    response.writeHead(200, { 'content-type': 'application/json' }).write('{'),
  );
  const transcript = createTranscriber({ ...clientOptions, timeoutMs: 200 }).transcribe(AUDIO_FILE);
  await expect(transcript).rejects.toMatchObject({ code: 'timeout' });
});

it('stops when its signal is aborted', async () => {
  const controller = new AbortController();
  model.setDefaultTranscript(() => controller.abort());
  await expect(transcriber.transcribe(AUDIO_FILE, controller.signal)).rejects.toMatchObject({
    code: 'cancelled',
  });
});
