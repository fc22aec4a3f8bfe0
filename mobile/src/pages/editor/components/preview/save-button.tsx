import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateCookingProgress } from '@/entities/cooking';
import { trackEvent } from '@/entities/usage';
import type { OpenDraft } from '@/features/draft-editing';
import { Button, ConfirmDialog, useDisclosure } from '@/shared/kit';

export function SaveButton({
  openDraft,
  disabled,
}: {
  openDraft: OpenDraft;
  disabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const replaceDialog = useDisclosure();

  function saveDraft(): void {
    const recipeId = openDraft.save();
    trackEvent('recipe_saved');
    updateCookingProgress(recipeId, { servings: null });
    // Returns to the recipe's screen if the Editor was opened from it, else replaces the Editor.
    router.dismissTo({ pathname: '/recipe/[id]', params: { id: recipeId } });
  }

  return (
    <>
      <Button
        compact
        label={t('editor.save')}
        disabled={disabled}
        onPress={() => (openDraft.isOutdated ? replaceDialog.open() : saveDraft())}
      />
      <ConfirmDialog
        disclosure={replaceDialog}
        title={t('editor.replaceTitle')}
        message={t('editor.replaceMessage')}
        confirmLabel={t('editor.replaceConfirm')}
        onConfirm={saveDraft}
      />
    </>
  );
}
