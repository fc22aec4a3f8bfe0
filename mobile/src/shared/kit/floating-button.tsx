import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../design/theme';
import { RADIUS, SPACE } from '../design/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  /** Keeps the label for screen readers only. */
  iconOnly?: boolean;
  onPress: () => void;
}

export function FloatingButton({ icon, label, iconOnly, onPress }: FloatingButtonProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        !iconOnly && styles.labelled,
        {
          right: insets.right + SPACE.lg,
          bottom: insets.bottom + SPACE.xl,
          backgroundColor: colors.accent,
          boxShadow: `0 4px 12px ${colors.shadow}`,
        },
      ]}
    >
      <Icon name={icon} color="onAccent" size={iconOnly ? 30 : 20} />
      {!iconOnly && (
        <Text variant="button" color="onAccent">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    minWidth: 60,
    maxWidth: '90%',
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  labelled: { minHeight: 52, gap: SPACE.sm, paddingHorizontal: SPACE.xl },
});
