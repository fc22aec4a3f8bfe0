import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE, type SpaceName } from '../design/tokens';

export interface ColumnProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's free space. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: ColumnProps): ReactNode {
  const layout = { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fill && { flex: 1 }, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** The gap between wrapped lines. Pills need none, as their touch targets already space them. */
  lineGap?: SpaceName;
}

export function Row({ align = 'center', wrap, lineGap, style, ...props }: RowProps): ReactNode {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    rowGap: lineGap ? SPACE[lineGap] : 0,
  };
  return <Column {...props} align={align} style={[layout, style]} />;
}
