import { LIMITS } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS, useTheme } from '@/shared/design';
import { IconButton, Row, Text, useChangeAnnouncement } from '@/shared/kit';

interface ServingsStepperProps {
  servings: number;
  minServings?: number;
  /** Replaces the "4 servings" text. */
  valueText?: string;
  onChange: (servings: number) => void;
}

export function ServingsStepper({
  servings,
  minServings = LIMITS.minServings,
  valueText,
  onChange,
}: ServingsStepperProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = valueText ?? t('recipe.servings', { count: servings });
  useChangeAnnouncement(text);
  return (
    <Row style={{ backgroundColor: colors.panel, borderRadius: RADIUS.full, maxWidth: '100%' }}>
      <IconButton
        icon="remove"
        iconSize={18}
        label={t('recipe.fewerServings')}
        disabled={servings <= minServings}
        onPress={() => onChange(servings - 1)}
      />
      <Text bold style={{ fontVariant: ['tabular-nums'] }}>
        {text}
      </Text>
      <IconButton
        icon="add"
        iconSize={18}
        label={t('recipe.moreServings')}
        disabled={servings >= LIMITS.maxServings}
        onPress={() => onChange(servings + 1)}
      />
    </Row>
  );
}
