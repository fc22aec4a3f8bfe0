import { parseInstagramLink, type Recipe } from '@tamarindo/core';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeCover, useRecipes } from '@/entities/recipe';
import { openRecipe } from '@/features/draft-editing';
import { RADIUS } from '@/shared/design';
import { Button, Card, Column, Row, Text } from '@/shared/kit';

function isFromPost({ sourceUrl, originalId }: Recipe, postCode: string): boolean {
  if (!sourceUrl || originalId) return false;
  const link = parseInstagramLink(sourceUrl);
  return link.isValid && link.postCode === postCode;
}

export function useImportedRecipe(postCode: string | null): Recipe | undefined {
  const recipes = useRecipes();
  return useMemo(
    () => (postCode ? recipes.find((recipe) => isFromPost(recipe, postCode)) : undefined),
    [recipes, postCode],
  );
}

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
