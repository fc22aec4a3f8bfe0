import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Bounds the size of a text whose graphemes are padded with combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** NUL and unpaired surrogates, neither of which PostgreSQL can store. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Counts characters as a user does: an emoji sequence is one. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

function fitsLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return (
    text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME && countCharacters(text) <= maxLength
  );
}

/** A trimmed, storable string of at most `maxLength` graphemes. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '').trim())
    .refine((text) => fitsLength(text, maxLength), `Expected at most ${maxLength} characters`);
}

/** Like `createTextSchema`, and refuses a string that is empty after trimming. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'Expected at least 1 character');
}
