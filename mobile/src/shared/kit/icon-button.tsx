import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../design/palettes';
import { useTheme } from '../design/theme';
import { RADIUS, TOUCH_TARGET_SIZE } from '../design/tokens';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  background?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  background,
  iconSize = 21,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
