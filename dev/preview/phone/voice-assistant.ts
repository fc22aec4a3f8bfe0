import { type Language, LANGUAGES } from '@tamarindo/core';

import type { SearchEntry } from '@/modules/search-index/search-index';
import { listAppNames, VOICE_CATALOGUE, type VoiceAction } from '@/shared/voice';

const WAKE_WORDS = /^\s*(hey |ok )?(siri|google)/i;

interface VoiceMatch {
  action: VoiceAction;
  recipeId?: string;
}

/** Speech has no case, spacing or punctuation. */
function foldUtterance(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function listPhrases(language: Language): { action: VoiceAction; phrase: string }[] {
  const { phrases } = VOICE_CATALOGUE[language];
  return (Object.keys(phrases) as VoiceAction[]).flatMap((action) =>
    phrases[action].flatMap((template) =>
      listAppNames(language).map((name) => ({ action, phrase: template.replace('{app}', name) })),
    ),
  );
}

/** Matches `utterance` against every phrase of the real catalogue, under every name of the app. */
export function matchUtterance(utterance: string, recipes: SearchEntry[]): VoiceMatch | null {
  const isSpoken = (phrase: string): boolean =>
    foldUtterance(phrase) === foldUtterance(utterance.replace(WAKE_WORDS, ''));
  for (const { action, phrase } of LANGUAGES.flatMap(listPhrases)) {
    if (phrase.includes('{recipe}')) {
      const recipe = recipes.find(({ title }) => isSpoken(phrase.replace('{recipe}', () => title)));
      if (recipe) return { action, recipeId: recipe.recipeId };
    } else if (isSpoken(phrase)) {
      return { action };
    }
  }
  return null;
}
