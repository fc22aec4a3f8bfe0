import { expect, it } from 'vitest';

import { setUpScriptedModel } from '../../../test/support/scripted-model-hooks.ts';
import {
  buildWrittenIngredient,
  buildWrittenRecipe,
  buildWrittenStep,
} from '../../../test/support/scripted-model-replies.ts';
import { writeImportedRecipe } from '../../src/writer/index.ts';

const { model, chatModel } = await setUpScriptedModel();

const TASK = {
  instructions: 'Read the video.',
  content: [
    { type: 'text', text: 'Frame 1' },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,AAAA', detail: 'high' } },
  ],
  frameCount: 1,
};

function buildImportReply(frame) {
  const evidence = { source: 'seen', quote: '100 g bacon', frame };
  const recipe = buildWrittenRecipe({
    ingredients: [buildWrittenIngredient('bacon', { evidence })],
    steps: [buildWrittenStep('Fry the bacon.', ['bacon'], { frame })],
    coverFrame: frame,
  });
  return { recipe, reply: 'Imported.' };
}

it("sends the caller's instructions and content parts", async () => {
  model.queueReplies(buildImportReply(1));
  await writeImportedRecipe(chatModel, TASK);
  expect(model.requests[0].body.messages).toEqual([
    { role: 'system', content: expect.stringContaining(TASK.instructions) },
    { role: 'user', content: TASK.content },
  ]);
});

it('returns evidence and frame numbers', async () => {
  model.queueReplies(buildImportReply(1));
  expect((await writeImportedRecipe(chatModel, TASK)).reply).toEqual(buildImportReply(1));
});

it('accepts "no recipe" without a repair round', async () => {
  model.queueReplies({ recipe: null, reply: 'This is a dance video.' });
  expect((await writeImportedRecipe(chatModel, TASK)).reply.recipe).toBeNull();
  expect(model.requests).toHaveLength(1);
});

it('repairs a frame that does not exist', async () => {
  model.queueReplies(buildImportReply(2), buildImportReply(1));
  expect((await writeImportedRecipe(chatModel, TASK)).reply).toEqual(buildImportReply(1));
});

it.each([0, 2, 0.5])('clears frame %d if the repair keeps it', async (frame) => {
  model.setDefaultReply(buildImportReply(frame));
  expect((await writeImportedRecipe(chatModel, TASK)).reply).toEqual(buildImportReply(null));
});

it('reports the tokens of both rounds', async () => {
  model.queueReplies(buildImportReply(1), buildImportReply(2), buildImportReply(1));
  const oneRound = await writeImportedRecipe(chatModel, TASK);
  const twoRounds = await writeImportedRecipe(chatModel, TASK);
  expect(twoRounds.report.usage.outputTokens).toBe(oneRound.report.usage.outputTokens * 2);
});
