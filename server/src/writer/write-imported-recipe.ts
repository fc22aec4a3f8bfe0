import { EVIDENCE_SOURCES, evidenceSchema } from '@tamarindo/core';
import { z } from 'zod';

import type { ChatModel } from '../ai/index.ts';
import { createFault, type Fault } from './fault.ts';
import { createReplyFormat } from './reply-format.ts';
import { writeRecipe, type WriterResult, type WriterTask } from './write-recipe.ts';
import {
  replyTextSchema,
  writtenIngredientSchema,
  writtenRecipeSchema,
  writtenStepSchema,
} from './written-recipe.ts';

/** Counts from 1. Its range depends on the request, so `checkFrames` enforces it. */
const frameNumberSchema = z.number().nullable();

const importedRecipeSchema = writtenRecipeSchema.extend({
  ingredients: z.array(
    writtenIngredientSchema.extend({
      evidence: z.object({
        source: z.enum(EVIDENCE_SOURCES).catch('estimated'),
        quote: evidenceSchema.shape.quote.catch(null),
        frame: frameNumberSchema,
      }),
    }),
  ),
  steps: z.array(writtenStepSchema.extend({ frame: frameNumberSchema })),
  coverFrame: frameNumberSchema,
});
export type ImportedRecipe = z.infer<typeof importedRecipeSchema>;

const importReplySchema = z.object({
  /** Null if the post holds no recipe. */
  recipe: importedRecipeSchema.nullable(),
  reply: replyTextSchema,
});
export type ImportReply = z.infer<typeof importReplySchema>;

export const IMPORT_FORMAT = createReplyFormat('recipe_import', importReplySchema);

interface ImportTask extends Pick<WriterTask<ImportReply>, 'instructions' | 'content' | 'signal'> {
  /** The number of frames in `content`. */
  frameCount: number;
}

function isMissingFrame(frame: number | null, frameCount: number): boolean {
  return frame !== null && !(Number.isInteger(frame) && frame >= 1 && frame <= frameCount);
}

function checkFrames(recipe: ImportedRecipe, frameCount: number): Fault[] {
  const frames = new Set([
    recipe.coverFrame,
    ...recipe.steps.map(({ frame }) => frame),
    ...recipe.ingredients.map(({ evidence }) => evidence.frame),
  ]);
  return [...frames]
    .filter((frame) => isMissingFrame(frame, frameCount))
    .map((frame) => {
      const message = `Frame ${frame} does not exist; there are ${frameCount}, numbered from 1.`;
      return createFault('minor', 'missing_frame', message);
    });
}

function clearMissingFrames(recipe: ImportedRecipe, frameCount: number): ImportedRecipe {
  const clearIfMissing = (frame: number | null): number | null =>
    isMissingFrame(frame, frameCount) ? null : frame;
  return {
    ...recipe,
    coverFrame: clearIfMissing(recipe.coverFrame),
    steps: recipe.steps.map((step) => ({ ...step, frame: clearIfMissing(step.frame) })),
    ingredients: recipe.ingredients.map(({ evidence, ...ingredient }) => ({
      ...ingredient,
      evidence: { ...evidence, frame: clearIfMissing(evidence.frame) },
    })),
  };
}

/** Runs the writer in import mode: with evidence and frame numbers, and without wishes. */
export async function writeImportedRecipe(
  chatModel: ChatModel,
  { frameCount, ...task }: ImportTask,
): Promise<WriterResult<ImportReply>> {
  const { reply, report } = await writeRecipe(chatModel, {
    ...task,
    format: IMPORT_FORMAT,
    checkReply: ({ recipe }) => (recipe ? checkFrames(recipe, frameCount) : []),
  });
  const recipe = reply.recipe && clearMissingFrames(reply.recipe, frameCount);
  return { reply: { ...reply, recipe }, report };
}
