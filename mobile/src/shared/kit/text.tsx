import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../design/palettes';
import { useTheme } from '../design/theme';
import { getMaxFontScale, type TextVariant } from '../design/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** Takes the free space of a row. */
  fill?: boolean;
}

export function Text({
  variant = 'callout',
  color = 'text',
  bold,
  centered,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fontFaces, typeScale } = useTheme();
  const { face, fontSize, lineHeight, maxFontScale } = typeScale[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale ?? getMaxFontScale(fontSize)}
      {...props}
      style={[
        fontFaces[bold ? 'bold' : face],
        { fontSize, lineHeight, color: colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}
