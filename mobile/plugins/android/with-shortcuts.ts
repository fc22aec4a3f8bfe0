import path from 'node:path';

import { DEFAULT_LANGUAGE, LANGUAGES } from '@tamarindo/core';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

import { VOICE_CATALOGUE } from '../../src/shared/voice';
import type { BuildSettings } from '../build-settings';
import { buildShortcutsXml } from './shortcuts-xml';
import { buildVoiceResources } from './voice-resources';

const SHORTCUTS_METADATA_NAME = 'android.app.shortcuts';

type ActivityWithMetadata = AndroidConfig.Manifest.ManifestActivity & {
  'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
};

function linkShortcuts(activity: ActivityWithMetadata): void {
  const otherMetadata = (activity['meta-data'] ?? []).filter(
    (metadata) => metadata.$['android:name'] !== SHORTCUTS_METADATA_NAME,
  );
  activity['meta-data'] = [
    ...otherMetadata,
    { $: { 'android:name': SHORTCUTS_METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ];
}

async function writeResources(projectRoot: string, settings: BuildSettings): Promise<void> {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const writeResource = (filePath: string, xml: XML.XMLObject): Promise<void> =>
    XML.writeXMLAsync({ path: path.join(resourceDirectory, filePath), xml });

  await writeResource('xml/shortcuts.xml', buildShortcutsXml(settings));
  await writeResource(
    'values/voice.xml',
    buildVoiceResources(VOICE_CATALOGUE[DEFAULT_LANGUAGE], { includeAppName: false }),
  );
  for (const language of LANGUAGES) {
    await writeResource(
      `values-${language}/voice.xml`,
      buildVoiceResources(VOICE_CATALOGUE[language], { includeAppName: true }),
    );
  }
}

/** Adds the localised app label, the launcher shortcuts and, unless left out, App Actions. */
export const withShortcuts: ConfigPlugin<BuildSettings> = (config, settings) => {
  config = withAndroidManifest(config, (modConfig) => {
    linkShortcuts(AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults));
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeResources(modConfig.modRequest.projectRoot, settings);
      return modConfig;
    },
  ]);
};
