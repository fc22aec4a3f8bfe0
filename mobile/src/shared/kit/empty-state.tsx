import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ArtPlate, type ArtScene } from '../art';
import { useIllustrationScale } from '../design/screen-size';
import { RADIUS, SPACE } from '../design/tokens';
import { Column } from './layout';
import { Text } from './text';

const PLATE_HEIGHT = 190;

interface EmptyStateProps {
  scene: ArtScene;
  title: string;
  message: string;
}

export function EmptyState({ scene, title, message }: EmptyStateProps): ReactNode {
  const scale = useIllustrationScale();
  return (
    <Column align="center" gap="sm" style={{ paddingVertical: SPACE.xxl * scale }}>
      <ArtPlate scene={scene} style={[styles.plate, { height: PLATE_HEIGHT * scale }]} />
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
  plate: {
    aspectRatio: 1.32,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.full,
    overflow: 'visible',
  },
  message: { maxWidth: 320 },
});
