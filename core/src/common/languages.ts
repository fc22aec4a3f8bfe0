import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'ja', 'ko', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** A BCP 47 tag such as `de` or `pt-BR`. A recipe may be in a language that the app is not. */
export const languageTagSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}([-_][a-z0-9]{1,8})*$/i, 'Expected a BCP 47 language tag');

/** Returns the app language for a BCP 47 tag, or undefined when the app has no such translation. */
export function findLanguage(languageTag: string): Language | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find((language) => language === primarySubtag);
}
