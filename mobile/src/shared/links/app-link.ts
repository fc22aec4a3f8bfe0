export const APP_SCHEME = 'tamarindo';

const TEXT_SCREENS = ['describe', 'ingredients', 'import', 'search'] as const;

/** Bounds what another app can put in the inbox. Each screen applies its own, lower limit. */
const MAX_TEXT_LENGTH = 10_000;

/** Captures the screen, an optional id and the query. `Linking.createURL` emits three slashes. */
const LINK_PATTERN = new RegExp(
  `^${APP_SCHEME}:/*([a-z]+)(?:/([\\w-]{1,64}))?/?(?:\\?([^#]*))?(?:#|$)`,
  'i',
);

export type AppLink =
  | { screen: 'home' }
  | { screen: (typeof TEXT_SCREENS)[number]; text?: string }
  | { screen: 'recipe'; recipeId: string }
  | { screen: 'cook'; recipeId: string; stepId?: string };

interface AppLinkRoute {
  pathname: string;
  params: Record<string, string>;
}

function omitEmptyValues(params: Record<string, string | undefined>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(params).filter((entry): entry is [string, string] => Boolean(entry[1])),
  );
}

function formatUrl(path: string, params: Record<string, string | undefined> = {}): string {
  const query = new URLSearchParams(omitEmptyValues(params)).toString();
  return `${APP_SCHEME}://${path}${query ? `?${query}` : ''}`;
}

function readParam(params: URLSearchParams, name: string): string | undefined {
  return params.get(name)?.trim().slice(0, MAX_TEXT_LENGTH) || undefined;
}

export function buildAppLink(link: AppLink): string {
  switch (link.screen) {
    case 'home':
      return formatUrl('');
    case 'recipe':
      return formatUrl(`recipe/${link.recipeId}`);
    case 'cook':
      return formatUrl(`cook/${link.recipeId}`, { stepId: link.stepId });
    default:
      return formatUrl(link.screen, { text: link.text });
  }
}

/** Never throws: a URL that is malformed or names no screen gives the home link. */
export function parseAppLink(url: string): AppLink {
  const [, host, recipeId, query] = LINK_PATTERN.exec(url.trim()) ?? [];
  const params = new URLSearchParams(query ?? '');
  // Google Assistant names the screen in a parameter: tamarindo://open?feature=describe.
  const screen = (host === 'open' ? readParam(params, 'feature') : host)?.toLowerCase();

  if (recipeId) {
    if (screen === 'recipe') return { screen, recipeId };
    if (screen === 'cook') return { screen, recipeId, stepId: readParam(params, 'stepId') };
    return { screen: 'home' };
  }
  if (screen === 'import') {
    return { screen, text: readParam(params, 'text') ?? readParam(params, 'url') };
  }
  const textScreen = TEXT_SCREENS.find((candidate) => candidate === screen);
  return textScreen ? { screen: textScreen, text: readParam(params, 'text') } : { screen: 'home' };
}

/** Returns the expo-router destination of a link. Search is the home screen with its field filled. */
export function getAppLinkRoute(link: AppLink): AppLinkRoute {
  switch (link.screen) {
    case 'home':
      return { pathname: '/', params: {} };
    case 'search':
      return { pathname: '/', params: omitEmptyValues({ search: link.text }) };
    case 'recipe':
      return { pathname: '/recipe/[id]', params: { id: link.recipeId } };
    case 'cook':
      return {
        pathname: '/cook/[id]',
        params: omitEmptyValues({ id: link.recipeId, stepId: link.stepId }),
      };
    default:
      return { pathname: `/${link.screen}`, params: omitEmptyValues({ text: link.text }) };
  }
}
