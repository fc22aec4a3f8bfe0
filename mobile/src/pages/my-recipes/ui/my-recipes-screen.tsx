import type { Recipe } from '@tamarindo/core';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { Column, useDisclosure, useLayoutSize } from '@/shared/kit';
import { CreateSheet } from '@/widgets/creation';
import { RecipeActionsSheet } from '@/widgets/recipe-actions';

import { CookbookList } from '../components/cookbook-list';
import { CreateButton } from '../components/create-button';

export function MyRecipesScreen(): ReactNode {
  const { visitId } = useLocalSearchParams<{ visitId?: string }>();
  const { width, onLayout } = useLayoutSize();
  const createSheet = useDisclosure();
  const actionsSheet = useDisclosure();
  const [selectedRecipe, setSelectedRecipe] = useState<Recipe | null>(null);

  const { open: openActionsSheet } = actionsSheet;
  const showActions = useCallback(
    (recipe: Recipe) => {
      setSelectedRecipe(recipe);
      openActionsSheet();
    },
    [openActionsSheet],
  );

  return (
    <Column fill onLayout={onLayout}>
      {width > 0 && <CookbookList key={visitId} width={width} onShowActions={showActions} />}
      <CreateButton onPress={createSheet.open} />
      <CreateSheet disclosure={createSheet} />
      {selectedRecipe && <RecipeActionsSheet recipe={selectedRecipe} disclosure={actionsSheet} />}
    </Column>
  );
}
