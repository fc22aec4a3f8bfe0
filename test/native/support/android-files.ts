import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

import { readText } from './files.ts';

export function findElements(filePath: string, tagName: string) {
  const parser = new DOMParser({
    errorHandler(_level, message) {
      throw new Error(`${filePath}: ${message}`);
    },
  });
  const document = parser.parseFromString(readText(filePath), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

/** Returns an attribute of each descendant of `parent` that has `tagName`. */
export function listAttributes(parent: Element, tagName: string, attributeName = 'android:name') {
  return Array.from(parent.getElementsByTagName(tagName), (element) =>
    element.getAttribute(attributeName),
  );
}

/** Returns the resources that a file defines, as `@type/name`. */
export function listDefinedResources(filePath: string) {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') return [`@${directoryType}/${path.parse(filePath).name}`];
  return findElements(filePath, '*')
    .filter((element) => element.parentNode.nodeName === 'resources')
    .map(
      (element) =>
        `@${element.tagName.replace('string-array', 'array')}/${element.getAttribute('name')}`,
    );
}

/** Returns the app's own resources that a file's attributes refer to, as `@type/name`. */
export function listReferencedResources(filePath: string) {
  return findElements(filePath, '*')
    .flatMap((element) => Array.from(element.attributes, ({ value }) => value))
    .filter((value) => /^@\w+\//.test(value));
}

/** Returns the permissions that are left when Gradle merges the manifests. */
export function listMergedPermissions(manifestPaths: string[]) {
  const elements = manifestPaths.flatMap((filePath) => findElements(filePath, 'uses-permission'));
  const permissions = new Set(elements.map((element) => element.getAttribute('android:name')));
  for (const element of elements) {
    if (element.getAttribute('tools:node') === 'remove') {
      permissions.delete(element.getAttribute('android:name'));
    }
  }
  return [...permissions].sort();
}
