import { expect, test } from 'vitest';

import { buildShortcutsXml } from '../../mobile/plugins/android/shortcuts-xml.ts';
import { readBuildSettings } from '../../mobile/plugins/build-settings.ts';

function buildShortcuts(environment: Record<string, string>) {
  return buildShortcutsXml(readBuildSettings(environment)).shortcuts;
}

test('unset and empty variables give the defaults', () => {
  expect(readBuildSettings({ APP_BUNDLE_ID: '' })).toEqual({
    bundleId: 'app.tamarindo.recipes',
    buildNumber: 1,
    hasAppActions: true,
  });
});

test.each([
  ['APP_BUNDLE_ID', 'com.example.my-app'],
  ['APP_BUILD_NUMBER', '1.2'],
  ['ANDROID_APP_ACTIONS', 'maybe'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readBuildSettings({ [name]: value })).toThrow(name);
});

test('launcher shortcuts target APP_BUNDLE_ID', () => {
  const [{ intent }] = buildShortcuts({ APP_BUNDLE_ID: 'com.example.cook' }).shortcut;
  expect(intent.$['android:targetPackage']).toBe('com.example.cook');
});

test('ANDROID_APP_ACTIONS=false leaves only the launcher shortcuts', () => {
  expect(buildShortcuts({ ANDROID_APP_ACTIONS: 'false' })).toMatchObject({
    capability: [],
    shortcut: Array(3).fill({ 'capability-binding': [] }),
  });
});
