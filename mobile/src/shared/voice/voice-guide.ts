import type { Language } from '@tamarindo/core';

import { VOICE_CATALOGUE } from './catalogue';
import { SHORTCUT_ACTIONS, type VoiceAction, type VoiceLocale } from './voice-locale';

const GUIDE_ACTIONS: readonly VoiceAction[] = ['open', ...SHORTCUT_ACTIONS];

interface VoiceGuide {
  pronunciation: string;
  /** Empty on Android, whose assistant knows the launcher label only. */
  otherNames: string[];
  phrases: { action: VoiceAction; text: string }[];
}

interface VoiceGuideOptions {
  /** A saved recipe to name in the recipe phrases, which are left out without it. */
  recipeTitle?: string;
  /** The app config's `extra.hasAppActions`. */
  hasAppActions?: boolean;
}

function fillPhrase(template: string, appName: string, recipeTitle = ''): string {
  // A replacer function keeps "$&" in a title literal.
  return template.replace('{app}', appName).replace('{recipe}', () => recipeTitle);
}

function getIosGuide(locale: VoiceLocale, recipeTitle: string | undefined): VoiceGuide {
  return {
    pronunciation: locale.pronunciation,
    otherNames: locale.otherNames.map(({ name }) => name),
    phrases: GUIDE_ACTIONS.flatMap((action) => {
      const [template] = locale.phrases[action];
      if (template.includes('{recipe}') && !recipeTitle) return [];
      return { action, text: fillPhrase(template, locale.displayName, recipeTitle) };
    }),
  };
}

function getAndroidGuide(locale: VoiceLocale, hasAppActions: boolean): VoiceGuide {
  const templates: Partial<Record<VoiceAction, string>> = {
    open: locale.phrases.open[0],
    ...(hasAppActions ? locale.appActions?.examples : {}),
  };
  return {
    pronunciation: locale.pronunciation,
    otherNames: [],
    phrases: GUIDE_ACTIONS.flatMap((action) => {
      const template = templates[action];
      return template ? { action, text: fillPhrase(template, locale.androidLabel) } : [];
    }),
  };
}

/** Returns one phrase for each action that the platform's assistant supports in `language`. */
export function getVoiceGuide(
  platform: 'ios' | 'android',
  language: Language,
  { recipeTitle, hasAppActions = false }: VoiceGuideOptions = {},
): VoiceGuide {
  const locale = VOICE_CATALOGUE[language];
  return platform === 'ios'
    ? getIosGuide(locale, recipeTitle)
    : getAndroidGuide(locale, hasAppActions);
}
