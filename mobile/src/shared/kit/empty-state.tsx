import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ArtPlate, type ArtScene } from '../art';
import { RADIUS, SPACE } from '../design/tokens';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  scene: ArtScene;
  title: string;
  message: string;
}

export function EmptyState({ scene, title, message }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap="sm" style={styles.container}>
      <ArtPlate scene={scene} style={styles.plate} />
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text color="muted" centered style={styles.message}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACE.xxl },
  plate: {
    width: 250,
    height: 190,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.full,
    overflow: 'visible',
  },
  message: { maxWidth: 320 },
});
