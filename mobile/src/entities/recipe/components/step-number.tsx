import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/shared/kit';

export function StepNumber({ value }: { value: number }): ReactNode {
  return (
    <Card
      color="accent"
      radius="full"
      padding="xs"
      align="center"
      justify="center"
      style={styles.badge}
    >
      <Text variant="caption" color="onAccent" bold>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 28, minHeight: 28 } });
