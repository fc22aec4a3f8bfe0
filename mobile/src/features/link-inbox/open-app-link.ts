import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { type AppLink, getAppLinkRoute } from '@/shared/links/app-link';

/** Closes every screen above My Recipes. A new `visitId` resets its tab and search to `params`. */
export function openMyRecipes(params: Record<string, string> = {}): void {
  router.dismissTo({ pathname: '/', params: { ...params, visitId: randomUUID() } });
}

/** Opens the link's screen directly above My Recipes, which is where Back then leads. */
export function openAppLink(link: AppLink): void {
  const route = getAppLinkRoute(link);
  if (route.pathname === '/') {
    openMyRecipes(link.screen === 'search' && !link.text ? { focus: 'search' } : route.params);
  } else {
    router.dismissTo('/');
    router.push(route);
  }
}
