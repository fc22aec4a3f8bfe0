import { SHORTCUT_ACTIONS, VOICE_CATALOGUE, type VoiceLocale } from '../../src/shared/voice';
import type { StringsEntry } from './with-strings-table';

const LABEL_GROUPS = ['titles', 'parameterLabels', 'questions'] as const;

function formatPhrase(phrase: string): string {
  return phrase.replace('{app}', '${applicationName}').replace('{recipe}', '${recipe}');
}

/** Entries of `AppShortcuts.strings`, where the key is the English phrase. */
export function listPhraseEntries(locale: VoiceLocale): StringsEntry[] {
  return SHORTCUT_ACTIONS.flatMap((action) =>
    VOICE_CATALOGUE.en.phrases[action].map((englishPhrase, index): StringsEntry => [
      formatPhrase(englishPhrase),
      formatPhrase(locale.phrases[action][index] ?? englishPhrase),
    ]),
  );
}

/** Entries of `Localizable.strings`, where the key is the text's path in the catalogue. */
export function listLabelEntries(locale: VoiceLocale): StringsEntry[] {
  return LABEL_GROUPS.flatMap((group) =>
    Object.entries(locale[group]).map(([name, text]): StringsEntry => [`${group}.${name}`, text]),
  );
}
