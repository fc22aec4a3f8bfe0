import type { Recipe } from '@tamarindo/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRecipeFacts, RecipeCover } from '@/entities/recipe';
import { openRecipe } from '@/features/draft-editing';
import { RADIUS, SPACE } from '@/shared/design';
import { Text, Touchable } from '@/shared/kit';

export const CARD_MARGIN = 6;

interface RecipeCardProps {
  recipe: Recipe;
  onShowActions: (recipe: Recipe) => void;
}

export const RecipeCard = memo(function RecipeCard({
  recipe,
  onShowActions,
}: RecipeCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityActions={[{ name: 'longpress', label: t('recipe.moreActions') }]}
      onAccessibilityAction={() => onShowActions(recipe)}
      onLongPress={() => onShowActions(recipe)}
      onPress={() => openRecipe(recipe)}
      style={styles.card}
    >
      <RecipeCover recipe={recipe} style={styles.cover} />
      <Text bold numberOfLines={2} style={styles.title}>
        {recipe.title}
      </Text>
      <Text variant="caption" color="muted">
        {formatRecipeFacts(recipe, t)}
      </Text>
      {recipe.originalId !== null && (
        <Text variant="caption" color="accent" bold>
          {t('editor.unsavedChanges')}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, marginHorizontal: CARD_MARGIN, marginBottom: SPACE.lg },
  cover: { aspectRatio: 1.3, marginBottom: SPACE.xs, borderRadius: RADIUS.card },
  title: { lineHeight: 20 },
});
