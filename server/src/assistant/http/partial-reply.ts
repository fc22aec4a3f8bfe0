import { normalizeUnit, type PartialReply, partialReplySchema } from '@tamarindo/core';
import { Allow, parse } from 'partial-json';
import { z } from 'zod';

const textSchema = z.string().catch('');
const numberSchema = z.number().positive().nullable().catch(null);

/** Accepts a reply that is cut off at any point. */
const unfinishedReplySchema = z.object({
  kind: partialReplySchema.shape.kind.catch(null),
  recipe: z
    .object({
      title: textSchema,
      servings: numberSchema,
      ingredients: z
        .array(
          z.object({
            name: textSchema,
            quantity: numberSchema,
            unit: textSchema.transform(normalizeUnit),
          }),
        )
        .catch([]),
      steps: z.array(z.object({ text: textSchema })).catch([]),
    })
    .catch({ title: '', servings: null, ingredients: [], steps: [] }),
  reply: textSchema,
});

/** Reads what the model has written so far. Returns null if `text` is not the start of a reply. */
export function parsePartialReply(text: string): PartialReply | null {
  try {
    // An unfinished number is left out, because 25 may yet become 250.
    const json: unknown = parse(text.slice(text.indexOf('{')), Allow.STR | Allow.COLLECTION);
    const { kind, recipe, reply } = unfinishedReplySchema.parse(json);
    return {
      kind,
      title: recipe.title,
      servings: recipe.servings,
      ingredients: recipe.ingredients.filter(({ name }) => name !== ''),
      steps: recipe.steps.filter((step) => step.text !== ''),
      reply,
    };
  } catch {
    return null;
  }
}
