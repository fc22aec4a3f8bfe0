import type { TFunction } from 'i18next';

import { buildSchemaOrgRecipe, getRecipes } from '@/entities/recipe';
import { trackEvent } from '@/entities/usage';
import { getDeviceServices } from '@/modules/device-services';
import { showErrorToast, showToast } from '@/shared/kit';

export function exportRecipes(t: TFunction): void {
  const recipes = getRecipes().map((recipe) => buildSchemaOrgRecipe(recipe, t));
  if (recipes.length === 0) return showToast(t('cookbook.empty.all.title'));

  trackEvent('recipes_exported');
  getDeviceServices()
    .shareSheet.shareFile({
      name: 'tamarindo-recipes.json',
      mimeType: 'application/json',
      content: JSON.stringify(recipes, null, 2),
    })
    .catch(showErrorToast);
}
