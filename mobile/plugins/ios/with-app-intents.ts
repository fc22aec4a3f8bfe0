import { cp, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  CodeGenerator,
  type ConfigPlugin,
  IOSConfig,
  withAppDelegate,
  withXcodeProject,
} from 'expo/config-plugins';

import { listLabelEntries, listPhraseEntries } from './intent-strings';
import { renderShortcutsProvider } from './shortcuts-provider';
import { withStringsTable } from './with-strings-table';

const SWIFT_SOURCE_DIRECTORY = 'plugins/ios/app-intents';

/** Xcode extracts App Intents from the app target only, so these files cannot be in the local module. */
const withIntentSources: ConfigPlugin = (config) =>
  withXcodeProject(config, async (modConfig) => {
    const { projectRoot, platformProjectRoot, projectName } = modConfig.modRequest;
    const project = modConfig.modResults;
    const groupName = `${projectName}/AppIntents`;
    const outputDirectory = path.join(platformProjectRoot, groupName);

    await cp(path.join(projectRoot, SWIFT_SOURCE_DIRECTORY), outputDirectory, { recursive: true });
    await writeFile(
      path.join(outputDirectory, 'TamarindoShortcuts.swift'),
      renderShortcutsProvider(),
    );

    IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
    const fileNames = await readdir(outputDirectory);
    for (const fileName of fileNames.filter((name) => name.endsWith('.swift'))) {
      // This call skips a file that the group already has.
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
        filepath: `${groupName}/${fileName}`,
        groupName,
        project,
      });
    }
    return modConfig;
  });

const withRecipePhraseUpdates: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'tamarindo-recipe-phrases',
      comment: '//',
      src: modConfig.modResults.contents,
      newSrc: '    RecipePhraseUpdater.startObserving()',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
    }).contents;
    return modConfig;
  });

export const withAppIntents: ConfigPlugin = (config) => {
  config = withIntentSources(config);
  config = withRecipePhraseUpdates(config);
  config = withStringsTable(config, {
    fileName: 'AppShortcuts.strings',
    listEntries: listPhraseEntries,
  });
  return withStringsTable(config, {
    fileName: 'Localizable.strings',
    listEntries: listLabelEntries,
  });
};
