import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../design/palettes';
import { useTheme } from '../design/theme';
import { SPACE } from '../design/tokens';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends TouchableProps {
  label: string;
  icon?: IconName;
  value?: string;
  color?: ColorName;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
}

export function ListRow({
  label,
  icon,
  value,
  color,
  trailing = <Icon name="chevron-forward" size={18} color="muted" />,
  ...props
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[styles.row, { borderColor: colors.line }]}>
      {icon && <Icon name={icon} color={color} />}
      <Row gap="md" justify="space-between" fill wrap>
        <Text variant="body" color={color}>
          {label}
        </Text>
        {value ? (
          <Text variant="label" color="muted" numberOfLines={2}>
            {value}
          </Text>
        ) : null}
      </Row>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
});
