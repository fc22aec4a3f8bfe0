import type { Completion } from '../ai/index.ts';
import { createFault, type Fault } from './fault.ts';
import { normalizeRecipe } from './normalize-recipe.ts';
import type { ReplyFormat } from './reply-format.ts';
import type { WriterReply } from './written-recipe.ts';

export interface ParsedReply<Reply> {
  /** Null if the text does not fit the schema. */
  reply: Reply | null;
  faults: Fault[];
}

/** A service that does not enforce the schema may wrap the object in a code fence or prose. */
function extractJsonObject(text: string): unknown {
  try {
    return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  } catch {
    return undefined;
  }
}

export function parseReply<Reply extends WriterReply>(
  { text, isTruncated }: Completion,
  { schema }: ReplyFormat<Reply>,
): ParsedReply<Reply> {
  const json = extractJsonObject(text);
  if (json === undefined) {
    const fault = isTruncated
      ? createFault('invalid', 'truncated', 'The reply was cut off. Write it more briefly.')
      : createFault('invalid', 'not_json', 'The reply is not one JSON object.');
    return { reply: null, faults: [fault] };
  }

  const { data, error } = schema.safeParse(json);
  if (error) {
    const faults = error.issues.map(({ path, message }) =>
      createFault('invalid', 'schema', `${path.join('.')}: ${message}`),
    );
    return { reply: null, faults };
  }
  return { reply: { ...data, recipe: data.recipe && normalizeRecipe(data.recipe) }, faults: [] };
}
