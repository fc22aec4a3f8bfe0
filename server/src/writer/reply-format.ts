import { z } from 'zod';

import type { WriterReply } from './written-recipe.ts';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface ReplyFormat<Reply extends WriterReply> {
  name: string;
  schema: z.ZodType<Reply>;
  jsonSchema: Record<string, unknown>;
}

/** Keeps only the keywords that both OpenAI and Gemini document, and requires every property. */
function convertToStrictSchema(schema: JsonSchema): Record<string, unknown> {
  // The only unions in a reply schema are nullable values.
  const valueSchema = schema.anyOf?.find((option) => option.type !== 'null');
  if (valueSchema) {
    return { ...convertToStrictSchema(valueSchema), type: [valueSchema.type, 'null'] };
  }

  const { type, properties, items, minimum, maximum, minItems, maxItems } = schema;
  if (properties) {
    const entries = Object.entries(properties).map(([key, property]) => [
      key,
      convertToStrictSchema(property as JsonSchema),
    ]);
    return {
      type,
      properties: Object.fromEntries(entries),
      required: Object.keys(properties),
      additionalProperties: false,
    };
  }
  if (items) return { type, items: convertToStrictSchema(items as JsonSchema), minItems, maxItems };
  return { type, enum: schema.enum, minimum, maximum };
}

export function createReplyFormat<Reply extends WriterReply>(
  name: string,
  schema: z.ZodType<Reply>,
): ReplyFormat<Reply> {
  return { name, schema, jsonSchema: convertToStrictSchema(z.toJSONSchema(schema)) };
}
