import { XML } from 'expo/config-plugins';
import { expect, test } from 'vitest';

import { buildShortcutsXml } from '../../mobile/plugins/android/shortcuts-xml.ts';
import { readBuildSettings } from '../../mobile/plugins/build-settings.ts';

function renderShortcuts(environment: Record<string, string>) {
  return XML.format(buildShortcutsXml(readBuildSettings(environment)));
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
  expect(renderShortcuts({ APP_BUNDLE_ID: 'com.example.cook' })).toContain(
    'android:targetPackage="com.example.cook"',
  );
});

test('ANDROID_APP_ACTIONS=false leaves only the launcher shortcuts', () => {
  const xml = renderShortcuts({ ANDROID_APP_ACTIONS: 'false' });
  expect(xml).not.toContain('capability');
  expect(xml.match(/<shortcut /g)).toHaveLength(3);
});
