import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeCover } from '@/entities/recipe';
import { openRecipe } from '@/features/draft-editing';
import { RADIUS } from '@/shared/design';
import { Button, Card, Column, Row, Text } from '@/shared/kit';

export function ExistingRecipeOffer({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card color="tint" gap="md">
      <Row gap="md">
        <RecipeCover
          recipe={recipe}
          style={{ width: 60, height: 60, borderRadius: RADIUS.field }}
        />
        <Column fill>
          <Text variant="caption" color="muted">
            {t('importing.alreadyImported')}
          </Text>
          <Text variant="subheading">{recipe.title}</Text>
        </Column>
      </Row>
      <Button compact label={t('importing.openExisting')} onPress={() => openRecipe(recipe)} />
    </Card>
  );
}
