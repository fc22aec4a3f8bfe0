import { redirectSystemPath } from '@/app/+native-intent';
import { type AppLink, buildAppLink, getAppLinkRoute, parseAppLink } from '@/shared/links/app-link';

const recipeId = '0b0e6f0c-5d0a-4a55-8a55-3f1f6f0d9c11';

describe('parseAppLink', () => {
  test.each<AppLink>([
    { screen: 'home' },
    { screen: 'describe' },
    { screen: 'describe', text: 'mac & cheese, 100% + more? #1' },
    { screen: 'ingredients', text: '卵、ほうれん草\nfeta 🧀' },
    { screen: 'import', text: 'Look! https://www.instagram.com/reel/C/?igsh=x==&a=b' },
    { screen: 'search', text: 'crème' },
    { screen: 'recipe', recipeId },
    { screen: 'cook', recipeId },
    { screen: 'cook', recipeId, stepId: 'step-2' },
  ])('reverses buildAppLink for %j', (link) => {
    expect(parseAppLink(buildAppLink(link))).toEqual(link);
  });

  test.each([
    'tamarindo:///describe',
    'tamarindo://describe/',
    'TAMARINDO://Describe',
    ' tamarindo://describe#top\n',
    'tamarindo://describe?text=%20&unknown=1',
    'tamarindo://open?feature=describe',
  ])('reads %j as Describe', (url) => {
    expect(parseAppLink(url)).toEqual({ screen: 'describe' });
  });

  test('accepts an unescaped url parameter for an import', () => {
    const text = 'https://www.instagram.com/reel/C/?igsh=x';
    expect(parseAppLink(`tamarindo://import?url=${text}`)).toEqual({ screen: 'import', text });
  });

  test('keeps a percent sign that starts no escape', () => {
    expect(parseAppLink('tamarindo://search?text=70%')).toEqual({ screen: 'search', text: '70%' });
  });

  test('truncates oversized text', () => {
    expect(parseAppLink(`tamarindo://search?text=${'a'.repeat(50_000)}`)).toEqual({
      screen: 'search',
      text: 'a'.repeat(10_000),
    });
  });

  test.each([
    '',
    'not a url',
    'https://example.org/describe',
    'tamarindo://delete/all',
    'tamarindo://recipe',
    'tamarindo://recipe/../settings',
    `tamarindo://recipe/${recipeId}/delete`,
    'tamarindo://open?feature=shopping%20list',
  ])('gives home for %j', (url) => {
    expect(parseAppLink(url)).toEqual({ screen: 'home' });
  });
});

describe('getAppLinkRoute', () => {
  test.each<[AppLink, string, object]>([
    [{ screen: 'home' }, '/', {}],
    [{ screen: 'search', text: 'soup' }, '/', { search: 'soup' }],
    [{ screen: 'import' }, '/import', {}],
    [{ screen: 'describe', text: 'soup' }, '/describe', { text: 'soup' }],
    [{ screen: 'recipe', recipeId }, '/recipe/[id]', { id: recipeId }],
    [
      { screen: 'cook', recipeId, stepId: 'step-2' },
      '/cook/[id]',
      { id: recipeId, stepId: 'step-2' },
    ],
  ])('maps %j to %s', (link, pathname, params) => {
    expect(getAppLinkRoute(link)).toStrictEqual({ pathname, params });
  });
});

describe('redirectSystemPath', () => {
  const path = 'tamarindo://describe';

  test('starts the router at the root on a cold start', () => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });

  test('does not navigate in a running app', () => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });
});
