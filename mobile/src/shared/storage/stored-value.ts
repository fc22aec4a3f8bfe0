import type { z } from 'zod';

/** Raise this when a stored shape changes, and migrate older values in `decodeStoredValue`. */
const STORAGE_FORMAT_VERSION = 1;

export function encodeStoredValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

/** Returns null when `text` is missing, damaged or of an unknown version. */
export function decodeStoredValue<Data>(text: string | null, schema: z.ZodType<Data>): Data | null {
  if (text === null) return null;
  try {
    const { version, data } = JSON.parse(text);
    return version === STORAGE_FORMAT_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}
