import { describe, expect, it } from 'vitest';

import { CHAT_FORMAT, DESCRIBE_FORMAT, PANTRY_FORMAT } from '../../src/assistant/reply-formats.ts';
import { IMPORT_FORMAT } from '../../src/writer/index.ts';

// prettier-ignore
const PORTABLE_KEYWORDS = [
  'type', 'properties', 'required', 'additionalProperties', 'items', 'enum', 'description',
  'minimum', 'maximum', 'minItems', 'maxItems',
];

function listNodes(schema) {
  const children = schema.items ? [schema.items] : Object.values(schema.properties ?? {});
  return [schema, ...children.flatMap(listNodes)];
}

describe.each([DESCRIBE_FORMAT, PANTRY_FORMAT, CHAT_FORMAT, IMPORT_FORMAT])(
  '$name',
  ({ jsonSchema }) => {
    const nodes = listNodes(jsonSchema);

    it('uses only keywords that both OpenAI and Gemini document', () => {
      expect(PORTABLE_KEYWORDS).toEqual(expect.arrayContaining(nodes.flatMap(Object.keys)));
    });

    it('gives every value a type', () => {
      expect(nodes.flatMap(({ type }) => type)).not.toContain(undefined);
    });

    it('closes every object and requires all of its properties', () => {
      for (const node of nodes.filter(({ properties }) => properties)) {
        expect(node).toMatchObject({
          additionalProperties: false,
          required: Object.keys(node.properties),
        });
      }
    });

    it('starts the recipe with its title', () => {
      expect(jsonSchema.properties.recipe.required[0]).toBe('title');
    });
  },
);

it('asks for evidence and frames in import mode only', () => {
  const schemas = [DESCRIBE_FORMAT, PANTRY_FORMAT, CHAT_FORMAT].map(({ jsonSchema }) => jsonSchema);
  expect(JSON.stringify(schemas)).not.toMatch(/evidence|frame/i);
});
