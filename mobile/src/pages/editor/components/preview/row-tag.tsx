import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, MAX_BAR_FONT_SCALE, SPACE } from '@/shared/design';
import { Card, Icon, type IconName, Text } from '@/shared/kit';

interface RowTagProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  background?: ColorName;
}

export function RowTag({
  icon,
  label,
  color = 'muted',
  background = 'page',
}: RowTagProps): ReactNode {
  return (
    <Card color={background} radius="field" gap="xs" align="center" style={styles.tag}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="footnote" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
});
