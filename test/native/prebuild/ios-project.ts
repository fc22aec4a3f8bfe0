import path from 'node:path';

import { expect, test } from 'vitest';

import { listFiles } from '../support/files.ts';
import { listTargetFiles, readPlist } from '../support/ios-files.ts';
import { listSyntaxErrors, parseSource } from '../support/syntax-tree.ts';

const APP_TARGET = 'Tamarindo';
const EXTENSION_TARGET = 'expo-sharing-extension';
const APP_GROUPS = { 'com.apple.security.application-groups': ['group.app.tamarindo.recipes'] };
const LOCALES = ['en', 'es', 'fr', 'de', 'it', 'pt-BR', 'ja', 'ko', 'zh-Hans'];

export function defineIosProjectTests(iosDirectory: string) {
  const appDirectory = path.join(iosDirectory, APP_TARGET);
  const readInfoPlist = (target: string) => readPlist(iosDirectory, target, 'Info.plist');
  const readEntitlements = (target: string) =>
    readPlist(iosDirectory, target, `${target}.entitlements`);

  test.each(['.swift', '.strings', '.wav', '.xcprivacy'])(
    'the app target builds each %s file exactly once',
    (suffix) => {
      const pathsOnDisk = listFiles(appDirectory, suffix).map((filePath) =>
        path.relative(iosDirectory, filePath),
      );
      const builtPaths = listTargetFiles(iosDirectory, APP_TARGET)
        .map((file) => file.path)
        .filter((filePath) => filePath.endsWith(suffix));
      expect(pathsOnDisk).not.toEqual([]);
      expect(builtPaths.sort()).toEqual(pathsOnDisk.sort());
    },
  );

  test('the variants of a strings table are named after their locales', () => {
    const variants = listTargetFiles(iosDirectory, APP_TARGET).filter((file) =>
      file.path.endsWith('AppShortcuts.strings'),
    );
    expect(variants.map(({ name }) => name)).toEqual(LOCALES);
  });

  test.each(['AppDelegate.swift', 'AppIntents/TamarindoShortcuts.swift'])(
    'the generated %s parses without errors',
    (filePath) => {
      expect(listSyntaxErrors(parseSource(path.join(appDirectory, filePath)))).toEqual([]);
    },
  );

  test.each([
    ['CFBundleLocalizations', LOCALES],
    ['UIUserInterfaceStyle', 'Automatic'],
    [
      'UIApplicationSceneManifest',
      expect.objectContaining({ UISceneConfigurations: expect.anything() }),
    ],
    ['CFBundleURLTypes', [{ CFBundleURLSchemes: expect.arrayContaining(['tamarindo']) }]],
  ])('Info.plist sets %s', (key, expected) => {
    expect(readInfoPlist(APP_TARGET)[key]).toEqual(expected);
  });

  test('Info.plist asks for no permission and no background mode', () => {
    const keys = Object.keys(readInfoPlist(APP_TARGET));
    expect(keys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([]);
  });

  test('the only entitlements are time-sensitive notifications and the app group', () => {
    expect(readEntitlements(APP_TARGET)).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...APP_GROUPS,
    });
  });

  test('the privacy manifest lists collected data and no tracking', () => {
    expect(readPlist(appDirectory, 'PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: expect.arrayContaining([
        expect.objectContaining({
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeEmailAddress',
        }),
      ]),
    });
  });

  test('the share extension is shown as Tamarindo', () => {
    expect(readInfoPlist(EXTENSION_TARGET).CFBundleDisplayName).toBe('Tamarindo');
  });

  test('the share extension accepts text and one link', () => {
    expect(
      readInfoPlist(EXTENSION_TARGET).NSExtension.NSExtensionAttributes.NSExtensionActivationRule,
    ).toEqual({
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  test('the share extension is in the app group', () => {
    expect(readEntitlements(EXTENSION_TARGET)).toEqual(APP_GROUPS);
  });

  test('the share extension builds one privacy manifest of its own', () => {
    const builtPaths = listTargetFiles(iosDirectory, EXTENSION_TARGET).map((file) => file.path);
    expect(builtPaths.filter((filePath) => filePath.endsWith('.xcprivacy'))).toEqual([
      'PrivacyInfo.xcprivacy',
    ]);
  });
}
