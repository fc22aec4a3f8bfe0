import { LANGUAGES } from '@tamarindo/core';

import { listAppNames, MAX_SPOKEN_RECIPE_COUNT, VOICE_CATALOGUE } from '@/shared/voice';

const IOS_PHRASE_LIMIT = 1000;

function listPlaceholders(phrase: string) {
  return phrase.match(/\{\w+\}/g)?.sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const phrases = Object.values(VOICE_CATALOGUE[language].phrases).flat();

  test('has four different names', () => {
    expect(new Set(listAppNames(language)).size).toBe(4);
  });

  test('uses one of its names as the Android label', () => {
    expect(listAppNames(language)).toContain(VOICE_CATALOGUE[language].androidLabel);
  });

  test('has no phrase twice', () => {
    expect(new Set(phrases).size).toBe(phrases.length);
  });

  test('names the app in every phrase', () => {
    expect(phrases.filter((phrase) => !phrase.includes('{app}'))).toEqual([]);
  });

  test('stays within the iOS phrase limit with a full cookbook', () => {
    const phraseCountPerName = phrases.reduce(
      (sum, phrase) => sum + (phrase.includes('{recipe}') ? MAX_SPOKEN_RECIPE_COUNT : 1),
      0,
    );
    expect(phraseCountPerName * listAppNames(language).length).toBeLessThanOrEqual(
      IOS_PHRASE_LIMIT,
    );
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s translation', (language) => {
  const phrases = Object.values(VOICE_CATALOGUE[language].phrases).flat();
  const englishPhrases = Object.values(VOICE_CATALOGUE.en.phrases).flat();

  test('keeps the placeholders of each English phrase', () => {
    expect(phrases.map(listPlaceholders)).toEqual(englishPhrases.map(listPlaceholders));
  });

  test('leaves no phrase in English', () => {
    expect(phrases.filter((phrase) => englishPhrases.includes(phrase))).toEqual([]);
  });
});

test.each([
  ['ja', /^\p{Script=Katakana}+$/u],
  ['ko', /^\p{Script=Hangul}+$/u],
  ['zh', /^\p{Script=Han}+$/u],
] as const)('%s has the name in its own script', (language, script) => {
  expect(listAppNames(language)).toContainEqual(expect.stringMatching(script));
});

test.each(['openRecipe', 'cookRecipe'] as const)(
  '%s has a phrase that works before any recipe name is known',
  (action) => {
    expect(VOICE_CATALOGUE.en.phrases[action]).toContainEqual(
      expect.not.stringContaining('{recipe}'),
    );
  },
);

test.each(['en', 'es', 'pt'] as const)(
  'each App Actions example in %s names its feature',
  (language) => {
    const { featureNames, examples } = VOICE_CATALOGUE[language].appActions;
    const unnamedFeatures = Object.entries(featureNames).filter(
      ([action, names]) => !names.some((name) => examples[action].includes(name)),
    );
    expect(unnamedFeatures).toEqual([]);
  },
);
