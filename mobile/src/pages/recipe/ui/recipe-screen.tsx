import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRequiredRecipe } from '@/entities/recipe';

import { RecipeDetail } from '../components/recipe-detail';

export function RecipeScreen(): ReactNode {
  const recipe = useRequiredRecipe(useLocalSearchParams<{ id: string }>().id);
  // The key resets the chosen servings when an edit changes the recipe's own.
  return recipe && <RecipeDetail key={`${recipe.id}/${recipe.servings}`} recipe={recipe} />;
}
