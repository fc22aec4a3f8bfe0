import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, TOUCH_TARGET_SIZE } from '../design/tokens';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

const TONES = {
  neutral: { background: 'text', foreground: 'page' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const;

export interface BannerProps {
  icon: IconName;
  message: string;
  tone?: keyof typeof TONES;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactNode {
  const { background, foreground } = TONES[tone];
  useAnnouncement(message);
  return (
    <Card role="alert" color={background} radius="field" style={styles.banner}>
      <Icon name={icon} color={foreground} />
      <Text variant="caption" color={foreground} fill style={styles.message}>
        {message}
      </Text>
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
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: 0 },
  message: { paddingVertical: SPACE.md },
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '40%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
});
