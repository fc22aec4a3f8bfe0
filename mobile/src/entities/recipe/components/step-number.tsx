import type { ReactNode } from 'react';

import { useFontScale } from '@/shared/design';
import { Card, Text } from '@/shared/kit';

const BADGE_SIZE = 28;
const MAX_BADGE_SCALE = 1.5;

export function StepNumber({ value }: { value: number }): ReactNode {
  const size = BADGE_SIZE * Math.min(useFontScale(), MAX_BADGE_SCALE);
  return (
    <Card
      color="accent"
      radius="full"
      padding="xs"
      align="center"
      justify="center"
      style={{ minWidth: size, minHeight: size }}
    >
      <Text variant="caption" color="onAccent" bold maxFontSizeMultiplier={MAX_BADGE_SCALE}>
        {value}
      </Text>
    </Card>
  );
}
