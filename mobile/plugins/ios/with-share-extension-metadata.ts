import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import {
  type ConfigPlugin,
  IOSConfig,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';

import { addTargetResource } from './add-target-resource';
import { PRIVACY_MANIFEST } from './privacy-manifest';

/** The name of expo-sharing's target, group and directory. */
const EXTENSION_NAME = 'expo-sharing-extension';
const PRIVACY_MANIFEST_FILE = 'PrivacyInfo.xcprivacy';

async function setDisplayName(
  project: XcodeProject,
  directory: string,
  displayName: string,
): Promise<void> {
  const infoPlistPath = path.join(directory, 'Info.plist');
  const infoPlist = plist.parse(await readFile(infoPlistPath, 'utf8'));
  await writeFile(infoPlistPath, plist.build({ ...infoPlist, CFBundleDisplayName: displayName }));

  // This build setting can override Info.plist.
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, EXTENSION_NAME);
  const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    target.buildConfigurationList,
  );
  for (const [, { buildSettings }] of configurations) {
    delete buildSettings.INFOPLIST_KEY_CFBundleDisplayName;
  }
}

/** The extension is an executable of its own, and uses UserDefaults and file timestamps. */
async function addPrivacyManifest(project: XcodeProject, directory: string): Promise<void> {
  const { NSPrivacyAccessedAPITypes } = PRIVACY_MANIFEST;
  await writeFile(
    path.join(directory, PRIVACY_MANIFEST_FILE),
    plist.build({ NSPrivacyAccessedAPITypes }),
  );
  const file = project.addFile(
    PRIVACY_MANIFEST_FILE,
    project.findPBXGroupKey({ name: EXTENSION_NAME }),
  );
  // `file` is null when an earlier prebuild added it.
  if (file) addTargetResource(project, EXTENSION_NAME, file);
}

/** expo-sharing has no option for its extension's display name or privacy manifest. */
export const withShareExtensionMetadata: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const directory = path.join(modConfig.modRequest.platformProjectRoot, EXTENSION_NAME);
    await setDisplayName(modConfig.modResults, directory, modConfig.name);
    await addPrivacyManifest(modConfig.modResults, directory);
    return modConfig;
  });
