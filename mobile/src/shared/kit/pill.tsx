import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../design/theme';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../design/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  outline: { background: 'page', border: 'line', foreground: 'text', isBold: false },
  muted: { background: 'panel', border: 'panel', foreground: 'text', isBold: false },
  plain: { background: 'page', border: 'page', foreground: 'muted', isBold: false },
  tinted: { background: 'tint', border: 'tint', foreground: 'accent', isBold: true },
  solid: { background: 'accent', border: 'accent', foreground: 'onAccent', isBold: true },
  success: { background: 'successTint', border: 'success', foreground: 'success', isBold: true },
} as const;

interface PillProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: keyof typeof TONES;
  /** Keeps the width steady while a countdown changes. */
  tabularDigits?: boolean;
}

export function Pill({
  label,
  icon,
  trailingIcon,
  tone = 'outline',
  tabularDigits,
  style,
  ...props
}: PillProps): ReactNode {
  const { colors } = useTheme();
  const { background, border, foreground, isBold } = TONES[tone];
  return (
    <Touchable aria-label={label} {...props} style={[styles.touchTarget, style]}>
      <View
        style={[styles.pill, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text
          variant="label"
          color={foreground}
          bold={isBold}
          style={tabularDigits && styles.tabular}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  tabular: { fontVariant: ['tabular-nums'] },
});
