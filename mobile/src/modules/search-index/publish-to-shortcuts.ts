import { getDeviceLanguage } from '@/shared/i18n/device-locale';
import { buildAppLink } from '@/shared/links/app-link';
import { VOICE_CATALOGUE } from '@/shared/voice';

import { getRecipeShortcutsModule, type RecipeShortcut } from '../../../modules/tamarindo-system';
import type { IndexChange } from './index-change';
import type { SearchEntry } from './search-index';

function createShortcut({ recipeId, title }: SearchEntry): RecipeShortcut {
  return { id: recipeId, title, url: buildAppLink({ screen: 'recipe', recipeId }) };
}

/** The launcher shows this message, so it follows the device's language rather than the app's. */
function getUnavailableMessage(): string {
  return VOICE_CATALOGUE[getDeviceLanguage()].recipeUnavailable;
}

function assertAccepted(isAccepted: boolean): void {
  if (!isAccepted) throw new Error('ShortcutManager rate-limited the update');
}

/** A shortcut that the user pinned to the home screen outlives its dynamic shortcut. */
async function updatePinnedShortcuts({ upserted, removedIds }: IndexChange): Promise<void> {
  const shortcuts = getRecipeShortcutsModule();
  const pinnedIds = new Set(await shortcuts.getPinnedIds());

  const staleIds = removedIds.filter((id) => pinnedIds.has(id));
  if (staleIds.length > 0) await shortcuts.disableShortcuts(staleIds, getUnavailableMessage());

  const changed = upserted.filter(({ recipeId }) => pinnedIds.has(recipeId)).map(createShortcut);
  if (changed.length > 0) assertAccepted(await shortcuts.updatePinnedShortcuts(changed));
}

/** Publishes as many of the most recently updated recipes as the device has dynamic shortcuts for. */
export async function publishToShortcuts(change: IndexChange): Promise<void> {
  await updatePinnedShortcuts(change);
  const shortcuts = getRecipeShortcutsModule();
  const capacity = await shortcuts.getCapacity();
  assertAccepted(
    await shortcuts.setShortcuts(change.entries.slice(0, capacity).map(createShortcut)),
  );
}
