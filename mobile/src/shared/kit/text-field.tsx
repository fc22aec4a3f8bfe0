import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../design/theme';
import { RADIUS, SPACE } from '../design/tokens';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../design/typography';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
  footer?: ReactNode;
  /** Takes the free space of a row. */
  fill?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  icon,
  trailing,
  footer,
  fill,
  boxStyle,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, fontFaces } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Column gap="sm" fill={fill}>
      {!hideLabel && (
        <Text variant="label" bold>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { borderColor: colors.line },
          boxStyle,
          isFocused && { borderColor: colors.accent },
          Boolean(error) && { borderColor: colors.danger },
        ]}
      >
        <Row gap="sm">
          {icon && <Icon name={icon} size={18} color="muted" />}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...props}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, fontFaces.regular, { color: colors.text }, style]}
          />
          {trailing}
        </Row>
        {footer}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: 14,
    paddingRight: 6,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderCurve: 'continuous',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACE.md,
    paddingLeft: 0,
    paddingRight: SPACE.sm,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
