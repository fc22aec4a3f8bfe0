import { LANGUAGES } from '@tamarindo/core';
import { describe, expect, test } from 'vitest';

import { getTexts } from './catalogue-texts.ts';

/** Controls that share a screen, which a screen reader tells apart only by their labels. */
const SAME_SCREEN_LABEL_KEYS = [
  ['common.dismiss', 'common.close'],
  ['common.dismiss', 'common.cancel'],
  ['editor.discard', 'editor.discardConfirm'],
  ['common.delete', 'recipe.deleteConfirm'],
  ['account.delete', 'account.deleteConfirm'],
];

const englishTexts = getTexts('en');

function hasSingularForm(language: string) {
  return new Intl.PluralRules(language).resolvedOptions().pluralCategories.includes('one');
}

function listPlaceholders(text = '') {
  return (text.match(/\{\{.*?\}\}/g) ?? []).sort();
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s translation', (language) => {
  const texts = getTexts(language);

  test('has exactly the English keys, in the plural forms of the language', () => {
    const expectedKeys = Object.keys(englishTexts).filter(
      (key) => !key.endsWith('_one') || hasSingularForm(language),
    );

    expect(Object.keys(texts).sort()).toEqual(expectedKeys.sort());
  });

  test('has the English placeholders in each text', () => {
    for (const [key, text] of Object.entries(texts)) {
      expect.soft(listPlaceholders(text), key).toEqual(listPlaceholders(englishTexts[key]));
    }
  });
});

describe.each(LANGUAGES)('%s catalogue', (language) => {
  const texts = getTexts(language);

  test('has no empty text except time.separator', () => {
    const emptyKeys = Object.keys(texts).filter(
      (key) => key !== 'time.separator' && texts[key].trim() === '',
    );

    expect(emptyKeys).toEqual([]);
  });

  test('gives different labels to controls on the same screen', () => {
    const duplicateLabelKeys = SAME_SCREEN_LABEL_KEYS.filter(
      ([firstKey, secondKey]) => texts[firstKey] === texts[secondKey],
    );

    expect(duplicateLabelKeys).toEqual([]);
  });
});
