import { expect, it } from 'vitest';

import { setUpScriptedModel } from '../../../test/support/scripted-model-hooks.ts';
import { createChatModel } from '../../src/ai/index.ts';

const { clientOptions } = await setUpScriptedModel({
  models: [
    { id: 'current', shutdown_date: null },
    { id: 'dated', shutdown_date: '2027-01-14' },
    { id: 'timestamped', shutdown_date: Date.UTC(2027, 1, 26) / 1000 },
    { id: 'models/prefixed' },
  ],
});

it.each([
  { model: 'current', exists: true, shutdownDate: null },
  { model: 'dated', exists: true, shutdownDate: '2027-01-14' },
  { model: 'timestamped', exists: true, shutdownDate: '2027-02-26' },
  { model: 'prefixed', exists: true, shutdownDate: null },
  { model: 'missing', exists: false, shutdownDate: null },
])('reports the status of the $model model', async (expected) => {
  const chatModel = createChatModel({ ...clientOptions, model: expected.model });
  expect(await chatModel.getStatus()).toEqual(expected);
});
