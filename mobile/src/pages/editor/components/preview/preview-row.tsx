import type { RowChange } from '@tamarindo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, TextStyle, ViewStyle } from 'react-native';

import { type ColorName, RADIUS, SPACE, TOUCH_TARGET_SIZE, useTheme } from '@/shared/design';
import { Row, Touchable } from '@/shared/kit';

import { RowTag } from './row-tag';

export const ROW_STYLE: ViewStyle = {
  minHeight: TOUCH_TARGET_SIZE,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.sm,
  padding: SPACE.sm,
};

const CHANGE_STYLES = {
  added: { icon: 'add', color: 'success', background: 'successTint' },
  changed: { icon: 'pencil-outline', color: 'warning', background: 'warningTint' },
  removed: { icon: 'remove', color: 'muted', background: 'page' },
} as const;

export function getChangeTextProps(change: RowChange | null): {
  color: ColorName;
  style?: TextStyle;
} {
  return {
    color: change ? CHANGE_STYLES[change].color : 'text',
    style: change === 'removed' ? { textDecorationLine: 'line-through' } : undefined,
  };
}

export function ChangeTag({ change }: { change: RowChange }): ReactNode {
  const { t } = useTranslation();
  return <RowTag {...CHANGE_STYLES[change]} label={t(`editor.changes.${change}`)} />;
}

interface PreviewRowProps {
  change: RowChange | null;
  /** Sits beside the editable part, so that it can be a control of its own. */
  trailing?: ReactNode;
  onEdit: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/** A line of the draft, tinted by its latest change. A tap edits it, unless it was removed. */
export function PreviewRow({
  change,
  trailing,
  onEdit,
  onLayout,
  children,
}: PreviewRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = colors[change ? CHANGE_STYLES[change].background : 'page'];
  return (
    <Row
      onLayout={onLayout}
      style={{ backgroundColor, borderRadius: RADIUS.field, marginBottom: change ? 2 : 0 }}
    >
      {change === 'removed' ? (
        <Row fill style={ROW_STYLE}>
          {children}
        </Row>
      ) : (
        <Touchable
          accessibilityHint={t('editor.editHint')}
          onPress={onEdit}
          style={[ROW_STYLE, { flex: 1 }]}
        >
          {children}
        </Touchable>
      )}
      {trailing}
    </Row>
  );
}
