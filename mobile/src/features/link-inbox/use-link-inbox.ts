import { parseInstagramLink } from '@tamarindo/core';
import { onlineManager } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { addWaitingShare } from '@/entities/import';
import { findImportedRecipe, getRecipes } from '@/entities/recipe';
import { trackEvent } from '@/entities/usage';
import { type AppLink, parseAppLink } from '@/shared/links/app-link';

import { linkInboxStore, takePendingUrls } from './link-inbox-store';
import { openAppLink, openMyRecipes } from './open-app-link';

/** Keeps a newly shared reel as a card in Drafts until its import starts. False for any other link. */
function keepSharedReel(link: AppLink): boolean {
  if (link.screen !== 'import') return false;
  const reel = parseInstagramLink(link.text ?? '');
  if (!reel.isValid || findImportedRecipe(getRecipes(), reel.url)) return false;
  addWaitingShare(reel.url);
  return true;
}

/** Only the latest link can have the screen, but no shared reel is dropped. */
function openPendingLinks(): void {
  const links = takePendingUrls().map(parseAppLink);
  const latestLink = links.pop();
  if (!latestLink) return;
  links.forEach(keepSharedReel);
  trackEvent('link_opened');

  const isWaitingReel = keepSharedReel(latestLink);
  if (isWaitingReel && !onlineManager.isOnline()) openMyRecipes({ tab: 'drafts' });
  else openAppLink(latestLink);
}

/** Acts on each pending link once, as soon as the signed-in screens can be navigated. */
export function useLinkInbox(): void {
  const pendingUrls = useStore(linkInboxStore, (state) => state.pendingUrls);
  const [routeGroup] = useSegments();
  useEffect(() => {
    if (routeGroup === '(app)' && pendingUrls.length > 0) openPendingLinks();
  }, [routeGroup, pendingUrls]);
}
