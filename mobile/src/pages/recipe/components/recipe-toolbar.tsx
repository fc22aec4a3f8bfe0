import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/shared/design';
import { HeaderPanel, IconButton, navigateBack, Text, useDisclosure } from '@/shared/kit';
import { RecipeActionsSheet, shareRecipe } from '@/widgets/recipe-actions';
import { TimerPill } from '@/widgets/timers';

interface RecipeToolbarProps {
  recipe: Recipe;
  servings: number;
  /** False while the toolbar floats on the cover. */
  isSolid: boolean;
}

export function RecipeToolbar({ recipe, servings, isSolid }: RecipeToolbarProps): ReactNode {
  const { t } = useTranslation();
  const actionsSheet = useDisclosure();
  const buttonColors = isSolid
    ? ({ background: 'raised', color: 'text' } as const)
    : ({ background: 'scrim', color: 'onTile' } as const);
  return (
    <HeaderPanel style={[styles.toolbar, !isSolid && styles.floating]}>
      <IconButton
        {...buttonColors}
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigateBack}
      />
      <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} fill>
        {isSolid && recipe.title}
      </Text>
      <TimerPill />
      {!isSolid && (
        <IconButton
          {...buttonColors}
          icon="share-outline"
          label={t('recipe.share')}
          onPress={() => shareRecipe(recipe, servings)}
        />
      )}
      <IconButton
        {...buttonColors}
        icon="ellipsis-horizontal"
        label={t('recipe.moreActions')}
        onPress={actionsSheet.open}
      />
      <RecipeActionsSheet recipe={recipe} servings={servings} disclosure={actionsSheet} />
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  floating: { backgroundColor: 'transparent' },
});
