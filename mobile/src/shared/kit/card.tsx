import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../design/palettes';
import { useTheme } from '../design/theme';
import { RADIUS, type RadiusName, SPACE, type SpaceName } from '../design/tokens';
import { Column, type ColumnProps } from './layout';

interface CardProps extends ColumnProps {
  color?: ColorName;
  padding?: SpaceName;
  radius?: RadiusName;
}

export function Card({
  color = 'panel',
  padding = 'md',
  radius = 'card',
  style,
  ...props
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors[color],
    padding: SPACE[padding],
    borderRadius: RADIUS[radius],
    borderCurve: 'continuous',
  } as const;
  return <Column {...props} style={StyleSheet.flatten([surface, style])} />;
}
