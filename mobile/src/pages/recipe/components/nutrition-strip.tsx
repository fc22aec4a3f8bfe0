import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, useTheme } from '@/shared/design';
import { formatDuration, joinFacts } from '@/shared/i18n';
import { Card, Column, Row, Text } from '@/shared/kit';

function Fact({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      align="center"
      style={styles.fact}
    >
      <Text variant="button">{value}</Text>
      <Text variant="footnote" color="muted">
        {label}
      </Text>
    </Column>
  );
}

export function NutritionStrip({
  recipe,
  servings,
}: {
  recipe: Recipe;
  servings: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { nutrition } = recipe;
  const formatMinutes = (minutes: number): string =>
    minutes > 0 ? formatDuration(minutes * 60, t) : '–';
  const formatGrams = (grams: number): string => t('units.g', { amount: Math.round(grams) });

  return (
    <Card gap="sm" style={styles.strip}>
      <Row wrap lineGap="sm" align="flex-start">
        <Fact label={t('recipe.facts.prep')} value={formatMinutes(recipe.prepMin)} />
        <Fact label={t('recipe.facts.cook')} value={formatMinutes(recipe.cookMin)} />
        <Fact label={t('recipe.facts.servings')} value={servings} />
        <Fact
          label={t('recipe.facts.difficulty')}
          value={t(`recipe.difficulties.${recipe.difficulty}`)}
        />
      </Row>
      {nutrition && (
        <>
          <View style={[styles.divider, { backgroundColor: colors.line }]} />
          <Row wrap lineGap="sm" align="flex-start">
            <Fact label={t('recipe.facts.kcal')} value={Math.round(nutrition.kcal)} />
            <Fact label={t('recipe.facts.protein')} value={formatGrams(nutrition.proteinG)} />
            <Fact label={t('recipe.facts.carbs')} value={formatGrams(nutrition.carbsG)} />
            <Fact label={t('recipe.facts.fat')} value={formatGrams(nutrition.fatG)} />
          </Row>
          <Text variant="footnote" color="muted" centered>
            {joinFacts(t('recipe.perServing'), nutrition.estimated && t('recipe.estimated'))}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE.xs },
  fact: { flexGrow: 1, minWidth: '22%', paddingHorizontal: 2 },
  divider: { height: 1, marginHorizontal: SPACE.sm },
});
