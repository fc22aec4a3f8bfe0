import type { Recipe } from '@tamarindo/core';
import { router } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { updateCookingProgress, useCookingProgress } from '@/entities/cooking';
import { RecipeCover, ServingsStepper } from '@/entities/recipe';
import { trackEvent } from '@/entities/usage';
import { CENTERED_CONTENT, FLOATING_BUTTON_CLEARANCE, RADIUS, useTheme } from '@/shared/design';
import { Card, Column, FloatingButton, Row, Text } from '@/shared/kit';

import { IngredientTiles } from './ingredient-tiles';
import { NutritionStrip } from './nutrition-strip';
import { RecipeIntro } from './recipe-intro';
import { RecipeToolbar } from './recipe-toolbar';
import { StepList } from './step-list';

const COVER_HEIGHT_RATIO = 0.32;
/** The toolbar turns solid when less than this much of the cover is left. */
const TOOLBAR_HEIGHT = 90;

/** The stepper's value. It starts again from `defaultServings` when Cook Mode or an edit changes that. */
function useChosenServings(defaultServings: number): [number, (servings: number) => void] {
  const [choice, setChoice] = useState({ defaultServings, servings: defaultServings });
  if (choice.defaultServings !== defaultServings) {
    setChoice({ defaultServings, servings: defaultServings });
  }
  return [choice.servings, (servings) => setChoice({ defaultServings, servings })];
}

export function RecipeDetail({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const progress = useCookingProgress(recipe.id);
  const [servings, setServings] = useChosenServings(progress.servings ?? recipe.servings);
  const [isScrolled, setIsScrolled] = useState(false);
  // The steps start below the fold, so the first frame does not wait for them.
  const showsSteps = useDeferredValue(true, false) && recipe.steps.length > 0;
  const factor = servings / recipe.servings;

  function startCooking(): void {
    updateCookingProgress(recipe.id, { servings: factor === 1 ? null : servings });
    trackEvent('cooking_started');
    router.navigate({ pathname: '/cook/[id]', params: { id: recipe.id } });
  }

  return (
    <Column fill>
      <RecipeToolbar recipe={recipe} servings={servings} isSolid={isScrolled} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > coverHeight - TOOLBAR_HEIGHT)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
      >
        <RecipeCover hasToolbar recipe={recipe} style={{ height: insets.top + coverHeight }} />
        <Card color="page" radius="sheet" padding="xl" style={styles.sheet}>
          <Column gap="lg" style={CENTERED_CONTENT}>
            <RecipeIntro recipe={recipe} />
            <NutritionStrip recipe={recipe} servings={servings} />
            <Row gap="sm" lineGap="sm" justify="space-between" wrap>
              <Text role="heading" variant="heading">
                {t('recipe.ingredients')}
              </Text>
              <ServingsStepper servings={servings} onChange={setServings} />
            </Row>
            <IngredientTiles ingredients={recipe.ingredients} factor={factor} />
            {showsSteps && <StepList recipe={recipe} factor={factor} />}
          </Column>
        </Card>
      </ScrollView>
      <View style={[styles.statusBarScrim, { height: insets.top, backgroundColor: colors.page }]} />
      {recipe.steps.length > 0 && (
        <FloatingButton
          icon="flame"
          label={t(progress.stepId ? 'cooking.resume' : 'cooking.start')}
          onPress={startCooking}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sheet: { marginTop: -RADIUS.sheet },
  // Keeps the status bar readable on any cover.
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.6 },
});
