import type { Language } from '@tamarindo/core';

import { CATALOGUES } from '@/shared/i18n/catalogues';

export const PLURAL_SUFFIX = /_(one|other)$/;

function flattenTexts(texts: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${name}`, value]]
      : flattenTexts(value, `${keyPrefix}${name}.`),
  );
}

/** Returns the texts of `language` by their full keys, such as "recipe.servings_other". */
export function getTexts(language: Language) {
  return Object.fromEntries(flattenTexts(CATALOGUES[language]));
}
