import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recipeRepository } from '@/entities/recipe';
import { trackEvent } from '@/entities/usage';
import { openEditor } from '@/features/draft-editing';
import {
  Column,
  ConfirmDialog,
  type Disclosure,
  ListRow,
  Sheet,
  showErrorToast,
  useDisclosure,
} from '@/shared/kit';

import { shareRecipe } from './share-recipe';

interface RecipeActionsSheetProps {
  recipe: Recipe;
  /** The servings to share the recipe at. */
  servings?: number;
  disclosure: Disclosure;
}

export function RecipeActionsSheet({
  recipe,
  servings = recipe.servings,
  disclosure,
}: RecipeActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteDialog = useDisclosure();

  const confirmation = recipe.originalId
    ? {
        title: t('editor.discardTitle'),
        message: t('editor.discardEditMessage'),
        confirmLabel: t('editor.discardConfirm'),
      }
    : {
        title: t('recipe.deleteTitle'),
        message: t('recipe.deleteMessage', { title: recipe.title }),
        confirmLabel: t('recipe.deleteConfirm'),
      };

  function runAction(action: () => void): void {
    disclosure.close();
    action();
  }

  function deleteRecipe(): void {
    recipeRepository.deleteRecipe(recipe.id).catch(showErrorToast);
    trackEvent('recipe_deleted');
  }

  return (
    <>
      <Sheet title={recipe.title} disclosure={disclosure}>
        <Column>
          <ListRow
            icon="sparkles-outline"
            label={t('recipe.edit')}
            onPress={() => openEditor(recipe.id)}
          />
          <ListRow
            icon="share-outline"
            label={t('recipe.share')}
            onPress={() => runAction(() => shareRecipe(recipe, servings))}
          />
          <ListRow
            icon="trash-outline"
            color="danger"
            label={t('common.delete')}
            onPress={() => runAction(deleteDialog.open)}
          />
        </Column>
      </Sheet>
      <ConfirmDialog disclosure={deleteDialog} {...confirmation} onConfirm={deleteRecipe} />
    </>
  );
}
