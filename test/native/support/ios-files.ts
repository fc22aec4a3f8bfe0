import { writeFileSync } from 'node:fs';
import path from 'node:path';

import expoPlist from '@expo/plist';
import xcode from 'xcode';

import { readText } from './files.ts';

function unquote(value: string): string {
  return value.startsWith('"') ? JSON.parse(value) : value;
}

export function readPlist(...pathSegments: string[]) {
  return expoPlist.parse(readText(...pathSegments));
}

/** A `.strings` file is the body of an OpenStep dictionary, the format of `project.pbxproj`. */
export function readStrings(filePath: string): Record<string, string> {
  const dictionaryPath = `${filePath}.pbxproj`;
  writeFileSync(dictionaryPath, `{\n${readText(filePath)}}\n`);
  const entries = Object.entries<string>(xcode.project(dictionaryPath).parseSync().hash.project);
  return Object.fromEntries(entries.map((entry) => entry.map(unquote)));
}

/** Returns the sources and resources that a target builds, with variant groups expanded. */
export function listTargetFiles(
  iosDirectory: string,
  targetName: string,
): { name: string; path: string }[] {
  const project = xcode
    .project(path.join(iosDirectory, 'Tamarindo.xcodeproj/project.pbxproj'))
    .parseSync();
  const objectsById = Object.assign({}, ...Object.values(project.hash.project.objects));
  const resolveReference = ({ value }) => objectsById[value];
  return project
    .pbxTargetByName(targetName)
    .buildPhases.map(resolveReference)
    .filter(({ isa }) => ['PBXSourcesBuildPhase', 'PBXResourcesBuildPhase'].includes(isa))
    .flatMap(({ files }) => files.map(resolveReference))
    .map(({ fileRef }) => objectsById[fileRef])
    .flatMap((file) => file.children?.map(resolveReference) ?? file)
    .map((file) => ({ name: unquote(file.name ?? file.path), path: unquote(file.path) }));
}
