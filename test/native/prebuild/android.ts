import { existsSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@tamarindo/core';
import { expect, test } from 'vitest';

import { VOICE_CATALOGUE } from '@/shared/voice';

import {
  findElements,
  listAttributes,
  listDefinedResources,
  listMergedPermissions,
  listReferencedResources,
} from '../support/android-files.ts';
import {
  listFiles,
  LOCAL_MODULE_DIRECTORY,
  MOBILE_DIRECTORY,
  NODE_MODULES_DIRECTORY,
  readText,
} from '../support/files.ts';
import { listSyntaxErrors, parseSource } from '../support/syntax-tree.ts';

/** Returns a path inside the Android sources of the local module and of each library that has it. */
function listLibraryPaths(relativePath: string) {
  const { dependencies } = JSON.parse(readText(MOBILE_DIRECTORY, 'package.json'));
  return Object.keys(dependencies)
    .map((name) => path.join(NODE_MODULES_DIRECTORY, name))
    .concat(LOCAL_MODULE_DIRECTORY)
    .map((directory) => path.join(directory, 'android/src/main', relativePath))
    .filter(existsSync);
}

export function defineAndroidTests(androidDirectory: string) {
  const manifestPath = path.join(androidDirectory, 'app/src/main/AndroidManifest.xml');
  const resourceDirectory = path.join(androidDirectory, 'app/src/main/res');
  const shortcutsPath = path.join(resourceDirectory, 'xml/shortcuts.xml');
  const mainActivityPath = path.join(
    androidDirectory,
    'app/src/main/java/app/tamarindo/recipes/MainActivity.kt',
  );
  const readMainActivity = () => findElements(manifestPath, 'activity')[0];

  function listUndefinedResources(resources: string[]) {
    const defaultResources = [resourceDirectory, ...listLibraryPaths('res')]
      .flatMap((directory) => listFiles(directory))
      .filter((filePath) => !filePath.includes('/values-'))
      .flatMap(listDefinedResources);
    return resources.filter((resource) => !defaultResources.includes(resource));
  }

  test('every referenced resource is defined by default', () => {
    const moduleResourceFiles = listFiles(path.join(LOCAL_MODULE_DIRECTORY, 'android/src'), '.xml');
    const references = [manifestPath, shortcutsPath, ...moduleResourceFiles].flatMap(
      listReferencedResources,
    );
    expect(references).toContain('@array/shortcut_describe_synonyms');
    expect(listUndefinedResources(references)).toEqual([]);
  });

  test('every translated resource is defined by default', () => {
    const translations = LANGUAGES.flatMap((language) =>
      listFiles(path.join(resourceDirectory, `values-${language}`)),
    ).flatMap(listDefinedResources);
    expect(translations).toContain('@string/app_name');
    expect(listUndefinedResources(translations)).toEqual([]);
  });

  test('the resources that only code refers to are defined', () => {
    expect(listUndefinedResources(['@raw/timer_done', '@drawable/shortcut_recipe'])).toEqual([]);
  });

  test.each(LANGUAGES)('the app label is localised for %s', (language) => {
    const strings = findElements(
      path.join(resourceDirectory, `values-${language}/voice.xml`),
      'string',
    );
    const label = strings.find((element) => element.getAttribute('name') === 'app_name');
    expect(label.textContent).toBe(VOICE_CATALOGUE[language].androidLabel);
  });

  test('the launcher activity links shortcuts.xml once', () => {
    expect(listAttributes(readMainActivity(), 'meta-data')).toEqual(['android.app.shortcuts']);
  });

  test('MainActivity discards a replayed intent once, before its listeners run', () => {
    expect(
      readText(mainActivityPath).match(/(discardReplayedIntent|super\.onCreate)\(.*\)/g),
    ).toEqual(['discardReplayedIntent(this, savedInstanceState)', 'super.onCreate(null)']);
  });

  test('the generated MainActivity.kt parses without errors', () => {
    expect(listSyntaxErrors(parseSource(mainActivityPath))).toEqual([]);
  });

  test('the three launcher shortcuts start the activity that the local module declares', () => {
    const [trampoline] = findElements(
      path.join(LOCAL_MODULE_DIRECTORY, 'android/src/main/AndroidManifest.xml'),
      'activity',
    );
    const targets = findElements(shortcutsPath, 'shortcut').flatMap((shortcut) =>
      listAttributes(shortcut, 'intent', 'android:targetClass'),
    );
    expect(targets).toEqual(Array(3).fill(trampoline.getAttribute('android:name')));
  });

  test('each capability ends with a fallback intent that has no parameter', () => {
    const fallbackParameters = findElements(shortcutsPath, 'capability').map((capability) => [
      capability.getAttribute('android:name'),
      listAttributes(Array.from(capability.getElementsByTagName('intent')).at(-1), 'parameter'),
    ]);
    expect(fallbackParameters).toEqual([
      ['actions.intent.OPEN_APP_FEATURE', []],
      ['actions.intent.GET_THING', []],
    ]);
  });

  test('one intent filter accepts shared text', () => {
    const shareFilters = findElements(manifestPath, 'intent-filter').filter((filter) =>
      listAttributes(filter, 'action').includes('android.intent.action.SEND'),
    );
    expect(
      shareFilters.map((filter) => listAttributes(filter, 'data', 'android:mimeType')),
    ).toEqual([['text/plain']]);
  });

  test('the app and its npm libraries request only the permissions in use', () => {
    expect(
      listMergedPermissions([manifestPath, ...listLibraryPaths('AndroidManifest.xml')]),
    ).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('the manifest declares no background service', () => {
    expect(findElements(manifestPath, 'service')).toHaveLength(0);
  });

  test('the AsyncStorage size is raised', () => {
    expect(readText(androidDirectory, 'gradle.properties').match(/^AsyncStorage_.*/gm)).toEqual([
      'AsyncStorage_db_size_in_MB=200',
    ]);
  });
}
