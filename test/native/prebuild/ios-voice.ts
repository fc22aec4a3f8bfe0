import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { VOICE_CATALOGUE } from '@/shared/voice';

import { IOS_LOCALES } from '../../../mobile/plugins/ios/with-strings-table.ts';
import { listFiles, readText } from '../support/files.ts';
import { readPlist, readStrings } from '../support/ios-files.ts';
import { listSwiftStrings } from '../support/syntax-tree.ts';

/** App Store Connect refuses an upload whose intent metadata has one of these (ITMS-90626). */
const REFUSED_WORDS = /siri|apple|iphone|ipad/i;

export function defineIosVoiceTests(iosDirectory: string) {
  const appDirectory = path.join(iosDirectory, 'Tamarindo');
  const intentsDirectory = path.join(appDirectory, 'AppIntents');
  const providerPath = path.join(intentsDirectory, 'TamarindoShortcuts.swift');

  function listPhraseKeys() {
    return listSwiftStrings(providerPath)
      .filter((text) => text.includes(' '))
      .map((text) =>
        text
          .replace('\\(.applicationName)', '${applicationName}')
          .replace('\\(\\.$recipe)', '${recipe}'),
      );
  }

  test('the provider has one shortcut for each intent', () => {
    const intentNames = readText(intentsDirectory, 'Intents.swift').match(/\w+(?=: AppIntent)/g);
    expect(intentNames).toHaveLength(7);
    expect(readText(providerPath).match(/(?<=intent: )\w+/g)).toEqual(intentNames);
  });

  test('AppDelegate starts the recipe phrase updates once', () => {
    expect(
      readText(appDirectory, 'AppDelegate.swift').match(/RecipePhraseUpdater\.startObserving/g),
    ).toHaveLength(1);
  });

  describe.each(Object.entries(IOS_LOCALES))('%s', (language, locale) => {
    const { spokenName, otherNames, phrases } = VOICE_CATALOGUE[language];
    const readTable = (name: string) =>
      readStrings(path.join(appDirectory, `${locale}.lproj`, `${name}.strings`));

    test('defines the display name and the spoken name', () => {
      expect(readTable('InfoPlist')).toMatchObject({
        CFBundleDisplayName: 'Tamarindo',
        CFBundleSpokenName: spokenName,
      });
    });

    test('defines all three synonyms of Info.plist with their hints', () => {
      const table = readTable('InfoPlist');
      const synonyms = readPlist(appDirectory, 'Info.plist').INAlternativeAppNames.map((keys) => ({
        name: table[keys.INAlternativeAppName],
        hint: table[keys.INAlternativeAppNamePronunciationHint],
      }));
      expect(synonyms).toHaveLength(3);
      expect(synonyms).toEqual(otherNames);
    });

    test('translates exactly the phrases of the provider', () => {
      const table = readTable('AppShortcuts');
      expect(Object.keys(table)).toEqual(listPhraseKeys());
      expect(table['Start a recipe in ${applicationName}']).toBe(
        phrases.startRecipe[0].replace('{app}', '${applicationName}'),
      );
    });

    test('has the app-name token once in every phrase', () => {
      for (const phrase of Object.entries(readTable('AppShortcuts')).flat()) {
        expect(phrase.match(/\$\{applicationName\}/g), phrase).toHaveLength(1);
      }
    });

    test('defines exactly the titles, labels and questions that the intents use', () => {
      const usedKeys = listFiles(intentsDirectory, '.swift')
        .flatMap(listSwiftStrings)
        .filter((text) => /^(titles|parameterLabels|questions)\./.test(text));
      expect(new Set(Object.keys(readTable('Localizable')))).toEqual(new Set(usedKeys));
    });

    test('has no word that App Store upload refuses', () => {
      const texts = ['InfoPlist', 'AppShortcuts', 'Localizable'].flatMap((name) =>
        Object.values(readTable(name)),
      );
      expect(texts.filter((text) => REFUSED_WORDS.test(text))).toEqual([]);
    });
  });
}
