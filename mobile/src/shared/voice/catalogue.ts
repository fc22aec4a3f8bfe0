import type { Language } from '@tamarindo/core';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { pt } from './locales/pt';
import { zh } from './locales/zh';
import type { VoiceLocale } from './voice-locale';

/** The one source of the native projects' names and phrases, and of the in-app guide. */
export const VOICE_CATALOGUE: Record<Language, VoiceLocale> = {
  en,
  es,
  fr,
  de,
  it,
  pt,
  ja,
  ko,
  zh,
};

/** iOS allows 1,000 phrases, and counts one for each combination of phrase, app name and recipe. */
export const MAX_SPOKEN_RECIPE_COUNT = 50;

/** Returns every name that can stand for `{app}` in a phrase, the display name first. */
export function listAppNames(language: Language): string[] {
  const { displayName, otherNames } = VOICE_CATALOGUE[language];
  return [displayName, ...otherNames.map(({ name }) => name)];
}
