import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../design/screen-size';
import { useTheme } from '../design/theme';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../design/tokens';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'panel', foreground: 'text' },
  page: { background: 'page', foreground: 'text' },
  tinted: { background: 'tint', foreground: 'accent' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  compact?: boolean;
  /** Shares the width of a `ButtonRow` with its siblings. */
  fill?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  tone = 'primary',
  compact,
  fill,
  isLoading,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const fillStyle = useIsLargeText() ? styles.contentWidth : styles.equalWidth;
  return (
    <Touchable
      aria-label={label}
      haptic={tone === 'primary' ? 'medium' : 'light'}
      {...props}
      disabled={props.disabled || isLoading}
      style={[
        styles.button,
        compact && styles.compact,
        fill && fillStyle,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? <Spinner color={foreground} /> : icon && <Icon name={icon} color={foreground} />}
      <Text variant="button" color={foreground} centered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side. With large text, those that do not fit move to the next line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm" lineGap="sm" align="stretch" wrap={useIsLargeText()}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  compact: { minHeight: TOUCH_TARGET_SIZE },
  equalWidth: { flex: 1, paddingHorizontal: SPACE.sm },
  contentWidth: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACE.md },
});
