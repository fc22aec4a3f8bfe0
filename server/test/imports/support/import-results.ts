import { once } from 'node:events';

import {
  buildWrittenIngredient,
  buildWrittenRecipe,
} from '../../../../test/support/scripted-model-replies.ts';

export function buildImportedIngredient(
  name,
  { source = 'estimated', quote = null, frame = null, ...fields } = {},
) {
  return { ...buildWrittenIngredient(name, fields), evidence: { source, quote, frame } };
}

/** Builds a recipe as the model writes it for an import. Its one step shows `stepFrame`. */
export function buildImportedRecipe({
  ingredients = [buildImportedIngredient('flour')],
  stepFrame = null,
  coverFrame = null,
  ...fields
} = {}) {
  const recipe = buildWrittenRecipe({ ingredients, ...fields });
  return {
    ...recipe,
    steps: recipe.steps.map((step) => ({ ...step, frame: stepFrame })),
    coverFrame,
  };
}

export function buildPostContent({ segments = [], frames = [], ...fields } = {}) {
  return {
    url: 'https://www.instagram.com/reel/C/',
    creatorHandle: 'sample.kitchen',
    caption: '',
    comments: [],
    thumbnail: null,
    video: { durationSec: 30, speech: { outcome: 'heard', segments }, frames },
    ...fields,
  };
}

export function buildImportResult() {
  const content = buildPostContent({ thumbnail: Buffer.from('cover') });
  return { content, recipe: buildImportedRecipe(), reply: 'Here it is.' };
}

/** A `runImport` that reports a thumbnail and then works until it is aborted. */
export async function runUntilAborted({ signal, reportThumbnail }) {
  await reportThumbnail(Buffer.from('thumbnail'));
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}
