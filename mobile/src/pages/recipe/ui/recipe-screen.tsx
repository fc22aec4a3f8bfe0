import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipeSkeleton, useRequiredRecipe } from '@/entities/recipe';

import { RecipeDetail } from '../components/recipe-detail';

export function RecipeScreen(): ReactNode {
  const recipe = useRequiredRecipe(useLocalSearchParams<{ id: string }>().id);
  return recipe ? <RecipeDetail key={recipe.id} recipe={recipe} /> : <RecipeSkeleton />;
}
