import { type Cover, DISH_ART, INGREDIENT_ART, type Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Picture } from '@/entities/picture';
import { ArtPlate, type ArtScene } from '@/shared/art';

interface RecipeCoverProps {
  recipe: Pick<Recipe, 'imageUrl' | 'cover'>;
  /** Whether buttons float over the top corners. */
  hasToolbar?: boolean;
  style: StyleProp<ViewStyle>;
}

/** The colour follows from the pictures, so a recipe looks the same on every phone. */
function buildScene({ dish, ingredients }: Cover): ArtScene {
  const colorIndex = ingredients.reduce(
    (sum, name) => sum + INGREDIENT_ART.indexOf(name),
    DISH_ART.indexOf(dish),
  );
  return { main: dish, accents: ingredients, colorIndex };
}

/** The recipe's photo, or its illustrated cover. */
export function RecipeCover({ recipe, hasToolbar, style }: RecipeCoverProps): ReactNode {
  const illustration = (
    <ArtPlate
      scene={buildScene(recipe.cover)}
      hasToolbar={hasToolbar}
      style={StyleSheet.absoluteFill}
    />
  );
  return <Picture imageUrl={recipe.imageUrl} fallback={illustration} style={style} />;
}
