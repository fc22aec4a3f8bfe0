import { expect, it, vi } from 'vitest';

import { AiError } from '../../src/ai/index.ts';
import { transcribeSpeech } from '../../src/imports/pipeline/transcribe-speech.ts';

const OUTAGE = new AiError('unavailable', 'Connection refused', { wasPaidCallMade: false });

function transcribeSegments(segmentCount, transcribe) {
  const segments = Array.from({ length: segmentCount }, (_, index) => ({ startSec: index * 5 }));
  const run = { signal: new AbortController().signal, trackPaidCall: (call) => call() };
  return transcribeSpeech({ transcribe }, segments, run);
}

it('keeps the time order when a later segment is transcribed first', async () => {
  const resolvers = [];
  const speech = transcribeSegments(2, () => new Promise((resolve) => resolvers.push(resolve)));
  await vi.waitUntil(() => resolvers.length === 2);
  resolvers[1]('Then stir.');
  resolvers[0]('Add the eggs.');

  expect((await speech).segments).toEqual([
    { startSec: 0, text: 'Add the eggs.' },
    { startSec: 5, text: 'Then stir.' },
  ]);
});

it('keeps the other segments when one fails', async () => {
  const transcribe = vi.fn().mockRejectedValueOnce(OUTAGE).mockResolvedValue('Then stir.');
  expect(await transcribeSegments(2, transcribe)).toMatchObject({
    outcome: 'failed',
    segments: [{ startSec: 5, text: 'Then stir.' }],
  });
});

it('stops sending segments during an outage', async () => {
  const transcribe = vi.fn().mockRejectedValue(OUTAGE);
  await transcribeSegments(48, transcribe);
  expect(transcribe.mock.calls.length).toBeLessThan(12);
});
