import path from 'node:path';

import { expect, test } from 'vitest';

import { listFiles, MOBILE_DIRECTORY, readText } from '../native/support/files.ts';
import { getTexts, PLURAL_SUFFIX } from './catalogue-texts.ts';

/** A quoted key, such as 'common.back' or `importing.stages.${stage}.name`. */
const KEY_REFERENCE = /(?<=['"`])\w+(?:\.(?:[\w-]+|\$\{[^}]+\}))+(?=['"`])/g;
const TEMPLATE_SEGMENT = /\$\{[^}]+\}/g;
const WILDCARD = '*';

/** Returns the keys that `source` refers to, with a wildcard for each template segment. */
function listKeyPatterns(source: string) {
  const references = source.match(KEY_REFERENCE) ?? [];
  return references.map((reference) => reference.replace(TEMPLATE_SEGMENT, WILDCARD));
}

function matchesPattern(key: string, pattern: string) {
  const keySegments = key.replace(PLURAL_SUFFIX, '').split('.');
  const patternSegments = pattern.split('.');
  return (
    keySegments.length === patternSegments.length &&
    patternSegments.every((segment, index) => [WILDCARD, keySegments[index]].includes(segment))
  );
}

function listUnusedKeys(keys: string[], sources: string[]) {
  const patterns = sources.flatMap(listKeyPatterns);
  return keys.filter((key) => !patterns.some((pattern) => matchesPattern(key, pattern)));
}

test('mobile/src uses every English key', () => {
  const sources = listFiles(path.join(MOBILE_DIRECTORY, 'src'))
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .map((filePath) => readText(filePath));

  expect(listUnusedKeys(Object.keys(getTexts('en')), sources)).toEqual([]);
});

test('a string literal uses only its own key, in every plural form', () => {
  const keys = ['recipe.servings_one', 'recipe.servings_other', 'recipe.servingsHint'];

  expect(listUnusedKeys(keys, ["t('recipe.servings')"])).toEqual(['recipe.servingsHint']);
});

test('a template segment stands for exactly one key segment', () => {
  const keys = ['intro.chat.title', 'intro.chat.message', 'intro.title'];

  expect(listUnusedKeys(keys, ['t(`intro.${page.name}.title`)'])).toEqual([
    'intro.chat.message',
    'intro.title',
  ]);
});
