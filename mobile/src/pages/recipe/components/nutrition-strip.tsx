import type { Recipe } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, useIsNarrowScreen, useNeedsFewerColumns, useTheme } from '@/shared/design';
import { formatDurationParts, joinFacts } from '@/shared/i18n';
import { Card, Column, Row, Text } from '@/shared/kit';

/** A value of several parts, such as hours and minutes, wraps between them. */
function Fact({ label, value }: { label: string; value: string | number | string[] }): ReactNode {
  const hasTwoColumns = useNeedsFewerColumns();
  const paddingHorizontal = useIsNarrowScreen() ? SPACE.xs : SPACE.sm;
  const parts = [value].flat();
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${parts.join(' ')}`}
      style={{ width: hasTwoColumns ? '50%' : '25%' }}
    >
      <Row
        gap={hasTwoColumns ? 'sm' : 'xs'}
        justify="center"
        wrap
        style={parts.length > 1 && { paddingHorizontal }}
      >
        {parts.map((part) => (
          <Text key={part} variant="button" centered>
            {part}
          </Text>
        ))}
      </Row>
      <Text variant="footnote" color="muted" centered>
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
  const formatMinutes = (minutes: number): string[] =>
    minutes > 0 ? formatDurationParts(minutes * 60, t) : ['–'];
  const formatGrams = (grams: number): string => t('units.g', { amount: Math.round(grams) });

  return (
    <Card gap="sm" style={styles.strip}>
      <Row wrap lineGap="sm" align="flex-end">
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
          <Row wrap lineGap="sm" align="flex-end">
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
  strip: { paddingHorizontal: 0 },
  divider: { height: 1, marginHorizontal: SPACE.sm },
});
