import { diffSteps, type RecipeContent, type Step } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';

import { StepAmounts, StepLayout } from '@/entities/recipe';
import { formatDuration } from '@/shared/i18n';
import { Row, Text } from '@/shared/kit';

import { ChangeTag, getChangeTextProps, PreviewRow } from './preview-row';
import { RowTag } from './row-tag';

interface StepRowsProps {
  content: RecipeContent;
  previousSteps: Step[];
  onEdit: (step: Step) => void;
  onFirstChangeLayout: (event: LayoutChangeEvent) => void;
}

export function StepRows({
  content,
  previousSteps,
  onEdit,
  onFirstChangeLayout,
}: StepRowsProps): ReactNode {
  const { t } = useTranslation();
  const diffs = diffSteps(previousSteps, content.steps);
  const firstChangeIndex = diffs.findIndex(({ change }) => change !== null);
  return diffs.map(({ row: step, change }, index) => (
    <PreviewRow
      key={step.id}
      change={change}
      onEdit={() => onEdit(step)}
      onLayout={index === firstChangeIndex ? onFirstChangeLayout : undefined}
    >
      <StepLayout
        stepNumber={change === 'removed' ? null : content.steps.indexOf(step) + 1}
        imageUrl={step.imageUrl}
      >
        <Text {...getChangeTextProps(change)}>{step.text}</Text>
        {change !== 'removed' && <StepAmounts step={step} ingredients={content.ingredients} />}
        <Row gap="xs" wrap>
          {step.durationSec !== null && (
            <RowTag
              icon="timer-outline"
              color="accent"
              background="tint"
              label={formatDuration(step.durationSec, t)}
            />
          )}
          {change && <ChangeTag change={change} />}
        </Row>
      </StepLayout>
    </PreviewRow>
  ));
}
