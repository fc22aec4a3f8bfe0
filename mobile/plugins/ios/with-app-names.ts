import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

import { VOICE_CATALOGUE, type VoiceLocale } from '../../src/shared/voice';
import { type StringsEntry, withStringsTable } from './with-strings-table';

function getSynonymKey(index: number): string {
  return `APP_NAME_SYNONYM_${index + 1}`;
}

function getHintKey(index: number): string {
  return `${getSynonymKey(index)}_HINT`;
}

function listNameEntries(locale: VoiceLocale): StringsEntry[] {
  return [
    ['CFBundleDisplayName', locale.displayName],
    ['CFBundleSpokenName', locale.spokenName],
    ...locale.otherNames.flatMap(({ name, hint }, index): StringsEntry[] => [
      [getSynonymKey(index), name],
      [getHintKey(index), hint],
    ]),
  ];
}

/** Tells Siri what the app is called. Info.plist holds keys, which each language's table defines. */
export const withAppNames: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (modConfig) => {
    const { spokenName, otherNames } = VOICE_CATALOGUE.en;
    modConfig.modResults.CFBundleSpokenName = spokenName;
    modConfig.modResults.INAlternativeAppNames = otherNames.map((_name, index) => ({
      INAlternativeAppName: getSynonymKey(index),
      INAlternativeAppNamePronunciationHint: getHintKey(index),
    }));
    return modConfig;
  });
  return withStringsTable(config, { fileName: 'InfoPlist.strings', listEntries: listNameEntries });
};
