import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { getAppLinkRoute, parseAppLink } from '@/shared/links/app-link';

import { findElements, listAttributes } from '../support/android-files.ts';
import { MOBILE_DIRECTORY } from '../support/files.ts';
import { listSwiftStrings } from '../support/syntax-tree.ts';

function resolveRoute(url: string) {
  return getAppLinkRoute(parseAppLink(url));
}

function hasRouteFile({ pathname }: { pathname: string }) {
  return existsSync(
    path.join(MOBILE_DIRECTORY, 'src/app/(app)', `${pathname === '/' ? 'index' : pathname}.tsx`),
  );
}

function expandUrlTemplate(template: string, value: string) {
  return template.replace(/\{\?(\w+)\}/, `?$1=${value}`);
}

export function defineLinkTests(iosDirectory: string, androidDirectory: string) {
  function listShortcutAttributes(tagName: string, attributeName: string) {
    const [root] = findElements(
      path.join(androidDirectory, 'app/src/main/res/xml/shortcuts.xml'),
      'shortcuts',
    );
    return listAttributes(root, tagName, attributeName).filter(Boolean);
  }

  function findUrlTemplate(queryKey: string) {
    return listShortcutAttributes('url-template', 'android:value').find((template) =>
      template.includes(`{?${queryKey}}`),
    );
  }

  function listIntentUrls() {
    return listSwiftStrings(path.join(iosDirectory, 'Tamarindo/AppIntents/Intents.swift'))
      .filter((text) => text.includes('://'))
      .map((text) => text.replace(/\\\(.*\)/, 'value'));
  }

  test('each App Intent opens its screen with its parameter', () => {
    expect(listIntentUrls().map(resolveRoute)).toEqual([
      { pathname: '/describe', params: {} },
      { pathname: '/describe', params: { text: 'value' } },
      { pathname: '/ingredients', params: { text: 'value' } },
      { pathname: '/import', params: { text: 'value' } },
      { pathname: '/', params: { search: 'value' } },
      { pathname: '/recipe/[id]', params: { id: 'value' } },
      { pathname: '/cook/[id]', params: { id: 'value' } },
    ]);
  });

  test('the launcher shortcuts open the three ways to create', () => {
    const routes = listShortcutAttributes('intent', 'android:data').map(resolveRoute);
    expect(routes.map(({ pathname }) => pathname)).toEqual([
      '/describe',
      '/import',
      '/ingredients',
    ]);
  });

  test('an App Actions feature opens the same screen as its launcher shortcut', () => {
    const featureUrls = listShortcutAttributes('shortcut', 'android:shortcutId').map((shortcutId) =>
      expandUrlTemplate(findUrlTemplate('feature'), shortcutId),
    );
    expect(featureUrls.map(resolveRoute)).toEqual(
      listShortcutAttributes('intent', 'android:data').map(resolveRoute),
    );
  });

  test('an App Actions search fills the search field', () => {
    expect(resolveRoute(expandUrlTemplate(findUrlTemplate('text'), 'lemon%20cake'))).toEqual({
      pathname: '/',
      params: { search: 'lemon cake' },
    });
  });

  test('every link resolves to a route file', () => {
    const urls = [
      ...listIntentUrls(),
      ...listShortcutAttributes('intent', 'android:data'),
      ...listShortcutAttributes('url-template', 'android:value').map((template) =>
        expandUrlTemplate(template, 'value'),
      ),
    ];
    expect(urls.filter((url) => !hasRouteFile(resolveRoute(url)))).toEqual([]);
  });
}
