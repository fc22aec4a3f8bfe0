import { expect, it, vi } from 'vitest';

import { buildRecipe } from '../../../test/support/recipe-builder.ts';
import { respondWithBrokenStream, respondWithError } from '../../../test/support/scripted-model.ts';
import {
  buildAssistantReply,
  buildWrittenRecipe,
} from '../../../test/support/scripted-model-replies.ts';
import { createLogger } from '../../src/logger.ts';
import { setUpAssistant } from './set-up-assistant.ts';

const MARKER = 'quince';
const write = vi.fn();
const { model, client } = await setUpAssistant({ logger: createLogger('debug', { write }) });
const recipe = buildWrittenRecipe({ title: MARKER, ingredients: [MARKER] });

it.each([
  ['a draft', buildAssistantReply({ recipe, reply: MARKER })],
  ['a broken wish', buildAssistantReply({ recipe, wishes: { excludedFoods: [MARKER] } })],
  ['invalid JSON', `{${MARKER}}`],
  [
    'a malformed chunk',
    respondWithBrokenStream('{', (response) => response.end(`data: ${MARKER}\n\n`)),
  ],
  ['an error that quotes the request', respondWithError(400, { message: MARKER })],
])('logs no recipe or chat text for %s', async (_name, reply) => {
  write.mockClear();
  vi.spyOn(console, 'error').mockImplementation(write);
  model.setDefaultReply(reply);
  await client.post('/assistant/chat', { message: MARKER, draft: buildRecipe({ title: MARKER }) });

  const log = write.mock.calls.join('\n');
  expect(log).toContain('"msg":"Assistant');
  expect(log).not.toContain(MARKER);
});
