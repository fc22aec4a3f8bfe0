import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFontScale } from '../design/screen-size';
import { SPACE, TOUCH_TARGET_SIZE } from '../design/tokens';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

/** An action that would leave the message less than this moves below it. */
const MIN_MESSAGE_WIDTH = 180;

const TONES = {
  neutral: { background: 'text', foreground: 'page' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  solidDanger: { background: 'danger', foreground: 'page' },
} as const;

export interface BannerProps {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  useAnnouncement(message);
  return (
    <Card role="alert" color={background} radius="field" style={styles.banner}>
      <Row gap="sm" style={[styles.message, { flexBasis }]}>
        <Icon name={icon} color={foreground} />
        <Text variant="caption" color={foreground} fill>
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={foreground} bold centered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  message: { flexGrow: 1, maxWidth: '100%' },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    marginLeft: 'auto',
    // The touch target reaches into the banner's padding.
    marginVertical: -SPACE.md,
    paddingVertical: SPACE.md,
  },
});
