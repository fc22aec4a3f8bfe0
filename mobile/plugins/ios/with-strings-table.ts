import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type Language, LANGUAGES } from '@tamarindo/core';
import {
  type ConfigPlugin,
  IOSConfig,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';

import { VOICE_CATALOGUE, type VoiceLocale } from '../../src/shared/voice';
import { addTargetResource } from './add-target-resource';

export const IOS_LOCALES: Record<Language, string> = {
  en: 'en',
  es: 'es',
  fr: 'fr',
  de: 'de',
  it: 'it',
  pt: 'pt-BR',
  ja: 'ja',
  ko: 'ko',
  zh: 'zh-Hans',
};

export type StringsEntry = [key: string, value: string];

interface StringsTable {
  fileName: string;
  listEntries(locale: VoiceLocale): StringsEntry[];
}

/** JSON's quoting is also valid in `.strings` and `project.pbxproj` files. */
function quoteString(text: string): string {
  return JSON.stringify(text);
}

async function writeStringsFile(filePath: string, entries: StringsEntry[]): Promise<void> {
  const lines = entries.map(([key, value]) => `${quoteString(key)} = ${quoteString(value)};\n`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, lines.join(''));
}

/** Returns the key of the target's variant group, which is how Xcode stores a localised file. */
function ensureVariantGroup(project: XcodeProject, targetName: string, fileName: string): string {
  const existingKey = project.findPBXVariantGroupKey({ name: fileName });
  if (existingKey) return existingKey;

  const groupKey = project.pbxCreateVariantGroup(fileName);
  project.addToPbxGroup(groupKey, project.getFirstProject().firstProject.mainGroup);
  addTargetResource(project, targetName, { fileRef: groupKey, basename: fileName });
  return groupKey;
}

function addVariant(
  project: XcodeProject,
  groupKey: string,
  locale: string,
  filePath: string,
): void {
  const file = project.addFile(filePath, groupKey);
  // `file` is null when an earlier prebuild added it. Xcode names a variant after its locale.
  if (file) project.pbxFileReferenceSection()[file.fileRef].name = quoteString(locale);
  project.addKnownRegion(locale.includes('-') ? quoteString(locale) : locale);
}

/**
 * Writes one `.strings` file for each language and adds them to the app target. Expo's `locales`
 * option cannot: it leaves keys unquoted and does not write `AppShortcuts.strings`.
 */
export const withStringsTable: ConfigPlugin<StringsTable> = (config, { fileName, listEntries }) =>
  withXcodeProject(config, async (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const projectName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const project = modConfig.modResults;
    const groupKey = ensureVariantGroup(project, projectName, fileName);

    for (const language of LANGUAGES) {
      const locale = IOS_LOCALES[language];
      const filePath = `${projectName}/${locale}.lproj/${fileName}`;
      await writeStringsFile(
        path.join(platformProjectRoot, filePath),
        listEntries(VOICE_CATALOGUE[language]),
      );
      addVariant(project, groupKey, locale, filePath);
    }
    return modConfig;
  });
