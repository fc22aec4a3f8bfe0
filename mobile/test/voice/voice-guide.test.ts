import { getVoiceGuide } from '@/shared/voice';

const CREATE_ACTIONS = ['startRecipe', 'useIngredients', 'importLink'];

function listActions(...args: Parameters<typeof getVoiceGuide>) {
  return getVoiceGuide(...args).phrases.map(({ action }) => action);
}

describe('iOS', () => {
  test('lists "Open Tamarindo" and then one phrase for each action', () => {
    const { phrases } = getVoiceGuide('ios', 'en', { recipeTitle: 'Sunday ragù' });
    expect(phrases.map(({ text }) => text)).toEqual([
      'Open Tamarindo',
      'Start a recipe in Tamarindo',
      'Describe a dish in Tamarindo',
      'Use my ingredients in Tamarindo',
      'Import a link in Tamarindo',
      'Search Tamarindo',
      'Open Sunday ragù in Tamarindo',
      'Cook Sunday ragù with Tamarindo',
    ]);
  });

  test('leaves out the recipe phrases without a recipe title', () => {
    expect(listActions('ios', 'de')).toEqual([
      'open',
      'startRecipe',
      'describeDish',
      'useIngredients',
      'importLink',
      'search',
    ]);
  });

  test('inserts a recipe title literally', () => {
    const { phrases } = getVoiceGuide('ios', 'en', { recipeTitle: '$& {app}' });
    expect(phrases.at(-1).text).toBe('Cook $& {app} with Tamarindo');
  });

  test('lists the other names', () => {
    expect(getVoiceGuide('ios', 'en').otherNames).toEqual([
      'Tamarind',
      'Tamarindo Recipes',
      'Tamarindo Kitchen',
    ]);
  });
});

describe('Android', () => {
  test.each([
    ['en', ['open', ...CREATE_ACTIONS, 'search']],
    ['pt', ['open', ...CREATE_ACTIONS, 'search']],
    ['es', ['open', ...CREATE_ACTIONS]],
    ['de', ['open']],
  ] as const)('promises only what App Actions cover in %s', (language, expected) => {
    expect(listActions('android', language, { hasAppActions: true, recipeTitle: 'Soup' })).toEqual(
      expected,
    );
  });

  test('promises only opening the app in a build without App Actions', () => {
    expect(listActions('android', 'en', { hasAppActions: false })).toEqual(['open']);
  });

  test('calls the app by its launcher label alone', () => {
    expect(getVoiceGuide('android', 'ja')).toMatchObject({
      otherNames: [],
      phrases: [{ text: 'タマリンドを開いて' }],
    });
  });
});
