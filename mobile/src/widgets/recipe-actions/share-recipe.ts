import type { Recipe } from '@tamarindo/core';
import { t } from 'i18next';

import { formatRecipeAsText } from '@/entities/recipe';
import { getDeviceServices } from '@/modules/device-services';
import { showErrorToast } from '@/shared/kit';

export function shareRecipe(recipe: Recipe, servings: number): void {
  getDeviceServices()
    .shareSheet.shareText(formatRecipeAsText(recipe, servings, t))
    .catch(showErrorToast);
}
